import { expect } from '@playwright/test';

import { COLORS } from '@/constants/designTokens';
import { containsPoint, expandBounds } from '@/domain/geometry/bounds';
import { addPoints, measureDistance } from '@/domain/geometry/point';
import { buildDocument, buildEnemy, buildPilot, buildUnit } from '@test/builders';
import { MATCH_LOG } from '@test/fixtures/documents';

import { turnDial } from './support/dial';
import { test } from './support/fixtures';
import { exportDocument } from './support/sharing';

const FINGER_RADIUS_PT = 22;
const FACING_HANDLE_DISTANCE_PT = 44;

const LANCER = buildUnit({ x: 9, y: 9 });
const BULWARK = buildEnemy({ x: 30, y: 9 });
const GAME = buildDocument({ units: [LANCER, BULWARK] });

test.describe('dragging a unit', () => {
  test('from 12 pt beside a 0.5 in base on a 72 in board moves it and does not pan', async ({ app }) => {
    const unit = buildUnit({ baseRadiusIn: 0.5, x: 20, y: 30 });
    await app.launchBoard(buildDocument({ widthIn: 72, heightIn: 72, units: [unit] }));
    const boardOrigin = await app.toWindowPoint({ x: 0, y: 0 });
    const start = addPoints(await app.toWindowPoint({ x: 20.5, y: 30 }), { x: 12, y: 0 });
    const end = addPoints(await app.toWindowPoint({ x: 40.5, y: 40 }), { x: 12, y: 0 });

    await app.touch.dragFinger(start, end);

    await expect(app.getDrawing('Lancer A1 at 40, 40')).toBeVisible();
    expect(await app.toWindowPoint({ x: 0, y: 0 })).toEqual(boardOrigin);
  });

  test('takes its rings along, before and after the drop', async ({ app }) => {
    const findRings = async () => ({
      atOldPosition: await app.hasColorAt({ x: 22, y: 9 }, COLORS.sideA),
      atNewPosition: await app.hasColorAt({ x: 22, y: 25 }, COLORS.sideA),
    });
    await app.launchBoard(GAME);
    await app.tapBoard(LANCER);
    await expect.poll(findRings).toEqual({ atOldPosition: true, atNewPosition: false });

    await app.holdDrag(LANCER, { x: 9, y: 25 });
    await expect.poll(findRings).toEqual({ atOldPosition: false, atNewPosition: true });

    await app.touch.releaseFingers();
    await expect(app.getDrawing('Lancer A1 at 9, 25')).toBeVisible();
    await expect.poll(findRings).toEqual({ atOldPosition: false, atNewPosition: true });
  });

  test('takes the sight line along, before and after the drop', async ({ app }) => {
    const findLines = async () => ({
      atOldPosition: await app.hasColorAt({ x: 16, y: 9 }, COLORS.success),
      atNewPosition: await app.hasColorAt({ x: 16, y: 21 }, COLORS.success),
    });
    await app.launchBoard(GAME);
    await app.tapButton('Sight');
    await app.tapBoard(LANCER);
    await app.tapBoard(BULWARK);
    await expect.poll(findLines).toEqual({ atOldPosition: true, atNewPosition: false });

    await app.holdDrag(LANCER, { x: 9, y: 27 });
    await expect.poll(findLines).toEqual({ atOldPosition: false, atNewPosition: true });

    await app.touch.releaseFingers();
    await expect(app.getDrawing('Lancer A1 at 9, 27')).toBeVisible();
    await expect.poll(findLines).toEqual({ atOldPosition: false, atNewPosition: true });
  });

  test('to (35, 1) keeps the distance label on screen and clear of the finger', async ({ app }) => {
    await app.launchBoard(GAME);

    await app.holdDrag(LANCER, { x: 35, y: 1 });

    const label = app.getText('27.2 / 8 in');
    await expect(label).toBeInViewport({ ratio: 1 });
    const finger = await app.toWindowPoint({ x: 35, y: 1 });
    expect(containsPoint(expandBounds(await app.getBounds(label), FINGER_RADIUS_PT), finger)).toBe(false);
  });

  test('past the edge leaves its whole base on the board', async ({ app }) => {
    await app.launchBoard(GAME);

    await app.dragBoard(LANCER, { x: -2, y: 15 });

    await expect(app.getDrawing('Lancer A1 at 1, 15')).toBeVisible();
  });

  test('with 3 in snapping puts the edge of its base on grid lines', async ({ app }) => {
    await app.launchBoard(GAME);
    await app.tapButton('Menu');
    await app.chooseOption('3 in');
    await app.tapButton('Close');

    await app.dragBoard(LANCER, { x: 15.7, y: 20.3 });

    await expect(app.getDrawing('Lancer A1 at 16, 20')).toBeVisible();
  });

  test('is cancelled by a second finger', async ({ app }) => {
    await app.launchBoard(GAME);
    await app.holdDrag(LANCER, { x: 9, y: 15 });
    await expect(app.getText('6.0 / 8 in')).toBeVisible();

    await app.touch.pressFinger(await app.toWindowPoint({ x: 24, y: 24 }));
    await expect(app.getText('6.0 / 8 in')).toBeHidden();
    await app.touch.releaseFingers();

    expect((await exportDocument(app)).units[0]).toMatchObject({ x: 9, y: 9 });
  });

  test('from the move pad moves it by the travel of the finger', async ({ app }) => {
    await app.launchBoard(GAME);
    await app.tapButton('Lancer A1');
    const pad = await app.getCenter(app.getControl('button', 'Move Lancer'));
    const scale = await app.getBoardScale();

    await app.touch.dragFinger(pad, addPoints(pad, { x: 4 * scale, y: -3 * scale }));

    await expect(app.getDrawing('Lancer A1 at 13, 6')).toBeVisible();
  });

  test('by its facing handle turns it on the spot', async ({ app }) => {
    await app.launchBoard(GAME);
    await app.tapBoard(LANCER);
    const { x, y } = await app.toWindowPoint(LANCER);

    await app.touch.dragFinger({ x, y: y - FACING_HANDLE_DISTANCE_PT }, { x: x + 80, y });

    expect((await exportDocument(app)).units[0]).toMatchObject({ x: 9, y: 9, facingDeg: 90 });
  });
});

test('a pinch over (9, 9) keeps that point under the fingers and moves no unit', async ({ app }) => {
  const focalPoint = { x: 9, y: 9 };
  await app.launchBoard(buildDocument({ units: [buildUnit({ x: 6, y: 9 }), buildEnemy({ x: 12, y: 9 })] }));
  const fingerMidpoint = await app.toWindowPoint(focalPoint);
  const initialScale = await app.getBoardScale();

  await app.touch.pressFinger(await app.toWindowPoint({ x: 6, y: 9 }));
  await app.touch.pressFinger(await app.toWindowPoint({ x: 12, y: 9 }));
  await app.touch.moveFingers([
    await app.toWindowPoint({ x: 3, y: 9 }),
    await app.toWindowPoint({ x: 15, y: 9 }),
  ]);
  await app.touch.releaseFingers();

  await expect(app.getControl('button', 'Fit to screen')).toBeVisible();
  await expect.poll(() => app.getBoardScale()).toBeCloseTo(2 * initialScale, 1);
  expect(measureDistance(await app.toWindowPoint(focalPoint), fingerMidpoint)).toBeLessThan(1);
  await expect(app.getDrawing('Lancer A1 at 6, 9')).toBeVisible();
  await expect(app.getDrawing('Bulwark B1 at 12, 9')).toBeVisible();
});

test.describe('the timing dial', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchBoard(
      buildDocument({ units: [buildUnit({ pilotId: 'kestrel' })], pilots: [buildPilot()] }),
    );
    await app.tapButton('Lancer A1');
    await app.tapButton('Plan');
  });

  test('chooses the timing that is turned to the pointer', async ({ app }) => {
    await turnDial(app, 'Fire 7');
    await app.tapButton('Done');

    await expect(app.getDrawing(/^Lancer A1 .* Timing 7$/)).toBeVisible();
  });

  test('chooses a tapped timing', async ({ app }) => {
    await app.touch.tapPoint(await app.getCenter(app.getControl('radio', 'Melee 4')));
    await app.tapButton('Done');

    await expect(app.getDrawing(/^Lancer A1 .* Timing 4$/)).toBeVisible();
  });
});

test('the scrubber shows each snapshot while the finger passes over it', async ({ app }) => {
  await app.launchBoard(MATCH_LOG, '/playback');
  const { minX, maxX, minY, maxY } = await app.getBounds(app.getControl('slider', 'Timeline'));
  const getTrackPoint = (fraction: number) => ({ x: minX + fraction * (maxX - minX), y: (minY + maxY) / 2 });

  await app.touch.pressFinger(getTrackPoint(0.05));
  await expect(app.getDrawing(/^Lancer A1 at 6, 18/)).toBeVisible();
  await app.touch.moveFingers([getTrackPoint(1 / 3)]);
  await expect(app.getDrawing(/^Lancer A1 at 8, 18/)).toBeVisible();
  await app.touch.moveFingers([getTrackPoint(2 / 3)]);
  await expect(app.getDrawing(/^Lancer A1 at 10, 18/)).toBeVisible();
});
