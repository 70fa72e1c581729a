// Renders the PNG files in assets/icons/ from mark.svg and background.svg.
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const ICON_DIRECTORY = 'assets/icons';
const ICON_SIZE_PX = 1024;

/** Android shows the central 72 dp of a 108 dp layer, and no mask clips its central 66 dp circle. */
const ADAPTIVE_MARK_SCALE = 64 / 108;

function buildLayer(svgName: string, scale: number, filter = 'none'): string {
  const svg = readFileSync(`${ICON_DIRECTORY}/${svgName}`, 'utf8');
  return `<div style="position: fixed; inset: 0; scale: ${scale}; filter: ${filter}">${svg}</div>`;
}

const LAYERS_BY_FILE_NAME = {
  'icon.png': [buildLayer('background.svg', 1), buildLayer('mark.svg', 0.96)],
  'adaptive-background.png': [buildLayer('background.svg', 1)],
  'adaptive-foreground.png': [buildLayer('mark.svg', ADAPTIVE_MARK_SCALE)],
  'adaptive-monochrome.png': [buildLayer('mark.svg', ADAPTIVE_MARK_SCALE, 'brightness(0) invert(1)')],
  'splash.png': [buildLayer('mark.svg', 1)],
};

async function renderIcons(): Promise<void> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const [fileName, layers] of Object.entries(LAYERS_BY_FILE_NAME)) {
    await page.setContent(layers.join(''));
    // Chromium writes no alpha channel when every pixel is opaque, as the App Store requires of icon.png.
    await page.screenshot({ path: `${ICON_DIRECTORY}/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
