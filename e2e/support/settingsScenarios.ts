import { serializeBackup } from '@/logic/backup/serializeBackup';

import { NOW } from './AppPage';
import { buildDemoSnapshot, buildEdgeCaseSnapshot } from './snapshots';
import { alterStoredDatabase } from './storedDatabase';

export const SETTINGS_SCENARIOS = {
  async Settings(app, profile, inspectState) {
    await app.openAppWithData(buildDemoSnapshot(profile));
    await app.openTab('tab.settings');
    await inspectState('settings');
    for (const name of ['language', 'about', 'deleteData']) {
      await app.tapButton(`${name}.title`);
      await inspectState(name);
      await app.tapButton('action.back');
    }
    await app.tapButton('export.spreadsheet');
    await inspectState('csv-range');
    await app.tapButton('action.cancel');
    await app.tapButton('currency.title');
    await app.selectOption('currency.decimals.2');
    await inspectState('currency');
    await app.tapButton('action.save');
    await inspectState('currency-after-save');
  },

  async categories(app, profile, inspectState) {
    await app.openAppWithData(buildEdgeCaseSnapshot(profile));
    await app.page.goto('/categories');
    await app.tapButton('category.add');
    await app.fillField('category.name', 'gas');
    await inspectState('category-duplicate');
    await app.fillField('category.name', 'Stall rent');
    await app.tapButton('action.save');
    await app.page.getByRole('button', { name: 'Stall rent' }).tap();
    await app.tapButton('action.delete');
    await inspectState('confirm-delete-category');
    await app.tapButton('action.cancel');
    await app.tapButton('category.archive');
    await app.restartApp('/categories');
    await app.waitForText('category.archivedSection');
    await inspectState('categories');
    await app.page.getByRole('button', { name: 'Gas' }).tap();
    await inspectState('category-in-use');
  },

  async restore(app, profile, inspectState) {
    const backupText = serializeBackup(buildDemoSnapshot(profile), NOW);
    await app.openAppWithData(buildEdgeCaseSnapshot(profile));
    await app.recordEntry('production', { 'form.quantity': '60' });
    await app.openTab('tab.settings');
    await app.pickBackupFile(backupText);
    await app.waitForText('restore.previewTitle');
    await inspectState('restore-preview');
    await app.tapButton('action.cancel');
    await app.pickBackupFile(backupText.replace('2026-11-30', '2026-11-31'));
    await app.waitForText('restore.refusedTitle');
    await inspectState('restore-refused');
  },

  async recovery(app, profile, inspectState) {
    await app.openAppWithData(buildEdgeCaseSnapshot(profile));
    await app.page.goto('/sale?id=missing');
    await app.waitForText('notFound.title');
    await inspectState('not-found');
    await alterStoredDatabase(app.page, 'update settings set schema_version = 99');
    await app.page.goto('/');
    await app.waitForText('recovery.newerSchema.title');
    await inspectState('recovery-newer-version');
    await app.page.goto('/?fail=open');
    await app.waitForText('recovery.database.title');
    await inspectState('recovery');
    await app.tapButton('recovery.reset');
    await inspectState('confirm-reset');
  },
};

/** Kept out of the layout checks, because React logs the render error to the console. */
export async function visitRenderError(app, profile, inspectState) {
  await app.openAppWithData(buildEdgeCaseSnapshot(profile));
  await alterStoredDatabase(app.page, "delete from expense_categories where id = 'gas'");
  await app.page.goto('/history');
  await app.waitForText('recovery.render.title');
  await inspectState('render-error');
}
