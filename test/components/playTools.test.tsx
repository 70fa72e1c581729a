import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { DIAL_CENTER } from '@/components/Play/DialFace';
import { COLORS } from '@/constants/designTokens';
import { offsetByBearing } from '@/domain/geometry/point';
import {
  buildDocument,
  buildEnemy,
  buildPilot,
  buildRect,
  buildTerrainPiece,
  buildUnit,
} from '@test/builders';
import { emitGestureEvent } from '@test/support/boardGestures';
import { BULWARK_START, DUEL_BOARD, LANCER_START, PILOTED_BOARD } from '@test/support/boards';
import { getButton, getImage, getLastAnnouncement, getStrokeColor, queryImage } from '@test/support/queries';
import { readSavedDocuments } from '@test/support/renderApp';
import { renderPlayMode } from '@test/support/renderBoard';
import {
  chooseMenuItem,
  performAccessibilityAction,
  pressButton,
  pressSystemBack,
} from '@test/support/userActions';

describe('range rings', () => {
  it('are toggled by tapping the unit', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);

    await board.tapAt(LANCER_START);
    expect(screen.getByText('Rifle 12')).toBeOnTheScreen();

    await board.tapAt(LANCER_START);
    expect(screen.queryByText('Rifle 12')).toBeNull();
  });

  it('show for several units at once', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);

    await board.tapAt(LANCER_START);
    await board.tapAt(BULWARK_START);

    expect(screen.getAllByText('Rifle 12')).toHaveLength(2);
  });

  it('come with a highlight on units inside an effect area', async () => {
    const jammer = buildUnit({ effectAreas: [{ label: '', shape: 'circle', sizeIn: 4, angleDeg: null }] });
    await renderPlayMode(buildDocument({ units: [jammer, buildEnemy({ x: 11 })] }));

    await pressButton('Lancer A1');

    expect(getImage('Bulwark is in an effect area')).toBeOnTheScreen();
  });
});

describe('the sight tool', () => {
  async function runSightTool() {
    await pressButton('Sight');
    await pressButton('Lancer A1');
    await pressButton('Bulwark B1');
  }

  it('prompts for the source, then for the target', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);

    await pressButton('Sight');
    expect(screen.getByText('Tap the source unit')).toBeOnTheScreen();

    await board.tapAt(LANCER_START);
    expect(screen.getByText('Now tap the target')).toBeOnTheScreen();
  });

  it('draws the clear segments of a partial line in amber and the others in red', async () => {
    await renderPlayMode({ ...DUEL_BOARD, terrain: [buildTerrainPiece(buildRect(17, 12, 19, 17.75))] });

    await runSightTool();

    expect(getStrokeColor('3 clear lines')).toBe(COLORS.warning);
    expect(getStrokeColor('2 blocked lines')).toBe(COLORS.danger);
  });

  it('updates the verdict, the range and the matching bands when the target moves', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);
    await runSightTool();

    await board.dragBetween(BULWARK_START, { x: 14, y: 18 });

    expect(screen.getByText('Clear line of sight')).toBeOnTheScreen();
    expect(screen.getByLabelText('Range 6.0 in')).toBeOnTheScreen();
    expect(screen.getByText('In Rifle range')).toBeOnTheScreen();
  });

  it('leaves no line at the old position during a drag', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);
    await runSightTool();

    await board.startDrag(LANCER_START);
    await board.moveDrag({ x: 30, y: 6 });

    expect(queryImage('5 blocked lines')).toBeNull();
    expect(screen.queryByText('Blocked: Wall')).toBeNull();
  });

  it('lets a screen reader user select a unit, move it and hear the verdict', async () => {
    await renderPlayMode(DUEL_BOARD);

    await pressButton('Lancer A1');
    await performAccessibilityAction('button', 'Move Lancer', 'activate');
    await pressButton('Move right 1 in');
    expect(getLastAnnouncement()).toMatch(/^Lancer A1 at 7, 18/);

    await pressButton('Done');
    await runSightTool();
    expect(getLastAnnouncement()).toMatch(/^Lancer to Bulwark\. Blocked by Wall\. Range 21\.0 in\./);
  });
});

describe('the ruler', () => {
  it('measures between the centres of two tapped bases', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);

    await pressButton('Ruler');
    await board.tapAt({ x: 6.5, y: 18 });
    await board.tapAt({ x: 29.5, y: 18 });

    expect(screen.getByLabelText('Distance 24.0 in')).toBeOnTheScreen();
  });

  it('measures a drag between two points', async () => {
    const { board } = await renderPlayMode(DUEL_BOARD);

    await pressButton('Ruler');
    await board.dragBetween({ x: 3, y: 3 }, { x: 9, y: 11 });

    expect(screen.getByLabelText('Distance 10.0 in')).toBeOnTheScreen();
  });
});

describe('the timing dial', () => {
  async function openDial() {
    const { services } = await renderPlayMode(PILOTED_BOARD);
    await pressButton('Lancer A1');
    await pressButton('Plan');
    return services;
  }

  /** Touches the rim at each of `bearingsDeg` in turn, and releases at the last. */
  async function touchDial(testId: string, bearingsDeg: number[]) {
    const points = bearingsDeg.map((bearingDeg) => offsetByBearing(DIAL_CENTER, bearingDeg, 100));
    await emitGestureEvent(testId, { oldState: State.UNDETERMINED, state: State.BEGAN, ...points[0] });
    await emitGestureEvent(testId, { oldState: State.BEGAN, state: State.ACTIVE, ...points[0] });
    for (const point of points) await emitGestureEvent(testId, { state: State.ACTIVE, ...point });
    await emitGestureEvent(testId, { oldState: State.ACTIVE, state: State.END, ...points.at(-1) });
  }

  it.each([
    ['increment', 'Melee 4'],
    ['decrement', 'Fire 7'],
  ])('answers the accessibility action %s with %s', async (actionName, expectedStep) => {
    await openDial();

    await performAccessibilityAction('adjustable', 'Timing dial', actionName);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expectedStep });
  });

  it('chooses a tapped step', async () => {
    await openDial();

    await touchDial('dial-tap', [240]);

    expect(screen.getByRole('radio', { name: 'Fire 7' })).toBeChecked();
  });

  it('is turned by a finger, and the value shows on the token', async () => {
    await openDial();

    await touchDial('dial-pan', [120, 70, 20]);
    await pressButton('Done');

    expect(getImage('Lancer A1 at 6, 18 · Timing 4')).toBeOnTheScreen();
  });

  it("records the index in the step and leaves the pilot's values", async () => {
    const services = await openDial();

    await performAccessibilityAction('radio', 'Fire 7', 'activate');
    await pressButton('Done');
    await pressButton('End step');

    const [{ snapshots, pilots }] = await readSavedDocuments(services);
    expect(snapshots[1].units).toMatchObject([{ unitId: 'lancer', dialIndex: 2 }]);
    expect(pilots[0].dialSteps).toEqual(buildPilot().dialSteps);
  });

  it('orders the piloted mechs by value, lowest first', async () => {
    const units = [buildUnit({ pilotId: 'kestrel' }), buildEnemy({ pilotId: 'rook' })];
    const pilots = [buildPilot({ currentDialIndex: 2 }), buildPilot({ id: 'rook', unitId: 'bulwark' })];
    await renderPlayMode(buildDocument({ units, pilots }));

    await chooseMenuItem('Timing order');

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /Timing \d/ });
    expect(firstRow).toHaveAccessibleName('Bulwark B1 · Timing 2');
    expect(secondRow).toHaveAccessibleName('Lancer A1 · Timing 7');
  });
});

it("closes the sheet, then the tool, before Android's back action navigates", async () => {
  const { services } = await renderPlayMode(DUEL_BOARD);
  await pressButton('Ruler');
  await pressButton('Menu');

  await pressSystemBack(services);
  expect(getButton('Ruler')).toBeSelected();

  await pressSystemBack(services);
  expect(getButton('Move')).toBeSelected();

  expect(await pressSystemBack(services)).toBe(false);
});

it('keeps the screen awake only while the board is open', async () => {
  const { services } = await renderPlayMode(DUEL_BOARD);
  expect(services.wakeLock.activeLockCount).toBe(1);

  await pressButton('Back');

  expect(services.wakeLock.activeLockCount).toBe(0);
});

it('releases the wake lock while another screen covers the board', async () => {
  const { services } = await renderPlayMode(DUEL_BOARD);

  await chooseMenuItem('Export');

  expect(services.wakeLock.activeLockCount).toBe(0);
});
