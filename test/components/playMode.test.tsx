import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/designTokens';
import { isSamePoint } from '@/domain/geometry/point';
import { buildDocument, buildTerrainPiece, buildUnit } from '@test/builders';
import { DUEL_BOARD, LANCER_START, RECORDED_GAME } from '@test/support/boards';
import { getButton, getImage } from '@test/support/queries';
import { readSavedDocuments, relaunchApp, waitForAutosave } from '@test/support/renderApp';
import { renderPlayMode } from '@test/support/renderBoard';
import { fillField, pressButton } from '@test/support/userActions';

describe('moving a unit', () => {
  it('shows the distance before the drop', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);

    await board.startDrag(LANCER_START);
    await board.moveDrag({ x: 9, y: 22 });

    expect(screen.getByText('5.0 / 8 in')).toBeOnTheScreen();
  });

  it('measures several drags straight from the start of the step', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);

    await board.dragBetween(LANCER_START, { x: 9, y: 18 });
    await board.dragBetween({ x: 9, y: 18 }, { x: 9, y: 22 });

    expect(screen.getByText(/^Moved 5\.0 of 8 in/)).toBeOnTheScreen();
  });

  it('measures through a pinned waypoint', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);

    await board.dragBetween(LANCER_START, { x: 9, y: 18 });
    await pressButton('Waypoint');
    await board.dragBetween({ x: 9, y: 18 }, { x: 9, y: 22 });

    expect(screen.getByText(/^Moved 7\.0 of 8 in/)).toBeOnTheScreen();
  });

  it('is taken back by Reset', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);
    await board.dragBetween(LANCER_START, { x: 9, y: 18 });

    await pressButton('Reset');

    expect(getImage('Lancer A1 at 6, 18')).toBeOnTheScreen();
  });

  it.each([
    ['outside the board', { x: -1, y: 18 }, 'Lancer A1 at 1, 18'],
    ['on another base', { x: 29, y: 18 }, 'Lancer A1 at 29, 18 · Bases overlap'],
  ])('handles a drop %s', async (_, point, expectedToken) => {
    const { board } = await renderPlayMode(DUEL_BOARD);

    await board.dragBetween(LANCER_START, point);

    expect(getImage(expectedToken)).toBeOnTheScreen();
  });

  it('works from the move pad', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);
    const { x, y } = board.movePadPoint;

    await pressButton('Lancer A1');
    await board.dragBetween({ x, y }, { x: x + 2, y: y - 3 });

    expect(getImage('Lancer A1 at 8, 15')).toBeOnTheScreen();
  });

  it('lands its base on the chosen grid', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD, { preferences: { snapStepIn: 1 } });

    await board.dragBetween(LANCER_START, { x: 9.3, y: 21.8 });

    expect(getImage('Lancer A1 at 9, 22')).toBeOnTheScreen();
  });

  it('is cancelled by a second finger', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);
    await board.startDrag(LANCER_START);
    await board.moveDrag({ x: 9, y: 18 });

    await board.addSecondFinger({ x: 9, y: 18 }, { x: 20, y: 30 });
    await board.endDrag({ x: 9, y: 18 });

    expect(getImage('Lancer A1 at 6, 18')).toBeOnTheScreen();
  });
});

it('turns a unit by its facing handle', async () => {
  const { board, services } = await renderPlayMode(DUEL_BOARD);
  await pressButton('Lancer A1');

  await board.dragBetween({ x: 6, y: 14 }, { x: 6, y: 26 });

  const [{ units }] = await readSavedDocuments(services);
  expect(units[0]).toMatchObject({ ...LANCER_START, facingDeg: 180 });
});

describe('Check move', () => {
  it.each([
    { checkMove: true, distanceIn: 9, color: COLORS.danger },
    { checkMove: true, distanceIn: 8, color: COLORS.text },
    { checkMove: false, distanceIn: 9, color: COLORS.text },
  ])(
    'set to $checkMove draws a live path of $distanceIn in as $color',
    async ({ checkMove, distanceIn, color }) => {
      const { board } = await renderPlayMode(DUEL_BOARD, { preferences: { checkMove } });

      await board.startDrag(LANCER_START);
      await board.moveDrag({ x: 6, y: 18 + distanceIn });

      const dragLine = screen.root.find(({ props }) => props.start && isSamePoint(props.start, LANCER_START));
      expect(dragLine.props.color).toBe(color);
    },
  );

  it('allows a move that is too long', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);

    await pressButton('Check move');
    await board.dragBetween(LANCER_START, { x: 6, y: 27 });

    expect(getImage('Lancer A1 at 6, 27')).toBeOnTheScreen();
    expect(screen.getByText('9.0 / 8 in')).toHaveStyle({ color: COLORS.dangerText });
  });

  it('stays on after a relaunch', async () => {
    const { services } = await renderPlayMode(DUEL_BOARD);
    await pressButton('Check move');
    await waitForAutosave();

    await relaunchApp(services, '/board/board');

    expect(getButton('Check move')).toBeSelected();
  });
});

describe('recording', () => {
  it('destroys a unit', async () => {
    await renderPlayMode(DUEL_BOARD);

    await pressButton('Bulwark B1');
    await pressButton('Destroy');

    expect(getImage('Bulwark B1 at 30, 18 · Destroyed')).toBeOnTheScreen();
  });

  it('restores a destroyed unit', async () => {
    await renderPlayMode(RECORDED_GAME);

    await pressButton('Bulwark B1');
    await pressButton('Restore');

    expect(getImage('Bulwark B1 at 30, 18')).toBeOnTheScreen();
  });

  it('saves a destroyed piece in the step', async () => {
    const { board, services } = await renderPlayMode(DUEL_BOARD);

    await board.tapAt({ x: 18, y: 18 });
    await pressButton('Destroy');
    await pressButton('End step');

    const [{ snapshots }] = await readSavedDocuments(services);
    expect(snapshots.map((snapshot) => snapshot.destroyedTerrainIds)).toEqual([undefined, ['wall']]);
  });

  it('restores a destroyed piece', async () => {
    const { board } = await renderPlayMode({
      ...DUEL_BOARD,
      terrain: [buildTerrainPiece({ destroyed: true })],
    });

    await board.tapAt({ x: 18, y: 18 });
    await pressButton('Restore');

    expect(screen.getByText('Tall · Blocks sight')).toBeOnTheScreen();
  });

  it('launches a drone, which shows no distance', async () => {
    await renderPlayMode(DUEL_BOARD);

    await pressButton('Add unit');
    await pressButton('Add Wasp');

    expect(getButton('Wasp A2')).toBeSelected();
    expect(screen.getByText(/^Being placed/)).toBeOnTheScreen();
  });

  it('saves a note in the step', async () => {
    const { services } = await renderPlayMode(DUEL_BOARD);

    await pressButton('Note');
    await fillField('Note', 'Hold the flank');
    await pressButton('Save');
    await pressButton('End step');

    const [{ snapshots }] = await readSavedDocuments(services);
    expect(snapshots.at(-1)).toMatchObject({ turn: 1, step: 1, note: 'Hold the flank' });
  });

  it('undoes and redoes End turn', async () => {
    await renderPlayMode(DUEL_BOARD);
    await pressButton('End turn');

    await pressButton('Undo');
    expect(screen.getByText('Turn 1 · Step 1')).toBeOnTheScreen();

    await pressButton('Redo');
    expect(screen.getByText('Turn 2 · Step 1')).toBeOnTheScreen();
  });

  it('allows only End turn at step 20, and says why', async () => {
    await renderPlayMode(buildDocument({ units: [buildUnit()], currentStep: 19 }));

    await pressButton('End step');

    expect(getButton('End step')).toBeDisabled();
    expect(getButton('End step')).toHaveTextContent(/20 steps is the limit/);
    expect(getButton('End turn')).toBeEnabled();
  });

  it('is read-only once turn 99 is closed, and says why', async () => {
    const { board } = await renderPlayMode(buildDocument({ units: [buildUnit()], currentTurn: 99 }));

    await pressButton('End turn');
    await board.dragBetween(LANCER_START, { x: 9, y: 18 });

    expect(getImage('Lancer A1 at 6, 18')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: '99 turns is the limit', disabled: true })).toHaveLength(2);
  });
});

it('leads to Data Mode from a board without units', async () => {
  await renderPlayMode(buildDocument());

  await pressButton('Open Data Mode');

  expect(screen.getByRole('radio', { name: 'Data' })).toBeChecked();
});
