import { expect } from '@playwright/test';

import { buildDocument, buildEnemy, buildUnit } from '@test/builders';

import { test } from './support/fixtures';

const LANCER = buildUnit();
const BULWARK = buildEnemy();

test('saves a match log, replays and annotates it, and branches to try another move', async ({ app }) => {
  const timeline = app.getControl('slider', 'Timeline');

  await test.step('record two turns', async () => {
    await app.launchApp({ documents: [buildDocument({ name: 'Final', units: [LANCER, BULWARK] })] });
    await app.tapButton('Final');
    await app.dragBoard(LANCER, { x: 12, y: 18 });
    await app.tapButton('End step');
    await app.tapButton('Add unit');
    await app.tapButton('Add Wasp');
    await app.tapButton('End turn');
    await app.tapBoard(BULWARK);
    await app.tapButton('Destroy');
    await app.tapButton('End turn');
  });

  await test.step('save the match log', async () => {
    await app.chooseMenuItem('Save as match log');
    await app.chooseOption('Win');
    await app.fillField('Opponent', 'Mika');
    await app.fillField('Date', '2027/1/6');
    await app.tapButton('Save');
    await expect(app.getText(/vs Mika/)).toBeVisible();
    await expect(app.getText(/Jan 6, 2027/)).toBeVisible();
  });

  await test.step('open Playback at turn 1 and write a note', async () => {
    await app.tapButton('Turn 1');
    await expect(app.getText(/^Lancer.* moved 6\.0 in$/)).toBeVisible();
    await expect(app.getDrawing(/^Wasp/)).toBeHidden();
    await app.tapButton('Add a note');
    await app.fillField('Note', 'Left cover too early');
    await app.tapButton('Save');
  });

  await test.step('play to the end', async () => {
    await app.tapButton('Play');
    await expect(timeline).toHaveAttribute('aria-valuetext', 'Turn 2 · Step 1');
    await expect(app.getText(/^Bulwark.* destroyed$/)).toBeVisible();
    await expect(app.getDrawing(/^Wasp/)).toBeVisible();
    await expect(app.getControl('button', 'Play')).toBeVisible();
  });

  await test.step('jump back, try to move and take the offered branch', async () => {
    await app.tapButton('Jump to turn');
    await app.chooseOption('Turn 1');
    await app.dragBoard({ x: 12, y: 18 }, { x: 12, y: 12 });
    await app.page.getByRole('alertdialog').getByRole('button', { name: 'Branch from here' }).tap();
    await expect(app.page.getByRole('heading', { name: 'Final (T1 S1)' })).toBeVisible();
    await expect(app.getText('Turn 1 · Step 2')).toBeVisible();
    await app.dragBoard({ x: 12, y: 18 }, { x: 12, y: 24 });
    await expect(app.getDrawing('Lancer A1 at 12, 24')).toBeVisible();
    await app.tapButton('End step');
  });

  await test.step('find the log with its note and its own moves after a reload', async () => {
    await app.tapButton('Back');
    await app.reloadWhenSaved(({ board }) => board.currentStep === 3);
    await app.tapControl('tab', 'Matches');
    await expect(app.page.getByLabel('Wins: 1')).toBeVisible();
    await app.tapButton('Final');
    await expect(app.getText('Left cover too early')).toBeVisible();
    await app.tapButton('Open Playback');
    await expect(app.getDrawing('Lancer A1 at 12, 18')).toBeVisible();
  });
});
