import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatchLog, DUEL_BOARD, RECORDED_GAME } from '@test/support/boards';
import { getAlert, getButton } from '@test/support/queries';
import { readSavedDocuments, renderApp } from '@test/support/renderApp';
import { renderPlayMode } from '@test/support/renderBoard';
import { chooseMenuItem, chooseOption, fillField, pressButton } from '@test/support/userActions';

describe('Save as match log', () => {
  async function openMatchLogForm() {
    const app = await renderPlayMode(RECORDED_GAME);
    await chooseMenuItem('Save as match log');
    return app;
  }

  it('prefills the local day', async () => {
    await openMatchLogForm();

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-08');
  });

  it.each(['2027/1/6', '2027年1月6日'])('reads the date %s', async (text) => {
    await openMatchLogForm();

    await fillField('Date', text);
    await pressButton('Save');

    expect(screen.getByText('Jan 6, 2027')).toBeOnTheScreen();
  });

  it.each([
    ['1/6/2027', /ambiguous/],
    ['2027-02-30', /not in the calendar/],
  ])('says why the date %s is refused', async (text, message) => {
    await openMatchLogForm();

    await fillField('Date', text);
    await pressButton('Save');

    expect(getAlert(message)).toBeOnTheScreen();
  });

  it('makes a log that editing and deleting its board leave unchanged', async () => {
    const { board, services } = await openMatchLogForm();
    await pressButton('Save');
    const [, matchLog] = await readSavedDocuments(services);

    await pressButton('Back');
    await board.dragBetween({ x: 10, y: 18 }, { x: 10, y: 10 });
    await pressButton('End turn');
    await pressButton('Back');
    const [boardMenuButton] = screen.getAllByRole('button', { name: 'Actions for Ambush' });
    fireEvent.press(boardMenuButton);
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await readSavedDocuments(services)).toEqual([matchLog]);
  });
});

describe('the Matches tab', () => {
  const LOGS = [
    buildMatchLog('Heat'),
    buildMatchLog('Semifinal'),
    buildMatchLog('Final', { result: 'loss' }),
  ];

  it('has its own empty state', async () => {
    await renderApp({ documents: [DUEL_BOARD], path: '/matches' });

    expect(screen.getByText('No match logs yet')).toBeOnTheScreen();
  });

  it('counts wins, losses and draws', async () => {
    await renderApp({ documents: LOGS, path: '/matches' });

    expect(screen.getByLabelText('Wins: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Losses: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Draws: 0')).toBeOnTheScreen();
  });

  it('filters by result', async () => {
    await renderApp({ documents: LOGS, path: '/matches' });

    await chooseOption('Loss');

    expect(getButton(/^Actions for/)).toHaveAccessibleName('Actions for Final');
  });

  it('offers Show all when no log has the chosen result', async () => {
    await renderApp({ documents: LOGS, path: '/matches' });
    await chooseOption('Draw');

    await pressButton('Show all');

    expect(screen.getAllByRole('button', { name: /^Actions for/ })).toHaveLength(3);
  });
});

describe('the match detail', () => {
  it('counts the losses of each side', async () => {
    await renderApp({ documents: [buildMatchLog('Final')], path: '/match/final' });

    expect(screen.getByLabelText('A lost: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('B lost: 1')).toBeOnTheScreen();
  });

  it('opens Playback at a listed note', async () => {
    await renderApp({ documents: [buildMatchLog('Final')], path: '/match/final' });

    await pressButton('Launched too early');

    expect(screen.getByText('Turn 1 · Step 2')).toBeOnTheScreen();
  });

  it('edits the metadata, which the list then shows', async () => {
    await renderApp({ documents: [buildMatchLog('Final')], path: '/matches' });
    await pressButton('Final');

    await pressButton('Edit match details');
    await chooseOption('Draw');
    await fillField('Opponent', 'Aki');
    await pressButton('Save');
    await pressButton('Back');

    expect(getButton('Final')).toHaveTextContent(/Draw.*vs Aki/);
  });

  it('continues an unfinished match as a branch', async () => {
    await renderApp({ documents: [buildMatchLog('Final', { result: 'unfinished' })], path: '/match/final' });

    await pressButton('Continue as a branch');

    expect(screen.getByRole('heading', { name: 'Final (T2 S1)' })).toBeOnTheScreen();
    expect(getButton('End step')).toBeEnabled();
  });
});
