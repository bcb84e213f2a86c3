import '@expo/metro-runtime';
import './inputSelection';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '@/App';
import type { Services } from '@/platform/services';

import { BrowserCalendar } from './BrowserCalendar';
import { createBrowserDatabaseService } from './browserDatabaseService';
import { browserFileService } from './browserFileService';
import { disableBrowserHistory } from './browserHistory';

const searchParameters = new URLSearchParams(window.location.search);

const services: Services = {
  database: createBrowserDatabaseService({
    sampleName: searchParameters.get('data'),
    failureMode: searchParameters.get('fail'),
  }),
  files: browserFileService,
  datePicker: { kind: 'inline', Calendar: BrowserCalendar },
  setNativeTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};

function Preview(): ReactElement {
  return <App services={services} />;
}

disableBrowserHistory();
registerRootComponent(Preview);
