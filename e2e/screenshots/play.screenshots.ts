import { buildDocument } from '@test/builders';

import { test } from './fixtures';

test('moving', async ({ app, t, samples: { game }, captureScreen, openMenuItem }) => {
  await app.launchBoard(game, '', { preferences: { checkMove: true } });
  await captureScreen('play');
  await app.tapBoard(game.units[0]);
  await app.dragBoard(game.units[0], { x: 12.4, y: 22.4 });
  await app.tapButton(t('play.waypoint'));
  await app.touch.pressFinger(await app.toWindowPoint({ x: 12.4, y: 22.4 }));
  await app.touch.moveFingers([await app.toWindowPoint({ x: 15, y: 16 })]);
  await captureScreen('play-dragging');
  await app.touch.moveFingers([await app.toWindowPoint({ x: 14, y: 19.5 })]);
  await app.touch.releaseFingers();
  await captureScreen('play-move');
  await app.tapButton(t('play.plan'));
  await captureScreen('play-dial');
  await app.tapButton(t('common.done'));
  await app.tapButton(t('play.moveUnit', { name: game.units[0].name }));
  await captureScreen('play-fine-move');
  await app.tapButton(t('common.done'));
  await app.tapButton(t('board.menu'));
  await captureScreen('play-menu');
  await app.tapButton(t('dial.orderTitle'));
  await captureScreen('play-timing-order');
  await app.tapButton(t('common.close'));
  await openMenuItem(t('notes.note'));
  await captureScreen('play-note');
});

test('tools', async ({ app, t, samples: { game }, captureScreen }) => {
  await app.launchBoard(game);
  await app.tapButton(t('tools.sight'));
  await captureScreen('sight-prompt');
  await app.tapBoard(game.units[0]);
  await captureScreen('sight-source');
  await app.tapBoard(game.units[5]);
  await captureScreen('sight-blocked');
  await app.tapBoard(game.units[1]);
  await app.tapBoard(game.units[6]);
  await app.tapButton(t('board.zoomIn'));
  await captureScreen('sight-partial-zoomed');
  await app.tapButton(t('tools.ruler'));
  await app.dragBoard(game.units[1], { x: 18, y: 25 });
  await captureScreen('ruler');
});

test('analysis', async ({ app, t, samples: { game, logs }, captureScreen, openMenuItem }) => {
  await app.launchBoard(game, '', { documents: logs });
  await app.tapButton(t('tools.threat'));
  await captureScreen('threat-no-selection');
  await app.dragBoard(game.units[0], { x: 15, y: 19.5 });
  await app.page.getByRole('img', { name: t('threat.map') }).waitFor();
  await captureScreen('threat-now');
  await app.chooseOption(t('threat.afterMove'));
  await app.page.getByRole('img', { name: t('threat.map') }).waitFor();
  await captureScreen('threat-after-move');
  await app.tapButton(t('tools.threat'));
  await openMenuItem(t('report.title'));
  await captureScreen('report');
  await app.tapButton(t('common.close'));
  await openMenuItem(t('compare.title'));
  await app.tapButton(logs[1].board.name);
  await captureScreen('compare');
  await app.tapButton(t('compare.against', { name: logs[1].board.name }));
  await captureScreen('compare-report');
});

test('empty board', async ({ app, t, samples: { game }, captureScreen, openMenuItem }) => {
  await app.launchBoard(buildDocument({ name: game.board.name }));
  await captureScreen('play-empty');
  await openMenuItem(t('compare.title'));
  await captureScreen('compare-empty');
  await app.tapButton(t('common.close'));
  await openMenuItem(t('playback.title'));
  await captureScreen('playback-empty');
});
