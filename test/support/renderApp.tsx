import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '@/root/AppProviders';

import { openSqlJsDatabase } from '../../dev/sqlJsDatabase';
import { buildSnapshot, TEST_DATE } from './builders';
import { createFakeServices } from './fakeServices';
import { buildDatabaseFile } from './testDatabase';
import { advanceTime, tapButton } from './userActions';

async function mountApp(services, url) {
  render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('./app')} location={url} />
    </AppProviders>,
  );
  await act(async () => {});
  await advanceTime();
}

/** Renders the real routes over real SQLite, at 10:00 local time on TEST_DATE unless `now` is given. */
export async function renderApp({
  url = '/',
  now = `${TEST_DATE}T10:00:00`,
  databaseFile,
  openRepository,
  backupStatus,
  ...data
} = {}) {
  const hasData = Object.keys(data).length > 0 || backupStatus;
  const storage = {
    bytes:
      databaseFile ??
      (hasData ? await buildDatabaseFile(buildSnapshot(data), { backupStatus }) : undefined),
  };
  const services = createFakeServices(storage);
  services.database.openRepository = openRepository ?? services.database.openRepository;
  // WebAssembly compiles outside of the fake clock, so it must finish first.
  await openSqlJsDatabase();
  jest.useFakeTimers({ now: new Date(now) });
  await mountApp(services, url);

  return {
    services,
    storage,
    readSnapshot: () => storage.repository.readSnapshot(),
    readEntries: () => storage.repository.readSnapshot().entries,

    async restartApp() {
      screen.unmount();
      await mountApp(services, '/');
    },

    /** Calls `openPicker` and answers the platform's date picker with `date`. */
    async pickDate(date, openPicker) {
      services.datePicker.openDialog?.mockResolvedValueOnce(date);
      await openPicker();
      if (services.datePicker.kind === 'inline') {
        fireEvent(screen.getByLabelText('Calendar'), 'change', date);
        await tapButton('Done');
      }
    },
  };
}
