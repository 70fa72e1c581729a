import { expect } from '@playwright/test';

import { COLORS, OPACITY } from '@/constants/designTokens';
import { measureDistance, type Point } from '@/domain/geometry/point';
import {
  buildCircle,
  buildDocument,
  buildEnemy,
  buildMarker,
  buildRect,
  buildTerrainPiece,
  buildUnit,
} from '@test/builders';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';
import { blendColors } from './support/pixels';

const LANCER = buildUnit();
/** The wall hides the slow Bulwark from Lancer. Harrier is in the open, 13 in away with a 12 in range. */
const PLAN = buildDocument({
  terrain: [buildTerrainPiece()],
  markers: [
    buildMarker({ geometry: buildCircle(10, 22, 1) }),
    buildMarker({ id: 'zone', type: 'deployA', geometry: buildRect(0, 32, 36, 36) }),
  ],
  units: [
    LANCER,
    buildEnemy({ x: 24, moveIn: 2 }),
    buildEnemy({ id: 'harrier', name: 'Harrier', x: 6, y: 3 }),
  ],
});

function hasSingleThreatShading(app: AppDriver, point: Point): Promise<boolean> {
  return app.hasColorAt(point, blendColors(COLORS.danger, COLORS.board, OPACITY.threatLevel), 2);
}

/** The second tap hides the unit's rings, which would tint the map. */
async function showThreatMap(app: AppDriver): Promise<void> {
  await app.tapButton('Lancer A1');
  await app.tapButton('Lancer A1');
  await app.tapButton('Threat');
}

test.describe('threat map', () => {
  test('shades open ground in range, and not the ground behind a wall', async ({ app }) => {
    await app.launchBoard(PLAN);

    await showThreatMap(app);

    await expect.poll(() => hasSingleThreatShading(app, { x: 28, y: 25 })).toBe(true);
    expect(await hasSingleThreatShading(app, { x: 14, y: 19 })).toBe(false);
  });

  test('names an enemy that can hit the unit only after a move', async ({ app }) => {
    await app.launchBoard(PLAN);
    await showThreatMap(app);
    await expect(app.getText('Safe here')).toBeVisible();

    await app.chooseOption('After move');

    await expect(app.getText('Harrier B2 can hit Lancer')).toBeVisible();
  });

  test('stays up during a drag, and names the threats at the drop', async ({ app }) => {
    await app.launchBoard(PLAN);
    await showThreatMap(app);
    await expect(app.getDrawing('Threat map')).toBeVisible();

    await app.holdDrag(LANCER, { x: 6, y: 12 });
    expect(await hasSingleThreatShading(app, { x: 28, y: 25 })).toBe(true);

    await app.touch.releaseFingers();
    await expect(app.getText('Harrier B2 can hit Lancer')).toBeVisible();
  });

  test('asks for a unit when none is selected', async ({ app }) => {
    await app.launchBoard(PLAN);

    await app.tapButton('Threat');

    await expect(app.getText('Select a unit')).toBeVisible();
    await expect(app.getDrawing('Threat map')).toBeHidden();
  });

  test('says when there are no enemies', async ({ app }) => {
    await app.launchBoard(buildDocument({ units: [LANCER] }));

    await showThreatMap(app);

    await expect(app.getText('No enemies on the board')).toBeVisible();
  });
});

test('choosing a sight source marks every enemy clear, partial or blocked', async ({ app }) => {
  // The centre line from Lancer to Longbow touches the wall's corner at (17, 24).
  const longbow = buildEnemy({ id: 'longbow', name: 'Longbow', x: 28, y: 30 });
  await app.launchBoard({ ...PLAN, units: [...PLAN.units, longbow] });
  await app.tapButton('Sight');

  await app.tapBoard(LANCER);

  await expect(app.getDrawing('Sight to Bulwark is blocked')).toBeVisible();
  await expect(app.getDrawing('Sight to Harrier is clear')).toBeVisible();
  await expect(app.getDrawing('Sight to Longbow is partial')).toBeVisible();
});

test.describe('deployment report', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchBoard(PLAN);
    await app.chooseMenuItem('Deployment report');
  });

  test('counts targets, threats and objectives, and flags a unit outside its zone', async ({ app }) => {
    await expect(app.getControl('button', /^Lancer A1 · /)).toHaveAccessibleName(
      'Lancer A1 · Targets 0 · Threats now 0 · Threats after a move 1 · Objectives in reach 1 · Outside its zone',
    );
  });

  test('shows the unit of a tapped row on the board', async ({ app }) => {
    await app.tapButton(/^Harrier B2 · /);

    await expect(app.getControl('button', 'Move Harrier')).toBeVisible();
    await expect(app.getText('Rifle 12')).toBeVisible();
  });
});

test.describe('compare', () => {
  const forwardPlan = {
    ...PLAN,
    board: { ...PLAN.board, id: 'forward', name: 'Forward plan' },
    units: PLAN.units.map((unit) => (unit === LANCER ? { ...unit, y: 10 } : unit)),
  };

  async function compareWithForwardPlan(app: AppDriver): Promise<void> {
    await app.launchBoard(PLAN, '', { documents: [forwardPlan] });
    await app.chooseMenuItem('Compare');
    await app.tapButton('Forward plan');
  }

  test('outlines a unit where it stands on the other board', async ({ app }) => {
    await compareWithForwardPlan(app);

    const outlineCenter = await app.getCenter(app.getDrawing('Lancer on the compared board'));
    expect(measureDistance(outlineCenter, await app.toWindowPoint({ x: 6, y: 10 }))).toBeLessThan(1);
  });

  test('shows the two reports side by side', async ({ app }) => {
    await compareWithForwardPlan(app);

    await app.tapButton('vs Forward plan');

    await expect(app.getControl('button', /^Lancer A1 · /)).toHaveAccessibleName(
      /Targets 0 \/ 1 · Threats now 0 \/ 1 · /,
    );
  });

  test('has nothing to offer when no other board is the same size', async ({ app }) => {
    await app.launchBoard(PLAN, '', { documents: [buildDocument({ id: 'wide', widthIn: 60 })] });

    await app.chooseMenuItem('Compare');

    await expect(app.getText('Nothing to compare')).toBeVisible();
  });
});
