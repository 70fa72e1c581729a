import { buildDocument } from '@test/builders';

import { test } from './fixtures';

test('shapes', async ({ app, t, samples: { game }, captureScreen }) => {
  await app.launchBoard(game, '?mode=data');
  await captureScreen('data');
  await app.tapBoard({ x: 8, y: 12 });
  await captureScreen('data-piece');
  const expandButton = app.getControl('button', t('editor.expand'));
  if (await expandButton.isVisible()) await expandButton.tap();
  await app.tapBoard({ x: 31, y: 16 });
  await app.fillField(t('editor.measurements.width'), '500');
  await captureScreen('data-polygon-invalid');
  await app.tapButton(t('symmetry.title'));
  await captureScreen('data-symmetry');
});

test('blank board', async ({ app, t, samples: { game }, captureScreen }) => {
  await app.launchBoard(buildDocument({ name: game.board.name }), '?mode=data');
  await app.tapButton(t('tools.zone'));
  await captureScreen('data-zone');
  await app.tapButton(t('shapes.polygon'));
  for (const [x, y] of [
    [6, 8],
    [16, 5],
    [20, 14],
    [12, 18],
  ])
    await app.tapBoard({ x, y });
  await captureScreen('data-polygon-draft');
});

test('units', async ({ app, t, samples: { game, plans }, captureScreen, openMenuItem }) => {
  await app.launchBoard(game, '?mode=data', { documents: plans });
  await app.tapBoard(game.units[0]);
  await captureScreen('data-unit');
  await app.tapButton(t('pilot.edit', { name: game.pilots[0].name }));
  await captureScreen('data-pilot');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('common.delete'));
  await captureScreen('data-delete-unit');
  await app.tapButton(t('common.cancel'));
  await app.tapButton(t('common.close'));
  await captureScreen('data-unit-position');
  await app.tapButton(t('tools.unit'));
  await captureScreen('data-add-unit');
  await app.tapButton(t('copySide.title'));
  await app.tapButton(plans[0].board.name);
  await captureScreen('data-copy-side');
  await app.tapButton(t('common.close'));
  await openMenuItem(t('boardForm.settingsTitle'));
  await captureScreen('data-settings');
});
