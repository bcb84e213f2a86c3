import type { Page } from '@playwright/test';

import { openSqlJsDatabase } from '../../dev/sqlJsDatabase';

/** Runs in the browser. Returns the stored database file, after replacing it if `bytes` is given. */
function accessStoredFile(bytes?: Uint8Array): Promise<Uint8Array> {
  return new Promise((resolve) => {
    const request = indexedDB.open('keyval-store');
    request.onsuccess = () => {
      const store = request.result.transaction('keyval', 'readwrite').objectStore('keyval');
      if (bytes) {
        store.put(bytes, 'doughbook.db');
      }
      store.get('doughbook.db').onsuccess = (event) => resolve(event.target.result);
    };
  });
}

/** A transaction completes only after the write transactions that were started before it. */
export async function waitForStoredDatabase(page: Page) {
  await page.evaluate(accessStoredFile);
}

export async function alterStoredDatabase(page: Page, sqlText: string) {
  const database = await openSqlJsDatabase(await page.evaluate(accessStoredFile));
  database.execSync(sqlText);
  await page.evaluate(accessStoredFile, database.exportBytes());
}
