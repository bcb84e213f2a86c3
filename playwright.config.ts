import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8123);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 30_000,
    // Hinting rounds glyph widths to pixels, which phones do not do.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'checks', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.ts', timeout: 30 * 60_000 },
  ],
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    url: baseURL,
  },
});
