import { expect } from '@playwright/test';

import { COLORS, OPACITY } from '@/constants/designTokens';
import { shortenIds } from '@/domain/boardCode/shortenIds';
import { buildDocument, buildEnemy, buildUnit } from '@test/builders';
import { MATCH_LOG } from '@test/fixtures/documents';

import type { AppDriver } from './support/AppDriver';
import { readStoredDocuments } from './support/database';
import { test } from './support/fixtures';
import { blendColors, countPixels, readPngSize } from './support/pixels';
import { downloadFile, exportDocument, type SharedFile } from './support/sharing';

const { terrain, markers, units, pilots, snapshots } = MATCH_LOG;
const GAME = buildDocument({
  name: 'Flank push',
  currentTurn: 4,
  terrain,
  markers,
  units,
  pilots,
  snapshots,
});
const EXPORTED_GAME = shortenIds(GAME);
/** An import is a new record, so only its timestamps differ once export has numbered the ids. */
const IMPORTED_GAME = {
  ...EXPORTED_GAME,
  board: { ...EXPORTED_GAME.board, createdAt: expect.any(String), updatedAt: expect.any(String) },
};

async function chooseFile(app: AppDriver, file: SharedFile, mimeType: string): Promise<void> {
  await app.page.goto('/import');
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tapButton('Choose file')]);
  await chooser.setFiles({ ...file, mimeType });
}

/** Saves an image of the open board's current view, and goes back to the board. */
async function exportImage(app: AppDriver): Promise<SharedFile> {
  await app.chooseMenuItem('Export');
  await app.tapButton('Export image');
  const image = await downloadFile(app, 'Save');
  await app.tapButton('Close');
  await app.tapButton('Back');
  return image;
}

test('copied text imports as a second record with the same game', async ({ app }) => {
  await app.launchBoard(GAME, '/export');
  await app.tapButton('Copy text');
  await expect(app.getText('Board code copied.')).toBeVisible();

  await app.page.goto('/import');
  await app.tapButton('Paste');
  await app.tapButton('Import');

  expect(await exportDocument(app)).toEqual(IMPORTED_GAME);
  await expect.poll(() => readStoredDocuments(app.page)).toHaveLength(2);
});

test('a shared .txt file imports as the same game', async ({ app }) => {
  await app.launchBoard(GAME, '/export');
  const file = await downloadFile(app, 'Share as .txt file');

  await chooseFile(app, file, 'text/plain');
  await app.tapButton('Import');

  expect(file.name).toBe('Flank push.txt');
  expect(await exportDocument(app)).toEqual(IMPORTED_GAME);
});

test('a PNG of the whole board imports as the pictured position, without history or pilots', async ({
  app,
}) => {
  await app.launchBoard(GAME);

  await chooseFile(app, await exportImage(app), 'image/png');
  await app.tapButton('Import');

  expect(await exportDocument(app)).toMatchObject({
    board: { name: 'Flank push' },
    terrain: terrain.map(({ points, destroyed }) => ({ points, destroyed })),
    markers: markers.map(({ geometry }) => ({ geometry })),
    units: units.map(({ name, x, y }) => ({ name, x, y })),
    pilots: [],
    snapshots: [],
  });
});

test('a PNG of a zoomed view is refused as holding no board', async ({ app }) => {
  await app.launchBoard(GAME);
  await app.tapButton('Zoom in');

  await chooseFile(app, await exportImage(app), 'image/png');

  await expect(app.getText('No board in this image')).toBeVisible();
  await expect(app.getControl('button', 'Import')).toBeDisabled();
});

test('the threat map appears in the exported image', async ({ app }) => {
  const shading = { color: blendColors(COLORS.danger, COLORS.board, OPACITY.threatLevel), tolerance: 2 };
  await app.launchBoard(buildDocument({ units: [buildUnit(), buildEnemy()] }));
  await app.dragBoard({ x: 6, y: 18 }, { x: 6, y: 12 });
  const plainImage = await exportImage(app);

  await app.tapButton('Threat');
  await expect(app.getDrawing('Threat map')).toBeVisible();
  const threatImage = await exportImage(app);

  const { width, height } = readPngSize(threatImage.buffer);
  expect(await countPixels(app.page, plainImage.buffer, shading)).toBeLessThan(0.001 * width * height);
  expect(await countPixels(app.page, threatImage.buffer, shading)).toBeGreaterThan(0.1 * width * height);
});

for (const deviceScaleFactor of [2, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('the exported PNG is 2048 px on its long side', async ({ app }) => {
      await app.launchBoard(buildDocument({ widthIn: 60, heightIn: 44, units: [buildUnit()] }));

      const { width, height } = readPngSize((await exportImage(app)).buffer);

      expect(Math.max(width, height)).toBe(2048);
    });
  });
}
