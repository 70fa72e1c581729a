import { test } from './fixtures';

/** Runs in the page. Makes every call of the IndexedDB method `methodName` throw. */
function breakDatabaseMethod(methodName: 'get' | 'put'): void {
  IDBObjectStore.prototype[methodName] = () => {
    throw new Error(`IDBObjectStore.${methodName} is disabled`);
  };
}

test('loading', async ({ app, captureScreen }) => {
  // A request that never reports its result.
  await app.page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => ({}) as IDBRequest;
  });
  await app.launchApp();
  await captureScreen('library-loading');
});

test('read failure', async ({ app, t, captureScreen }) => {
  await app.page.addInitScript(breakDatabaseMethod, 'get' as const);
  await app.launchApp();
  await captureScreen('library-error');
  await app.getControl('tab', t('tabs.settings')).tap();
  await captureScreen('settings-error');
});

test('write failure', async ({ app, t, samples: { game }, captureScreen }) => {
  await app.launchBoard(game);
  await app.page.evaluate(breakDatabaseMethod, 'put' as const);
  await app.tapButton(t('play.endStep'));
  await app.getText(t('common.saveFailed')).waitFor();
  await captureScreen('play-save-failed');
});

test('denied photo access', async ({ app, t, samples: { game }, captureScreen }) => {
  await app.launchBoard(game, '/export');
  await app.page.evaluate(() => sessionStorage.setItem('photoAccess', 'denied'));
  await app.tapButton(t('export.exportImage'));
  await app.tapButton(t('common.save'));
  await captureScreen('export-permission-denied');
});

test('render error', async ({ app, t, samples: { game }, captureScreen }) => {
  await app.launchApp({ documents: [game] });
  await app.tapButton(t('library.search'));
  // Search normalizes its query while it renders, and React logs the error that it catches.
  await app.page.evaluate(() => {
    console.error = () => undefined;
    Reflect.deleteProperty(String.prototype, 'normalize');
  });
  await app.page.keyboard.type('a');
  await captureScreen('crash');
});
