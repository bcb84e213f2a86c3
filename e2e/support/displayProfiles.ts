import type { Page } from '@playwright/test';

import { AppPage } from './AppPage';

const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
const STANDARD_CONTENT = {
  language: 'en',
  textScale: 'md',
  hasExtremeData: false,
  insets: { top: 47, bottom: 34 },
};

export const DISPLAY_PROFILES = [
  {
    name: 'light',
    browserOptions: { ...STANDARD_PHONE, colorScheme: 'light' },
    ...STANDARD_CONTENT,
  },
  { name: 'dark', browserOptions: { ...STANDARD_PHONE, colorScheme: 'dark' }, ...STANDARD_CONTENT },
  {
    name: 'small-xl-id',
    browserOptions: {
      viewport: { width: 320, height: 640 },
      locale: 'id-ID',
      colorScheme: 'light',
    },
    language: 'id',
    textScale: 'xl',
    hasExtremeData: true,
    insets: { top: 20, bottom: 0 },
  },
];

export async function createAppPage(page: Page, profile: (typeof DISPLAY_PROFILES)[number]) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: profile.insets });
  return new AppPage(page, profile.language);
}
