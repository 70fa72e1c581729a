import { expect } from '@playwright/test';

import { COLORS } from '@/constants/designTokens';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

async function dragUnit(app: AppDriver, name: RegExp, x: number, y: number): Promise<void> {
  await app.touch.dragFinger(await app.getCenter(app.getDrawing(name)), await app.toWindowPoint({ x, y }));
}

test('builds a board, checks sight, records two steps and replays them after a reload', async ({ app }) => {
  await test.step('create a board', async () => {
    await app.launchApp();
    await expect(app.getText('No boards yet')).toBeVisible();
    await app.tapButton('New Board');
    await app.fillField('Name', 'First sortie');
    await app.tapButton('Create board');
  });

  await test.step('add a wall and two units', async () => {
    await app.tapButton('Rect');
    await app.tapButton('Edit Rectangle 1');
    await app.fillField('Label', 'Blast wall');
    await app.tapButton('Save');
    await app.tapButton('Unit');
    await app.tapButton('Add Lancer');
    await app.chooseOption('Side B');
    await app.tapButton('Add Bulwark');
    await app.tapButton('Done');
    await dragUnit(app, /^Lancer A1 at/, 6, 24);
    await dragUnit(app, /^Bulwark B1 at/, 30, 18);
    await expect(app.getText('1 terrain · 2 units')).toBeVisible();
  });

  await test.step('move behind the wall and check sight', async () => {
    await app.chooseOption('Play');
    await app.dragBoard({ x: 6, y: 24 }, { x: 6, y: 18 });
    await app.tapButton('Sight');
    await app.tapBoard({ x: 6, y: 18 });
    await app.tapBoard({ x: 30, y: 18 });
    await expect(app.getText('Blocked: Blast wall')).toBeVisible();
    await expect.poll(() => app.hasColorAt({ x: 11, y: 18 }, COLORS.danger)).toBe(true);
  });

  await test.step('record two steps', async () => {
    await app.tapButton('End step');
    await app.dragBoard({ x: 6, y: 18 }, { x: 9, y: 12 });
    await app.tapButton('End step');
    await app.reloadWhenSaved(({ board }) => board.currentStep === 3);
    await expect(app.getText('Turn 1 · Step 3')).toBeVisible();
  });

  await test.step('replay them', async () => {
    await app.tapButton('Playback');
    await app.tapButton('Step back');
    await app.tapButton('Step back');
    await expect(app.getDrawing('Lancer A1 at 6, 24')).toBeVisible();
    await app.tapButton('Step forward');
    await expect(app.getDrawing('Lancer A1 at 6, 18')).toBeVisible();
    await app.tapButton('Step forward');
    await expect(app.getDrawing('Lancer A1 at 9, 12')).toBeVisible();
  });
});
