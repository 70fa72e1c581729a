import { fireEvent, screen } from '@testing-library/react-native';

import { buildDocument, buildEnemy, buildMarker, buildRect, buildUnit } from '@test/builders';
import { BULWARK_START, DUEL_BOARD, RECORDED_GAME } from '@test/support/boards';
import { getButton, getImage, queryImage } from '@test/support/queries';
import { advanceTime } from '@test/support/renderApp';
import { renderPlayback, renderPlayMode } from '@test/support/renderBoard';
import { chooseMenuItem, chooseOption, pressButton } from '@test/support/userActions';

/** Lancer is 18 in from Bulwark: outside its 12 in rifle now, and inside it after a move of 8 in. */
const OPEN_BOARD = buildDocument({ units: [buildUnit({ x: 10 }), buildEnemy()] });
const LANCER_POINT = { x: 10, y: 18 };

describe('the threat map', () => {
  async function renderThreatMap(document = OPEN_BOARD) {
    const { board } = await renderPlayMode(document);
    await pressButton('Lancer A1');
    await pressButton('Threat');
    return board;
  }

  it('asks for a unit when none is selected', async () => {
    await renderPlayMode(OPEN_BOARD);

    await pressButton('Threat');

    expect(screen.getByText('Select a unit')).toBeOnTheScreen();
  });

  it('says when there are no enemies', async () => {
    await renderThreatMap(buildDocument({ units: [buildUnit()] }));

    expect(screen.getByText('No enemies on the board')).toBeOnTheScreen();
  });

  it('names an enemy that is a threat only after its move', async () => {
    await renderThreatMap();
    expect(screen.getByText('Safe here')).toBeOnTheScreen();

    await chooseOption('After move');

    expect(screen.getByText('Bulwark B1 can hit Lancer')).toBeOnTheScreen();
  });

  it('stays up while the selected unit is dragged', async () => {
    const board = await renderThreatMap();

    await board.startDrag(LANCER_POINT);
    await board.moveDrag({ x: 18, y: 18 });

    expect(getImage('Threat map')).toBeOnTheScreen();
  });

  it('counts the threats at the position of the drop', async () => {
    const board = await renderThreatMap();

    await board.dragBetween(LANCER_POINT, { x: 18, y: 18 });

    expect(screen.getByText('1 threat here')).toBeOnTheScreen();
  });

  it('shows no stale result while a changed position is analysed', async () => {
    const board = await renderThreatMap();
    await board.dragBetween(BULWARK_START, { x: 22, y: 18 });
    await pressButton('Lancer A1');

    // Unlike `pressButton`, this runs no slice of the analysis.
    fireEvent.press(getButton('Undo'));

    expect(screen.getByText('Analysing…')).toBeOnTheScreen();
    expect(screen.queryByText(/can hit Lancer/)).toBeNull();
    expect(queryImage('Threat map')).toBeNull();
  });

  it('shows progress when the analysis takes more than a moment', async () => {
    await renderThreatMap(DUEL_BOARD);
    let clockMs = 0;
    const slowClockSpy = jest.spyOn(performance, 'now').mockImplementation(() => (clockMs += 300));

    fireEvent.press(screen.getByRole('radio', { name: 'After move' }));
    await advanceTime(0);
    slowClockSpy.mockRestore();

    expect(screen.getByRole('progressbar', { name: 'Analysing…' })).toBeOnTheScreen();
  });

  it('follows the shown snapshot in Playback', async () => {
    await renderPlayback(RECORDED_GAME);
    await pressButton('Lancer A1');
    await pressButton('Threat');
    expect(queryImage('Threat map')).toBeNull();

    await pressButton('Step back');

    expect(getImage('Threat map')).toBeOnTheScreen();
  });
});

it('marks every enemy as soon as the sight tool has a source', async () => {
  const longbow = buildEnemy({ id: 'longbow', name: 'Longbow', x: 6, y: 4 });
  await renderPlayMode({ ...DUEL_BOARD, units: [...DUEL_BOARD.units, longbow] });

  await pressButton('Sight');
  await pressButton('Lancer A1');

  expect(getImage('Sight to Bulwark is blocked')).toBeOnTheScreen();
  expect(getImage('Sight to Longbow is clear')).toBeOnTheScreen();
});

describe('the deployment report', () => {
  it('lists the counts of a unit and whether it is outside its zone', async () => {
    const zone = buildMarker({ id: 'zone', type: 'deployA', geometry: buildRect(0, 0, 6, 36) });
    await renderPlayMode({ ...OPEN_BOARD, markers: [buildMarker(), zone] });

    await chooseMenuItem('Deployment report');

    expect(getButton(/^Lancer A1/)).toHaveAccessibleName(
      'Lancer A1 · Targets 0 · Threats now 0 · Threats after a move 1 · Objectives in reach 1 · Outside its zone',
    );
  });

  it('shows the unit of a tapped row on the board', async () => {
    await renderPlayMode(OPEN_BOARD);
    await chooseMenuItem('Deployment report');

    await pressButton(/^Bulwark B1/);

    expect(getButton('Bulwark B1')).toBeSelected();
  });
});

describe('Compare', () => {
  const RUSH_BOARD = buildDocument({ id: 'rush', name: 'Rush', units: [buildUnit({ x: 20 }), buildEnemy()] });

  async function renderComparison() {
    await renderPlayMode(OPEN_BOARD, { documents: [RUSH_BOARD] });
    await chooseMenuItem('Compare');
    await pressButton('Rush');
  }

  it('offers no board of another size', async () => {
    await renderPlayMode(OPEN_BOARD, { documents: [buildDocument({ id: 'wide', widthIn: 48 })] });

    await chooseMenuItem('Compare');

    expect(screen.getByText('Nothing to compare')).toBeOnTheScreen();
  });

  it("outlines the other board's units until it is stopped", async () => {
    await renderComparison();
    expect(getImage('Lancer on the compared board')).toBeOnTheScreen();

    await pressButton('Stop comparing');

    expect(queryImage('Lancer on the compared board')).toBeNull();
  });

  it('puts the two reports side by side', async () => {
    await renderComparison();

    await pressButton('vs Rush');

    expect(getButton(/^Lancer A1/)).toHaveAccessibleName(/Targets 0 \/ 1 · Threats now 0 \/ 1/);
  });
});
