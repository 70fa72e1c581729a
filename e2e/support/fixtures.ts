import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { TouchScreen } from './TouchScreen';

/** Provides `app`, and fails any test during which the page logs a warning or an error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, runTest) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) consoleProblems.push(message.text());
    });

    await runTest(new AppDriver(page, new TouchScreen(page, await context.newCDPSession(page))));

    expect(consoleProblems).toEqual([]);
  },
});
