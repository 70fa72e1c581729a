import { fireEvent, screen } from '@testing-library/react-native';

import { RETRY_DELAY_MS } from '@/storage/writeQueue';
import { DUEL_BOARD } from '@test/support/boards';
import { getAlert, getButton } from '@test/support/queries';
import {
  advanceTime,
  readSavedDocuments,
  relaunchApp,
  renderApp,
  waitForAutosave,
} from '@test/support/renderApp';
import { renderPlayMode } from '@test/support/renderBoard';
import { moveAppToBackground, pressButton } from '@test/support/userActions';

async function renderEditedBoard() {
  const { services } = await renderPlayMode(DUEL_BOARD);
  // Unlike `pressButton`, this lets no time pass.
  fireEvent.press(getButton('End step'));
  return services;
}

describe('autosave', () => {
  it.each([
    [499, 'Turn 1 · Step 1'],
    [500, 'Turn 1 · Step 2'],
  ])('%i ms after End step, storage holds %s', async (elapsedMs, expectedCounters) => {
    const services = await renderEditedBoard();

    await advanceTime(elapsedMs);
    await relaunchApp(services, '/board/board');

    expect(screen.getByText(expectedCounters)).toBeOnTheScreen();
  });

  it('keeps an edit made 100 ms before the app is backgrounded', async () => {
    const services = await renderEditedBoard();
    await advanceTime(100);

    await moveAppToBackground();
    await relaunchApp(services, '/board/board');

    expect(screen.getByText('Turn 1 · Step 2')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function renderFailedWrite() {
    const services = await renderEditedBoard();
    services.storage.rejectsWrites = true;
    await waitForAutosave();
    return services;
  }

  it('shows the error toast', async () => {
    await renderFailedWrite();

    expect(getAlert(/Could not save/)).toBeOnTheScreen();
  });

  it('keeps the edit, also after the board is closed and reopened', async () => {
    await renderFailedWrite();

    await pressButton('Back');
    await pressButton('Duel');

    expect(screen.getByText('Turn 1 · Step 2')).toBeOnTheScreen();
  });

  it('is retried without another edit', async () => {
    const services = await renderFailedWrite();
    services.storage.rejectsWrites = false;

    await advanceTime(RETRY_DELAY_MS);

    expect(await readSavedDocuments(services)).toMatchObject([{ board: { currentStep: 2 } }]);
  });
});

describe('the not-found screen', () => {
  it.each(['/unknown', '/board/unknown', '/match/board'])('appears for %s', async (path) => {
    await renderApp({ documents: [DUEL_BOARD], path });

    expect(screen.getByRole('heading', { name: 'Off the map' })).toBeOnTheScreen();
  });

  it('leads to the Library', async () => {
    await renderApp({ path: '/unknown' });

    await pressButton('Go to Library');

    expect(screen.getByText('No boards yet')).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  /** Opens a board while the wake lock throws. React logs the error that the boundary catches. */
  async function renderCrashedBoard() {
    const { services } = await renderApp({ documents: [DUEL_BOARD] });
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const wakeLockSpy = jest.spyOn(services.wakeLock, 'acquireLock').mockImplementation(() => {
      throw new Error('acquireLock failed');
    });
    await pressButton('Duel');
    wakeLockSpy.mockRestore();
    consoleSpy.mockRestore();
  }

  it('replaces a screen that throws', async () => {
    await renderCrashedBoard();

    expect(screen.getByRole('heading', { name: 'Something broke' })).toBeOnTheScreen();
  });

  it('returns to the app on retry', async () => {
    await renderCrashedBoard();

    await pressButton('Try again');

    expect(screen.getByText('Duel')).toBeOnTheScreen();
  });
});
