import { screen, within } from '@testing-library/react-native';

import { BoardBackground } from '@/components/Board/shapes/BoardBackground';
import { interpolatePoint, type Point } from '@/domain/geometry/point';
import { layOutBoard } from '@test/support/boardGestures';
import { LIMIT_BOARD } from '@test/support/boards';
import { getImage } from '@test/support/queries';
import { advanceTime } from '@test/support/renderApp';
import { renderDataMode, renderPlayMode } from '@test/support/renderBoard';

type Board = Awaited<ReturnType<typeof layOutBoard>>;

const FRAME_COUNT = 60;
const FIRST_UNIT_POINT = { x: 3, y: 24 };
const FIRST_PIECE_POINT = { x: 4, y: 4 };
const EMPTY_POINT = { x: 12, y: 12 };
const RELEASE_POINT = { x: 11, y: 11 };

function listFrames(start: Point): Point[] {
  return Array.from({ length: FRAME_COUNT }, (_, index) =>
    interpolatePoint(start, RELEASE_POINT, (index + 1) / FRAME_COUNT),
  );
}

async function holdDrag(board: Board, start: Point) {
  await board.startDrag(start);
  for (const point of listFrames(start)) {
    await board.moveDrag(point);
    await advanceTime();
  }
}

async function holdPinch(board: Board) {
  const secondFinger = { x: 24, y: 18 };
  await board.startDrag(EMPTY_POINT);
  await board.addSecondFinger(EMPTY_POINT, secondFinger);
  for (const point of listFrames(EMPTY_POINT)) {
    await board.moveFingers(point, secondFinger);
    await advanceTime();
  }
}

/** Returns the drawing of the terrain, labelled `terrain`, and that of each token, labelled by its unit. */
function listDrawings() {
  const world = within(screen.getByTestId('board-world'));
  return [
    ...world.UNSAFE_getAllByType(BoardBackground).map(({ props }) => ({ name: 'terrain', props })),
    ...world
      .getAllByLabelText(/ at /)
      .map(({ props }) => ({ name: props['aria-label'].split(' at ')[0], props })),
  ];
}

/**
 * Returns a function that names the drawings re-rendered since this call. An element keeps its props object
 * until React renders it again.
 */
function trackRenders() {
  const initialProps = new Set(listDrawings().map(({ props }) => props));
  return () =>
    listDrawings()
      .filter(({ props }) => !initialProps.has(props))
      .map(({ name }) => name);
}

describe('on a board of 60 pieces and 40 units', () => {
  it('a unit drag re-renders only that unit, before and after release', async () => {
    const { board } = await renderPlayMode(LIMIT_BOARD);
    const listRendered = trackRenders();

    await holdDrag(board, FIRST_UNIT_POINT);
    expect(listRendered()).toEqual(['Lancer A1']);

    await board.endDrag(RELEASE_POINT);
    expect(getImage('Lancer A1 at 11, 11')).toBeOnTheScreen();
    expect(listRendered()).toEqual(['Lancer A1']);
  });

  it('a piece drag re-renders the terrain only on release', async () => {
    const { board } = await renderDataMode(LIMIT_BOARD);
    const listRendered = trackRenders();

    await holdDrag(board, FIRST_PIECE_POINT);
    expect(listRendered()).toEqual([]);

    await board.endDrag(RELEASE_POINT);
    expect(listRendered()).toEqual(['terrain']);
  });

  it.each([
    ['pan', (board: Board) => holdDrag(board, EMPTY_POINT)],
    ['pinch', holdPinch],
  ])('a %s re-renders the terrain and the units only on release', async (_, holdGesture) => {
    const { board } = await renderPlayMode(LIMIT_BOARD);
    const listRendered = trackRenders();

    await holdGesture(board);
    expect(listRendered()).toEqual([]);

    await board.endDrag(RELEASE_POINT);
    expect(listRendered()).toEqual(expect.arrayContaining(['terrain', 'Lancer A1', 'Lancer B20']));
  });

  it('a piece drag writes to the store once, on release', async () => {
    const { board, stores } = await renderDataMode(LIMIT_BOARD);
    const listener = jest.fn();
    stores.editor.subscribe(listener);

    await holdDrag(board, FIRST_PIECE_POINT);
    expect(listener).not.toHaveBeenCalled();

    await board.endDrag(RELEASE_POINT);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
