import { createExportCode } from '@/domain/boardCode/exportDocument';

import { test } from './fixtures';

test('match log', async ({ app, t, samples: { logs }, captureScreen }) => {
  await app.launchApp({ documents: logs, path: `/match/${logs[0].board.id}` });
  await captureScreen('match');
  await app.tapButton(t('matches.edit'));
  await app.fillField(t('matches.date'), '1/6/2027');
  await app.tapButton(t('common.save'));
  await captureScreen('match-form-invalid');
});

test('playback', async ({ app, t, samples: { logs }, captureScreen }) => {
  await app.launchBoard(logs[0], '/playback');
  await app.tapButton(t('playback.stepBack'));
  await captureScreen('playback');
  await app.dragBoard(logs[0].units[0], { x: 14, y: 18 });
  await captureScreen('playback-branch-offer');
});

test('export', async ({ app, t, samples: { game }, captureScreen, openMenuItem }) => {
  await app.launchBoard(game);
  await app.tapBoard(game.units[1]);
  await openMenuItem(t('export.title'));
  await captureScreen('export');
  await app.chooseOption(t('export.scopes.turns'));
  await app.tapButton(t('export.copyText'));
  await captureScreen('export-turns');
  await app.getText(t('export.copied')).waitFor({ state: 'detached' });
  await app.tapButton(t('export.exportImage'));
  await captureScreen('export-image');
});

test('import', async ({ app, t, samples: { game }, captureScreen }) => {
  await app.launchApp({ path: '/import' });
  await captureScreen('import-empty');
  await app.fillField(t('import.code'), 'hello');
  await captureScreen('import-error');
  await app.fillField(t('import.code'), createExportCode(game, { kind: 'game' }));
  await captureScreen('import');
});
