import { expect } from '@playwright/test';

import { COLORS } from '@/constants/designTokens';
import {
  buildDocument,
  buildEnemy,
  buildPilot,
  buildTerrainPiece,
  buildUnit,
  buildUnitState,
} from '@test/builders';

import { turnDial } from './support/dial';
import { test } from './support/fixtures';
import { exportDocument } from './support/sharing';

const LANCER = buildUnit({ pilotId: 'kestrel' });
const BULWARK = buildEnemy();
const GAME = buildDocument({
  terrain: [buildTerrainPiece()],
  units: [LANCER, BULWARK],
  pilots: [buildPilot()],
});

test('records two turns by touch, and exports exactly those after a reload', async ({ app }) => {
  await app.launchBoard(GAME, '', { preferences: { snapStepIn: 1 } });

  await test.step('turn 1, step 1: a waypoint move and a dial turn', async () => {
    await app.dragBoard(LANCER, { x: 6, y: 14 });
    await app.tapButton('Waypoint');
    await app.dragBoard({ x: 6, y: 14 }, { x: 9, y: 14 });
    await expect(app.getText(/^Moved 7\.0 of 8 in/)).toBeVisible();
    await app.tapButton('Plan');
    await turnDial(app, 'Melee 4');
    await app.tapButton('Done');
    await app.tapButton('End step');
  });

  await test.step('turn 1, step 2: an undone End turn and a launched drone', async () => {
    await app.tapButton('End turn');
    await expect(app.getText('Turn 2 · Step 1')).toBeVisible();
    await app.tapButton('Undo');
    await app.tapButton('Add unit');
    await app.tapButton('Add Wasp');
    await app.touch.dragFinger(
      await app.getCenter(app.getDrawing(/^Wasp A2 at/)),
      await app.toWindowPoint({ x: 12, y: 26 }),
    );
    await app.tapButton('End turn');
  });

  await test.step('turn 2: a destroyed wall, then a destroyed unit', async () => {
    await app.tapBoard({ x: 18, y: 18 });
    await app.tapButton('Destroy');
    await app.tapButton('End step');
    await app.tapBoard(BULWARK);
    await app.tapButton('Destroy');
    await app.tapButton('End turn');
  });

  await app.reloadWhenSaved(({ board }) => board.currentTurn === 3);
  const { board, terrain, units, snapshots } = await exportDocument(app);

  const [lancerId, bulwarkId, waspId] = units.map((unit) => unit.id);
  const destroyedTerrainIds = [terrain[0].id];
  const metadata = { id: expect.any(String), takenAt: expect.any(String), note: '' };
  expect(board).toMatchObject({ currentTurn: 3, currentStep: 1 });
  expect(terrain).toMatchObject([{ label: 'Wall', destroyed: true }]);
  expect(units).toMatchObject([
    { name: 'Lancer', x: 9, y: 14, destroyed: false },
    { name: 'Bulwark', x: 30, y: 18, destroyed: true },
    { name: 'Wasp', type: 'drone', side: 'A', x: 12, y: 26, destroyed: false },
  ]);
  expect(snapshots).toEqual([
    {
      ...metadata,
      turn: 1,
      step: 0,
      units: [
        buildUnitState({ unitId: lancerId, dialIndex: 0 }),
        buildUnitState({ unitId: bulwarkId, x: 30 }),
      ],
    },
    {
      ...metadata,
      turn: 1,
      step: 1,
      units: [buildUnitState({ unitId: lancerId, x: 9, y: 14, dialIndex: 1, waypoints: [{ x: 6, y: 14 }] })],
    },
    { ...metadata, turn: 1, step: 2, units: [buildUnitState({ unitId: waspId, x: 12, y: 26 })] },
    { ...metadata, turn: 2, step: 1, destroyedTerrainIds, units: [] },
    {
      ...metadata,
      turn: 2,
      step: 2,
      destroyedTerrainIds,
      units: [buildUnitState({ unitId: bulwarkId, x: 30, destroyed: true })],
    },
  ]);
});

test('Check move turns a path that is too long red, and still allows the move', async ({ app }) => {
  const pointOnPath = { x: 6, y: 15 };
  await app.launchBoard(GAME);
  await app.tapButton('Check move');

  await app.holdDrag(LANCER, { x: 6, y: 11 });
  await expect(app.getText('7.0 / 8 in')).toBeVisible();
  expect(await app.hasColorAt(pointOnPath, COLORS.danger)).toBe(false);

  await app.touch.moveFingers([await app.toWindowPoint({ x: 6, y: 8 })]);
  await expect.poll(() => app.hasColorAt(pointOnPath, COLORS.danger)).toBe(true);

  await app.touch.releaseFingers();
  await expect(app.getDrawing(/^Lancer A1 at 6, 8 /)).toBeVisible();
});

test('dragging the ruler between two bases measures centre to centre', async ({ app }) => {
  await app.launchBoard(GAME);
  await app.tapButton('Ruler');

  await app.dragBoard({ x: 6.5, y: 18 }, { x: 29.5, y: 18.5 });

  await expect(app.page.getByTestId('board-canvas').getByText('24.0 in')).toBeVisible();
});
