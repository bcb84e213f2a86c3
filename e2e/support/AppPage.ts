import { expect, type Locator, type Page } from '@playwright/test';

import type { MessageKey } from '@/i18n/messages';
import { createTranslator, type Translate } from '@/i18n/translator';
import { serializeBackup } from '@/logic/backup/serializeBackup';
import type { Language } from '@/logic/settings';
import type { Snapshot } from '@/logic/snapshot';

import { TEST_DATE } from '../../test/support/builders';
import { waitForStoredDatabase } from './storedDatabase';

export const NOW = new Date(`${TEST_DATE}T17:00:00+07:00`).getTime();

/** Operates the preview by touch. Controls are named by message key, so steps run in any language. */
export class AppPage {
  readonly translate: Translate;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.translate = createTranslator(language);
  }

  async openApp(url = '/') {
    await this.page.clock.setSystemTime(NOW);
    await this.page.goto(url);
  }

  /** Matches a control whose label is the message, optionally followed by its value. */
  getControl(role: 'button' | 'radio' | 'tab' | 'textbox' | 'searchbox', key: MessageKey): Locator {
    return this.page.getByRole(role, { name: new RegExp(`^${this.translate(key)}($|[,:])`) });
  }

  getFigure(key: MessageKey, value: string): Locator {
    return this.page
      .getByLabel(`${this.translate(key)}: ${value}`, { exact: true })
      .filter({ visible: true })
      .last();
  }

  async openTab(key: MessageKey) {
    await this.getControl('tab', key).tap();
  }

  async tapButton(key: MessageKey) {
    await this.getControl('button', key).first().tap();
    await expect(
      this.page.locator('[aria-hidden=true]:last-child > [role=dialog]'),
      'closing sheet',
    ).toHaveCount(0);
  }

  async selectOption(key: MessageKey) {
    await this.getControl('radio', key).tap();
  }

  async fillField(key: MessageKey, text: string) {
    await this.getControl('textbox', key).fill(text);
  }

  async waitForText(key: MessageKey) {
    await expect(
      this.page.getByText(this.translate(key)).filter({ visible: true }).first(),
    ).toBeVisible();
  }

  async pickBackupFile(text: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton('restore.title');
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  }

  /** Restores `snapshot` through Settings and restarts the app on Home. */
  async openAppWithData(snapshot: Snapshot) {
    await this.openApp('/settings');
    await this.pickBackupFile(serializeBackup(snapshot, NOW));
    await this.tapButton('restore.confirm');
    await this.waitForText('restore.done');
    await this.restartApp();
    await this.waitForText('tab.home');
  }

  /** Reloads the page at `url` once the latest write is stored. */
  async restartApp(url = '/') {
    await waitForStoredDatabase(this.page);
    await this.page.goto(url);
  }

  async recordEntry(
    type: 'production' | 'sale' | 'expense',
    fields: Partial<Record<MessageKey, string>>,
  ) {
    await this.tapButton(`${type}.add`);
    for (const [key, text] of Object.entries(fields)) {
      await this.fillField(key, text);
    }
    await this.tapButton('action.save');
    await this.waitForText(`${type}.saved`);
  }
}
