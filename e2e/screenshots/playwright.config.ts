import { defineConfig } from '@playwright/test';

import type { ScreenshotOptions } from './fixtures';
import { PREVIEW_CONFIG } from '../support/previewConfig';

const LOCALES = { en: 'en-US', ja: 'ja-JP' };

const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, safeArea: { top: 24, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, safeArea: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 1180, height: 820 }, safeArea: { top: 24, bottom: 20 }, deviceScaleFactor: 1 },
  'large-text': { viewport: { width: 360, height: 640 }, safeArea: { top: 24, bottom: 0 }, fontScale: 1.3 },
};

export default defineConfig<ScreenshotOptions>(PREVIEW_CONFIG, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    Object.entries(DEVICES).map(([deviceName, device]) => ({
      name: `${language}-${deviceName}`,
      use: { ...device, locale },
    })),
  ),
});
