import * as queryHooks from '@/state/queryHooks';

import { FULL_DAY } from '../support/exampleDay';
import { renderApp } from '../support/renderApp';
import { fillField, openTab, recordProduction, tapButton } from '../support/userActions';

let database;

beforeEach(async () => {
  ({ database } = (await renderApp({ entries: FULL_DAY })).storage);
  for (const tab of ['Reports', 'History', 'Settings', 'Record']) {
    await openTab(tab);
  }
});

describe.each([
  ['Add production', 'Quantity'],
  ['Add sale', 'Quantity'],
  ['Add expense', 'Amount'],
])('typing after "%s"', (buttonName, fieldLabel) => {
  beforeEach(() => tapButton(new RegExp(buttonName)));

  function typeText() {
    fillField(fieldLabel, '1');
    fillField(fieldLabel, '12');
    fillField('Note', 'a');
  }

  it('runs no query', () => {
    jest.spyOn(database, 'executeStatement');

    typeText();

    expect(database.executeStatement).not.toHaveBeenCalled();
  });

  it('renders no tab', () => {
    // Each tab calls one of these hooks when it renders; no form does.
    const spies = ['usePeriodReport', 'useSummary', 'useHasAnyEntry', 'useBackupStatus'].map(
      (name) => jest.spyOn(queryHooks, name).mockClear(),
    );

    typeText();

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
});

it('repeats no query of a hidden tab after a save', async () => {
  const { mock } = jest.spyOn(database, 'executeStatement');

  await recordProduction('5');

  // Only Home and Reports group expenses by category.
  expect(mock.calls.filter(([source]) => /group by .*category_id/.test(source))).toEqual([]);
});
