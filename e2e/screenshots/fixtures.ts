import type { TFunction } from 'i18next';
import { join } from 'node:path';

import { I18N_INSTANCES } from '@/i18n/languages';

import { createSampleBoards } from '../../dev/sampleBoards';
import { test as appTest } from '../support/fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const ANIMATION_TIMEOUT_MS = 450;

export interface ScreenshotOptions {
  safeArea: { top: number; bottom: number };
  fontScale: number;
}

interface ScreenshotFixtures {
  t: TFunction;
  samples: ReturnType<typeof createSampleBoards>;
  captureScreen: (name: string) => Promise<void>;
  openMenuItem: (label: string) => Promise<void>;
}

const getLanguage = (locale?: string) => (locale === 'ja-JP' ? 'ja' : 'en');

/** Runs in the page. A browser has no system font scale, so text outside the board is enlarged directly. */
function scaleText(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const isFixedSize =
      fontFamily.includes('material') || element.closest('[data-testid="board-world"], [role="img"]');
    if (isFixedSize || element.dataset.scaled) continue;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}

export const test = appTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  safeArea: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],

  t: ({ locale }, runTest) => runTest(I18N_INSTANCES[getLanguage(locale)].t),
  samples: ({ locale, t }, runTest) => runTest(createSampleBoards(getLanguage(locale), t)),

  captureScreen: async ({ page, context, safeArea, fontScale }, runTest, { project }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeArea });
    await runTest(async (name) => {
      await page
        .locator('[role="heading"], [role="progressbar"]')
        .filter({ visible: true })
        .first()
        .waitFor();
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      if (fontScale !== 1) await page.evaluate(scaleText, fontScale);
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },

  openMenuItem: ({ app, t }, runTest) =>
    runTest(async (label) => {
      await app.tapButton(t('board.menu'));
      await app.tapButton(label);
    }),
});
