import { buildLongestGame } from '@test/fixtures/documents';
import { LIMIT_BOARD } from '@test/support/boards';

import { test } from './fixtures';

test('unit and terrain limits', async ({ app, t, captureScreen }) => {
  await app.launchBoard(LIMIT_BOARD, '?mode=data');
  await app.tapButton(t('tools.unit'));
  await captureScreen('data-unit-limit');
  await app.tapButton(t('common.done'));
  await app.tapButton(t('tools.rect'));
  await captureScreen('data-terrain-limit');
});

test('last step and last turn', async ({ app, t, samples: { game }, captureScreen }) => {
  await app.launchBoard({ ...game, board: { ...game.board, currentTurn: 99, currentStep: 20 } });
  await captureScreen('play-step-limit');
  await app.tapBoard({ x: 8, y: 12 });
  await captureScreen('play-piece');
  await app.tapButton(t('play.endTurn'));
  await captureScreen('play-turn-limit');
});

test('code over 2 MB', async ({ app, t, captureScreen }) => {
  await app.launchBoard(buildLongestGame(), '/export');
  await app
    .getText(t('export.tooLargeTitle'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('export-too-large');
});

test('empty roster', async ({ app, captureScreen }) => {
  await app.launchApp({
    path: '/roster',
    entries: { roster: JSON.stringify({ version: 1, templates: [] }) },
  });
  await captureScreen('roster-empty');
});
