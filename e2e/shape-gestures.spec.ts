import { expect } from '@playwright/test';

import { COLORS } from '@/constants/designTokens';
import type { Geometry } from '@/domain/geometry/outline';
import { addPoints, measureDistance } from '@/domain/geometry/point';
import {
  buildCircle,
  buildDocument,
  buildEnemy,
  buildMarker,
  buildPolygon,
  buildRect,
  buildTerrainPiece,
  buildUnit,
} from '@test/builders';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';
import { exportDocument } from './support/sharing';

const ROTATION_HANDLE_OFFSET_PT = { x: 0, y: 32 };

const RECT = buildRect(6, 6, 18, 12);
const TRIANGLE = buildPolygon([4, 4], [20, 4], [12, 18]);
const INTERIOR_POINT = { x: 12, y: 9 };

/** Opens Data Mode with snapping on, and selects the only piece, which must cover `INTERIOR_POINT`. */
async function selectPiece(app: AppDriver, geometry: Geometry, snapOption = '1 in'): Promise<void> {
  await app.launchBoard(buildDocument({ terrain: [buildTerrainPiece(geometry)] }), '?mode=data');
  await app.chooseOption(snapOption);
  await app.tapBoard(INTERIOR_POINT);
  await expect(app.getControl('button', 'Edit Wall')).toBeVisible();
}

test('a corner handle resizes a rectangle from the opposite corner', async ({ app }) => {
  await selectPiece(app, RECT);

  await app.dragBoard({ x: 18, y: 12 }, { x: 22.2, y: 15.8 });

  expect((await exportDocument(app)).terrain).toMatchObject([buildRect(6, 6, 22, 16)]);
});

test('the rim handle resizes a circle about its centre', async ({ app }) => {
  await selectPiece(app, buildCircle(12, 9, 4));

  await app.dragBoard({ x: 16, y: 9 }, { x: 19, y: 9 });

  expect((await exportDocument(app)).terrain).toMatchObject([buildCircle(12, 9, 7)]);
});

test('the rotation handle snaps to 15°', async ({ app }) => {
  await selectPiece(app, RECT);
  const handle = addPoints(await app.toWindowPoint({ x: 12, y: 12 }), ROTATION_HANDLE_OFFSET_PT);

  // Seen from the centre at (12, 9), this point is 41° clockwise from the handle.
  await app.touch.dragFinger(handle, await app.toWindowPoint({ x: 5, y: 17 }));

  expect((await exportDocument(app)).terrain).toMatchObject([{ ...RECT, rotationDeg: 45 }]);
});

test('a vertex handle moves one vertex of a polygon', async ({ app }) => {
  await selectPiece(app, TRIANGLE);

  await app.dragBoard({ x: 20, y: 4 }, { x: 26, y: 7 });

  expect((await exportDocument(app)).terrain).toMatchObject([buildPolygon([4, 4], [26, 7], [12, 18])]);
});

test('a midpoint handle inserts a vertex', async ({ app }) => {
  await selectPiece(app, TRIANGLE);

  await app.dragBoard({ x: 16, y: 11 }, { x: 22, y: 14 });

  expect((await exportDocument(app)).terrain).toMatchObject([
    buildPolygon([4, 4], [20, 4], [22, 14], [12, 18]),
  ]);
});

test('3 in snapping puts the edges of a dragged piece on grid lines', async ({ app }) => {
  await selectPiece(app, RECT, '3 in');

  await app.dragBoard(INTERIOR_POINT, { x: 19, y: 13 });

  expect((await exportDocument(app)).terrain).toMatchObject([buildRect(12, 9, 24, 15)]);
});

test('a drag across a large zone pans the board and leaves the zone', async ({ app }) => {
  const geometry = buildRect(0, 0, 36, 18);
  await app.launchBoard(
    buildDocument({ markers: [buildMarker({ type: 'deployB', geometry })] }),
    '?mode=data',
  );
  const releasePoint = await app.toWindowPoint({ x: 20, y: 14 });

  await app.dragBoard(INTERIOR_POINT, { x: 20, y: 14 });

  await expect
    .poll(async () => measureDistance(await app.toWindowPoint(INTERIOR_POINT), releasePoint))
    .toBeLessThan(1);
  expect((await exportDocument(app)).markers).toMatchObject([{ geometry }]);
});

test.describe('a 10×1 wall at (18, 15), rotated 90°', () => {
  const pointOnWall = { x: 18, y: 11 };
  const pointOnUnrotatedWall = { x: 22, y: 15 };
  const source = buildUnit({ x: 6, y: 11.5 });
  const target = buildEnemy({ x: 30, y: 11.5 });

  test.beforeEach(async ({ app }) => {
    const wall = buildTerrainPiece(buildRect(13, 14.5, 23, 15.5));
    await app.launchBoard(buildDocument({ terrain: [wall], units: [source, target] }), '?mode=data');
    await app.tapBoard({ x: 18, y: 15 });
    await app.fillField('Angle', '90');
    await app.tapBoard({ x: 30, y: 3 });
    await expect(app.getText('Lay out the table')).toBeVisible();
  });

  test('is drawn at its rotated position', async ({ app }) => {
    await expect.poll(() => app.hasColorAt(pointOnWall, COLORS.terrainTall, 2)).toBe(true);
    expect(await app.hasColorAt(pointOnUnrotatedWall, COLORS.terrainTall, 2)).toBe(false);
  });

  test('is selected at its rotated position', async ({ app }) => {
    await app.tapBoard(pointOnWall);
    await expect(app.getControl('button', 'Edit Wall')).toBeVisible();

    await app.tapBoard(pointOnUnrotatedWall);
    await expect(app.getControl('button', 'Edit Wall')).toBeHidden();
  });

  test('blocks sight at its rotated position', async ({ app }) => {
    await app.chooseOption('Play');
    await app.tapButton('Sight');

    await app.tapBoard(source);
    await app.tapBoard(target);

    await expect(app.getText('Blocked: Wall')).toBeVisible();
  });
});
