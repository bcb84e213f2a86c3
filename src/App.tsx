import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from './platform/services';
import { AppProviders } from './root/AppProviders';

const routeContext = require.context('../app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
