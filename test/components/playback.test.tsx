import { fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { PathAnimationView } from '@/components/Board/layers/PathAnimationView';
import { emitGestureEvent, layOutBoard } from '@test/support/boardGestures';
import { buildMatchLog, DUEL_BOARD, LANCER_START, RECORDED_GAME } from '@test/support/boards';
import { getButton, getImage, queryButton, queryImage } from '@test/support/queries';
import { advanceTime, readSavedDocuments, renderApp } from '@test/support/renderApp';
import { renderPlayback, renderPlayMode } from '@test/support/renderBoard';
import {
  chooseMenuItem,
  chooseOption,
  fillField,
  moveAppToBackground,
  performAccessibilityAction,
  pressButton,
  pressButtonTwice,
} from '@test/support/userActions';

function getShownStep() {
  return screen.getByRole('adjustable', { name: 'Timeline' }).props['aria-valuetext'];
}

it('opens at the last snapshot', async () => {
  await renderPlayback(RECORDED_GAME);

  expect(getShownStep()).toBe('Turn 2 · Step 1');
  expect(getButton('Step forward')).toBeDisabled();
});

it('says when nothing is recorded', async () => {
  await renderApp({ documents: [DUEL_BOARD], path: '/board/board/playback' });

  expect(screen.getByText('Nothing recorded yet')).toBeOnTheScreen();
});

describe('Play', () => {
  it.each([
    { speed: 1, pressCount: 0, intervalMs: 1000 },
    { speed: 2, pressCount: 1, intervalMs: 500 },
    { speed: 0.5, pressCount: 2, intervalMs: 2000 },
  ])('at speed $speed advances after $intervalMs ms', async ({ pressCount, intervalMs }) => {
    await renderPlayback(RECORDED_GAME);
    for (let count = 0; count < pressCount; count += 1) await pressButton(/^Speed/);

    fireEvent.press(getButton('Play'));
    await advanceTime(intervalMs - 1);
    expect(getShownStep()).toBe('Deployment');

    await advanceTime(1);
    expect(getShownStep()).toBe('Turn 1 · Step 1');
  });

  it('stops at the end', async () => {
    await renderPlayback(RECORDED_GAME);

    await pressButton('Play');
    await advanceTime(4000);

    expect(getShownStep()).toBe('Turn 2 · Step 1');
    expect(queryButton('Pause')).toBeNull();
  });

  it.each([
    ['on Pause', () => pressButton('Pause')],
    ['when the app is backgrounded', moveAppToBackground],
  ])('stops %s', async (_, interruptPlayback) => {
    await renderPlayback(RECORDED_GAME);
    await pressButton('Play');
    await advanceTime(1000);

    await interruptPlayback();
    await advanceTime(2000);

    expect(getShownStep()).toBe('Turn 1 · Step 1');
  });
});

describe('seeking', () => {
  it('jumps to the first step of a turn', async () => {
    await renderPlayback(RECORDED_GAME);

    await pressButton('Jump to turn');
    await chooseOption('Turn 1');

    expect(getShownStep()).toBe('Turn 1 · Step 1');
  });

  it('follows a touch on the scrubber', async () => {
    await renderPlayback(RECORDED_GAME);
    const surface = screen.getByRole('adjustable').find((element) => 'onLayout' in element.props);
    fireEvent(surface, 'layout', { nativeEvent: { layout: { width: 300 } } });

    await emitGestureEvent('scrubber', { oldState: State.UNDETERMINED, state: State.BEGAN, x: 1 });

    expect(getShownStep()).toBe('Deployment');
  });

  it('works with a screen reader', async () => {
    await renderPlayback(RECORDED_GAME);

    await performAccessibilityAction('adjustable', 'Timeline', 'decrement');

    expect(getShownStep()).toBe('Turn 1 · Step 2');
  });
});

it.each([
  [0, 'Starting position'],
  [1, 'Lancer A1 moved 4.0 in'],
  [2, 'Wasp A2 launched'],
  [3, 'Lancer A1 dialled Fire 7 · Bulwark B1 destroyed'],
])('captions snapshot %i "%s"', async (snapshotIndex, caption) => {
  await renderApp({ documents: [RECORDED_GAME], path: `/board/board/playback?snapshot=${snapshotIndex}` });

  expect(screen.getByText(caption)).toBeOnTheScreen();
});

it('glides a unit from its previous position', async () => {
  await renderApp({ documents: [RECORDED_GAME], path: '/board/board/playback?snapshot=0' });
  await layOutBoard();

  await pressButton('Step forward');

  expect(screen.UNSAFE_getByType(PathAnimationView).props.path).toMatchObject([
    LANCER_START,
    { x: 10, y: 18 },
  ]);
});

it('edits the note of the shown step', async () => {
  const { services } = await renderPlayback(RECORDED_GAME);
  await pressButton('Step back');

  await pressButton('Edit note: Launched too early');
  await fillField('Note', 'Wait a turn');
  await pressButton('Save');

  const [{ snapshots }] = await readSavedDocuments(services);
  expect(snapshots.map((snapshot) => snapshot.note)).toEqual(['', '', 'Wait a turn', '']);
});

it('measures sight between the positions of the shown snapshot', async () => {
  await renderApp({ documents: [RECORDED_GAME], path: '/board/board/playback?snapshot=0' });

  await pressButton('Sight');
  await pressButton('Lancer A1');
  await pressButton('Bulwark B1');

  expect(screen.getByLabelText('Range 22.0 in')).toBeOnTheScreen();
});

it('offers a branch in place of moving a unit', async () => {
  const { board, services } = await renderPlayback(RECORDED_GAME);

  await board.dragBetween({ x: 10, y: 18 }, { x: 10, y: 10 });

  expect(within(screen.getByLabelText('Try another move?')).getByText('Branch from here')).toBeOnTheScreen();
  expect(await readSavedDocuments(services)).toEqual([RECORDED_GAME]);
});

it('opens a branch that is named after its source and resumes at the next step', async () => {
  await renderApp({ documents: [RECORDED_GAME], path: '/board/board/playback?snapshot=1' });

  await pressButton('Branch from here');

  expect(screen.getByRole('heading', { name: 'Ambush (T1 S1)' })).toBeOnTheScreen();
  expect(screen.getByText('Turn 1 · Step 2')).toBeOnTheScreen();
});

it('creates one branch on a double tap', async () => {
  const { services } = await renderPlayback(RECORDED_GAME);

  await pressButtonTwice('Branch from here');

  expect(await readSavedDocuments(services)).toHaveLength(2);
});

it('keeps the unrecorded moves of the board', async () => {
  const { board } = await renderPlayMode(RECORDED_GAME);
  await board.dragBetween({ x: 10, y: 24 }, { x: 12, y: 28 });

  await chooseMenuItem('Playback');
  await pressButton('Step back');
  await pressButton('Back');

  expect(getImage('Wasp A2 at 12, 28')).toBeOnTheScreen();
});

it('omits a drone launched in step 2 from step 1, also after another log was open', async () => {
  await renderPlayback(buildMatchLog('Heat'), { documents: [buildMatchLog('Final')] });
  await pressButton('Back');
  await pressButton('Final');
  await pressButton('Open Playback');
  await layOutBoard();

  await pressButton('Step back');
  expect(getImage(/^Wasp/)).toBeOnTheScreen();

  await pressButton('Step back');
  expect(queryImage(/^Wasp/)).toBeNull();
});
