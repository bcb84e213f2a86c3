import { buildDemoSnapshot, buildEdgeCaseSnapshot } from './snapshots';

export const REPORT_SCENARIOS = {
  async Reports(app, profile, inspectState) {
    await app.openAppWithData(buildDemoSnapshot(profile));
    await app.openTab('tab.reports');
    await inspectState('reports-week');
    await app.selectOption('period.day');
    await inspectState('reports-day');
    await app.selectOption('period.month');
    await inspectState('reports-unfinished-month');
    await app.tapButton('period.previous.month');
    await inspectState('reports-month');
  },

  async 'Reports with an outlier and with zeros'(app, profile, inspectState) {
    await app.openAppWithData(buildEdgeCaseSnapshot(profile));
    await app.openTab('tab.reports');
    await inspectState('reports-outlier');
    await app.tapButton('period.previous.week');
    await inspectState('reports-zeros');
    await app.tapButton('cost.title');
    await inspectState('cost-no-expenses');
    await app.restartApp('/reports');
    await app.selectOption('period.day');
    await app.tapButton('period.previous.day');
    await inspectState('reports-loss');
  },

  async 'cost per donut'(app, profile, inspectState) {
    await app.openAppWithData(buildDemoSnapshot(profile));
    await app.tapButton('cost.title');
    await app.selectOption('date.today');
    await app.page.getByRole('radio', { name: '60%' }).tap();
    await inspectState('cost');
    await app.selectOption('cost.mode.manual');
    await inspectState('cost-manual-blank');
    await app.fillField('cost.productionCost', profile.hasExtremeData ? '1000000000' : '100000');
    await app.fillField('figure.produced', profile.hasExtremeData ? '1' : '120');
    await inspectState('cost-manual');
  },
};
