import { expect } from '@playwright/test';

import { buildDocument, buildEnemy, buildPilot, buildTerrainPiece, buildUnit } from '@test/builders';
import { MATCH_LOG } from '@test/fixtures/documents';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

const MIN_TARGET_PT = 44;
/** An icon glyph, which is in the Private Use Area, is not a name. */
const READABLE_NAME = /[\w\u3040-\u9FFF]/;
const CONTROL_ROLES = [
  'button',
  'link',
  'radio',
  'switch',
  'checkbox',
  'tab',
  'textbox',
  'searchbox',
  'slider',
] as const;

const LANCER = buildUnit({ pilotId: 'kestrel' });
const PLAN = buildDocument({
  id: 'plan',
  name: 'Flank push',
  terrain: [buildTerrainPiece()],
  units: [LANCER, buildEnemy()],
  pilots: [buildPilot()],
});

/** Waits for the screen or sheet that shows `text`, then checks every control that it exposes. */
async function checkControls(app: AppDriver, text: string): Promise<void> {
  await expect(app.getText(text).and(app.page.locator(':not([aria-hidden="true"] *)')).first()).toBeVisible();
  await app.waitForSheets();
  const findControls = (name?: RegExp) =>
    CONTROL_ROLES.map((role) => app.page.getByRole(role, { name })).reduce((union, next) => union.or(next));

  const targets = await findControls().evaluateAll((elements: HTMLElement[]) =>
    elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );

  const smallTargets = targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_PT);
  expect(targets, `controls beside "${text}"`).not.toEqual([]);
  expect.soft(smallTargets, `controls under ${MIN_TARGET_PT} pt beside "${text}"`).toEqual([]);
  await expect
    .soft(findControls(READABLE_NAME), `named controls beside "${text}"`)
    .toHaveCount(targets.length);
}

/** Checks the open sheet that shows `text`, then closes it. */
async function checkSheet(app: AppDriver, text: string): Promise<void> {
  await checkControls(app, text);
  await app.tapButton('Close');
}

test.use({ viewport: { width: 360, height: 640 } });

test.describe('every control has a name and a 44 pt target', () => {
  test('on first launch, in New Board and in Import', async ({ app }) => {
    await app.launchApp();
    await checkControls(app, 'No boards yet');
    await app.tapButton('New Board');
    await app.chooseOption('Refinery');
    await checkControls(app, 'Starter squads');
    await app.page.goto('/import');
    await app.fillField('Board code', 'hello');
    await checkControls(app, 'Not a board code');
  });

  test('in the Library and Matches', async ({ app }) => {
    await app.launchApp({ documents: [PLAN, MATCH_LOG] });
    await checkControls(app, 'Flank push');
    await app.tapButton('Actions for Flank push');
    await checkControls(app, 'Rename');
    await app.tapButton('Delete');
    await checkControls(app, 'Delete for good?');
    await app.tapButton('Cancel');
    await app.tapButton('Search');
    await app.fillField('Search', 'absent');
    await checkControls(app, 'Nothing found');
    await app.tapControl('tab', 'Matches');
    await checkControls(app, 'Wins');
  });

  test('in the Roster and Settings', async ({ app }) => {
    await app.launchApp({ path: '/roster' });
    await checkControls(app, 'Bulwark');
    await app.tapButton('Bulwark');
    await checkSheet(app, 'Edit unit');
    await app.tapControl('tab', 'Settings');
    await checkControls(app, 'Language');
    await app.tapButton('Guide');
    await checkSheet(app, 'Look around');
  });

  test('in Data Mode', async ({ app }) => {
    await app.launchBoard(PLAN, '?mode=data');
    await checkControls(app, 'Lay out the table');
    await app.tapBoard({ x: 18, y: 18 });
    await app.tapButton('Show measurements');
    await checkControls(app, 'Blocks sight');
    await app.tapButton('Symmetry');
    await checkSheet(app, 'Rotate 180°');
    await app.tapButton('Zone');
    await checkSheet(app, 'Deployment zone');
    await app.tapButton('Unit');
    await checkSheet(app, 'Wasp');
    await app.tapButton('Polygon');
    await checkControls(app, 'Tap out the corners');
    await app.tapButton('Cancel');
    await app.tapButton('Lancer A1');
    await checkControls(app, 'Range bands');
    await app.tapButton('Edit pilot Kestrel');
    await checkControls(app, 'Pilot name');
  });

  test('in Play Mode', async ({ app }) => {
    await app.launchBoard(PLAN);
    await checkControls(app, 'End step');
    await app.dragBoard(LANCER, { x: 6, y: 12 });
    await checkControls(app, 'Waypoint');
    await app.tapButton('Plan');
    await checkSheet(app, 'Timing dial');
    await app.tapButton('Move Lancer');
    await checkSheet(app, 'Fine move');
    await app.tapButton('Threat');
    await checkControls(app, 'After move');
    await app.tapButton('Menu');
    await checkControls(app, 'Snap');
    await app.tapButton('Deployment report');
    await checkControls(app, 'Whole side');
  });

  test('in a match log and its Playback', async ({ app }) => {
    await app.launchApp({ documents: [MATCH_LOG], path: `/match/${MATCH_LOG.board.id}` });
    await checkControls(app, 'Turn notes');
    await app.tapButton('Edit match details');
    await checkSheet(app, 'Edit match details');
    await app.tapButton('Open Playback');
    await checkControls(app, 'Read-only');
    await app.tapButton('Jump to turn');
    await checkSheet(app, 'Jump to turn');
    await app.tapButton('Add a note');
    await checkControls(app, 'Step note');
  });

  test('in Export', async ({ app }) => {
    await app.launchBoard(MATCH_LOG, '/export');
    await app.chooseOption('Turns');
    await checkControls(app, 'From turn 1');
    await app.tapButton('Export image');
    await checkControls(app, 'Legend');
  });
});
