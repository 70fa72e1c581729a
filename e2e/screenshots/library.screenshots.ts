import { renameBoard } from '@/domain/board/boardEdits';

import { test } from './fixtures';

test('first launch', async ({ app, t, samples, captureScreen }) => {
  await app.launchApp();
  await captureScreen('library-empty');
  await app.getControl('tab', t('tabs.matches')).tap();
  await captureScreen('matches-empty');
  await app.getControl('tab', t('tabs.library')).tap();
  await app.tapButton(t('boardForm.newTitle'));
  await app.fillField(t('boardForm.width'), '100');
  await app.tapButton(t('boardForm.create'));
  await captureScreen('new-board-invalid');
  await app.fillField(t('common.name'), samples.game.board.name);
  await app.chooseOption(t('missionTerms.refinery'));
  await captureScreen('new-board');
});

test('library', async ({ app, t, samples: { game, plans, logs }, captureScreen }) => {
  await app.launchApp({ documents: [game, ...plans, ...logs] });
  await captureScreen('library');
  await app.tapButton(t('library.rowMenu', { name: game.board.name }));
  await captureScreen('library-menu');
  await app.tapButton(t('common.delete'));
  await captureScreen('library-delete');
  await app.tapButton(t('common.cancel'));
  await app.tapButton(t('library.search'));
  await app.fillField(t('library.search'), 'zzz');
  await captureScreen('library-no-results');
  await app.getControl('tab', t('tabs.matches')).tap();
  await captureScreen('matches');
});

test('long names and damaged data', async ({ app, samples: { game, plans, logs }, captureScreen }) => {
  const longName = `${game.board.name} `.repeat(10).slice(0, 60).trim();
  await app.launchApp({
    documents: [renameBoard(game, longName), plans[0], renameBoard(logs[0], longName)],
    entries: { [`board:${plans[0].board.id}`]: '{' },
  });
  await captureScreen('library-long-names');
  await app.getControl('button', longName).last().tap();
  await captureScreen('match-long-name');
});

test('not found', async ({ app, captureScreen }) => {
  await app.launchApp({ path: '/board/absent' });
  await captureScreen('not-found');
});

test('roster', async ({ app, t, locale, captureScreen }) => {
  await app.launchApp({ path: '/roster', preferences: { displayUnit: locale === 'ja-JP' ? 'cm' : 'in' } });
  await captureScreen('roster');
  await app.tapButton(t('starterTerms.bulwark'));
  await captureScreen('roster-form');
  await app.fillField(t('units.areaSize'), '0');
  await app.tapButton(t('common.save'));
  await captureScreen('roster-form-invalid');
  await app.tapButton(t('common.close'));
  await captureScreen('roster-discard');
});

test('roster error', async ({ app, captureScreen }) => {
  await app.launchApp({ path: '/roster', entries: { roster: '{' } });
  await captureScreen('roster-error');
});

test('settings', async ({ app, t, captureScreen }) => {
  await app.launchApp({ path: '/settings' });
  await captureScreen('settings');
  await app.tapButton(t('guide.title'));
  await captureScreen('settings-guide');
});
