import { NOW } from './AppPage';
import { buildDemoSnapshot, buildEdgeCaseSnapshot, buildProfileSnapshot } from './snapshots';

const DAY_MS = 24 * 60 * 60 * 1000;

function getAmountText(profile) {
  return profile.hasExtremeData ? '1000000000' : '45000';
}

/** Each scenario navigates through some states of the app and calls `inspectState` in each. */
export const ENTRY_SCENARIOS = {
  async 'first launch'(app, profile, inspectState) {
    await app.openAppWithData(buildProfileSnapshot(profile));
    await inspectState('home-first-launch');
    for (const type of ['production', 'sale', 'expense']) {
      await app.tapButton(`${type}.add`);
      await inspectState(`${type}-blank`);
      await app.tapButton('action.back');
    }
    await app.tapButton('period.previous.day');
    await inspectState('home-empty-earlier-day');
    await app.openTab('tab.history');
    await inspectState('history-empty');
    await app.openTab('tab.reports');
    await inspectState('reports-empty');
    await app.tapButton('cost.title');
    await inspectState('cost-no-production');
  },

  async 'Home and Record'(app, profile, inspectState) {
    await app.openAppWithData(buildDemoSnapshot(profile));
    await inspectState('home');
    await app.tapButton('date.today');
    await inspectState('date-picker');
    await app.tapButton('action.cancel');
    await app.tapButton('home.sellAgain');
    await inspectState('home-toast');
    await app.openTab('tab.record');
    await inspectState('record');
    await app.page.clock.setSystemTime(NOW + 16 * DAY_MS);
    await app.restartApp();
    await app.waitForText('home.backupReminder');
    await inspectState('home-morning-backup-reminder');
  },

  async 'Home with a loss and an oversell'(app, profile, inspectState) {
    await app.openAppWithData(buildEdgeCaseSnapshot(profile));
    await inspectState('home-oversold');
    await app.tapButton('period.previous.day');
    await inspectState('home-loss');
  },

  async 'entry forms'(app, profile, inspectState) {
    await app.openAppWithData(buildDemoSnapshot(profile));
    await app.tapButton('production.add');
    await app.fillField('form.quantity', '0');
    await inspectState('production-invalid');
    await app.tapButton('action.back');
    await inspectState('confirm-discard');
    await app.tapButton('form.discard');

    await app.tapButton('expense.add');
    await app.tapButton('receipt.title');
    await app.page.getByRole('textbox').nth(0).fill(getAmountText(profile));
    await app.page.getByRole('textbox').nth(1).fill('12500');
    await inspectState('expense-receipt');
    await app.tapButton('action.back');
    await app.tapButton('form.discard');

    await app.tapButton('sale.add');
    await app.fillField('sale.price.unit', profile.hasExtremeData ? '1000000000' : '3000');
    await app.fillField('form.quantity', profile.hasExtremeData ? '100000' : '50');
    await app.fillField('sale.channel', 'Stall');
    await inspectState('sale');
    await app.fillField(
      'form.note',
      'Two boxes with chocolate and two with cheese, to be collected after school',
    );
    await app.selectOption('priceMode.total');
    await app.fillField('sale.price.total', profile.hasExtremeData ? '1000000000' : '135000');
    await inspectState('sale-total-price');
    await app.tapButton('action.save');
    await inspectState('confirm-oversell');
  },

  async 'failed save'(app, profile, inspectState) {
    await app.openAppWithData(buildProfileSnapshot(profile));
    await app.page.goto('/expense?fail=write');
    await app.fillField('expense.amount', getAmountText(profile));
    await app.tapButton('action.save');
    await app.waitForText('form.saveFailed');
    await inspectState('save-failed');
  },

  async History(app, profile, inspectState) {
    await app.openAppWithData(buildDemoSnapshot(profile));
    await app.openTab('tab.history');
    await inspectState('history');
    await app.tapButton('history.filterByDate');
    await inspectState('history-date-range');
    await app.selectOption('date.lastMonth');
    await app.tapButton('date.applyRange');
    await app.selectOption('entryType.expense');
    await inspectState('history-filtered');
    await app.page.getByRole('button', { name: '−Rp' }).first().tap();
    await inspectState('expense-edit');
    await app.tapButton('action.delete');
    await inspectState('confirm-delete-entry');
    await app.tapButton('action.cancel');
    await app.tapButton('action.back');
    await app.getControl('searchbox', 'history.search').fill('croissant');
    await inspectState('history-no-matches');
  },
};
