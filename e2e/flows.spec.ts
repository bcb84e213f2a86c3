import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { buildProductionEntry, buildSaleEntry, buildSnapshot } from '../test/support/builders';
import { FULL_DAY } from '../test/support/exampleDay';
import { AppPage } from './support/AppPage';

async function recordDay(app) {
  await app.recordEntry('production', { 'form.quantity': '120' });
  await app.recordEntry('sale', { 'form.quantity': '80', 'sale.price.unit': '3000' });
  await app.recordEntry('expense', { 'expense.amount': '100000' });
}

test('a recorded day is still there after a reload', async ({ page }) => {
  const app = new AppPage(page);
  await app.openApp();
  await recordDay(app);

  await app.restartApp();

  await expect(app.getFigure('figure.result', 'Rp 140,000')).toBeVisible();
});

test('recording and Reports work offline, with no request to another origin', async ({
  page,
  context,
  baseURL,
}) => {
  const app = new AppPage(page);
  const requestOrigins = new Set();
  const failedUrls = [];
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  context.on('requestfailed', (request) => failedUrls.push(request.url()));
  await app.openApp();
  await app.waitForText('home.emptyToday');
  await context.setOffline(true);

  await recordDay(app);
  await app.openTab('tab.reports');

  await expect(app.getFigure('figure.turnover', 'Rp 240,000')).toBeVisible();
  expect([...requestOrigins]).toEqual([baseURL]);
  expect(failedUrls).toEqual([]);
});

for (const [language, expectedResult] of [
  ['en', 'Rp 980,000'],
  ['id', 'Rp 980.000'],
]) {
  test.describe(`in language ${language}`, () => {
    test.use({ locale: language });

    test('a week of work survives export, delete all and restore', async ({ page }) => {
      const app = new AppPage(page, language);
      await app.openApp();
      for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
        await recordDay(app);
        await app.tapButton('period.previous.day');
      }

      await app.openTab('tab.settings');
      const download = page.waitForEvent('download');
      await app.tapButton('export.backup');
      await app.tapButton('deleteData.title');
      await page.getByRole('textbox').fill(app.translate('deleteData.keyword'));
      await app.tapButton('deleteData.confirm');
      await app.waitForText('home.emptyToday');
      await app.openTab('tab.settings');
      await app.pickBackupFile(readFileSync(await (await download).path(), 'utf8'));
      await app.tapButton('restore.confirm');
      await app.openTab('tab.reports');
      await app.selectOption('period.month');

      await expect(app.getFigure('figure.result', expectedResult)).toBeVisible();
    });
  });
}

test('typing replaces the prefilled unit price', async ({ page }) => {
  const app = new AppPage(page);
  await app.openAppWithData(buildSnapshot({ entries: FULL_DAY }));
  await app.tapButton('sale.add');
  const priceField = app.getControl('textbox', 'sale.price.unit');

  await priceField.tap();
  await expect(priceField).toHaveJSProperty('selectionStart', 0);
  await expect(priceField).toHaveJSProperty('selectionEnd', 8);
  await page.keyboard.type('4000');

  await expect(priceField).toHaveValue('4000');
});

for (const textScale of ['md', 'lg']) {
  test(`at text size ${textScale}, taps on one spot of a tile keep selling past a revenue of a million`, async ({
    page,
  }) => {
    const app = new AppPage(page);
    const sales = [1, 1, 6, 6, 12, 12].map((quantity) =>
      buildSaleEntry({ quantity, unitPrice: 25_000 }),
    );
    await page.setViewportSize({ width: 360, height: 800 });
    await app.openAppWithData(
      buildSnapshot({ settings: { textScale }, entries: [buildProductionEntry(), ...sales] }),
    );
    const tile = app.getControl('button', 'home.sellAgain').last();
    await tile.scrollIntoViewIfNeeded();
    const bounds = await tile.boundingBox();

    for (const expectedSold of ['50', '62']) {
      await page.touchscreen.tap(bounds.x + bounds.width - 30, bounds.y + bounds.height - 10);
      await expect(app.getFigure('figure.sold', expectedSold)).toBeVisible();
    }

    expect(await tile.boundingBox()).toEqual(bounds);
  });
}

test('a slow browser history does not undo a tap made after closing a form', async ({ page }) => {
  const app = new AppPage(page);
  await page.addInitScript(() => {
    const traverseHistory = history.go.bind(history);
    history.go = (delta) => setTimeout(() => traverseHistory(delta), 1000);
  });
  await app.openApp();
  await app.tapButton('sale.add');

  await app.tapButton('action.back');
  await app.openTab('tab.settings');
  await page.waitForTimeout(2000);

  await expect(app.getControl('tab', 'tab.settings')).toHaveAttribute('aria-selected', 'true');
});

test('tapping a chart column shows its values in the legend', async ({ page }) => {
  const app = new AppPage(page);
  await app.openAppWithData(
    buildSnapshot({
      entries: [...FULL_DAY, buildProductionEntry({ date: '2027-01-05', quantity: 77 })],
    }),
  );
  await app.openTab('tab.reports');

  await page.getByRole('img', { name: 'Tue 5 Jan: Produced' }).tap();

  await expect(page.getByText('Produced 77')).toBeVisible();
});

test.describe('History with several pages', () => {
  let app;
  let oldestRow;

  test.beforeEach(async ({ page }) => {
    app = new AppPage(page);
    const entries = Array.from({ length: 180 }, (_, index) =>
      buildProductionEntry({ variant: index === 0 ? 'Oldest' : null }),
    );
    await app.openAppWithData(buildSnapshot({ entries }));
    await app.openTab('tab.history');
    oldestRow = page.getByRole('button', { name: 'Oldest' });
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(oldestRow).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  });

  test('keeps its scroll position after an edit', async () => {
    await oldestRow.tap();
    await app.fillField('form.quantity', '7');
    await app.tapButton('action.save');

    await expect(oldestRow.getByText('7 donuts')).toBeInViewport();
  });

  test('shows a search result after scrolling far down', async () => {
    await app.getControl('searchbox', 'history.search').fill('old');

    await expect(app.page.getByRole('heading', { name: 'Today' })).toBeInViewport();
    await expect(oldestRow).toBeInViewport();
  });
});
