import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { nativeServices } from '@/platform/nativeServices';

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services: nativeServices }));
