import { screen } from '@testing-library/react-native';

import { buildDocument, buildMarker, buildPolygon, buildRect, buildTerrainPiece } from '@test/builders';
import { DUEL_BOARD, LIMIT_BOARD } from '@test/support/boards';
import { getAlert, getButton } from '@test/support/queries';
import { readSavedDocuments } from '@test/support/renderApp';
import { renderDataMode } from '@test/support/renderBoard';
import {
  blurField,
  chooseMenuItem,
  chooseOption,
  fillField,
  pressButton,
  toggleSwitch,
} from '@test/support/userActions';

const BOARD_CENTER = { x: 18, y: 18 };
const TRIANGLE = buildPolygon([6, 6], [30, 6], [18, 30]);

async function renderSelectedWall() {
  const app = await renderDataMode(DUEL_BOARD);
  await app.board.tapAt(BOARD_CENTER);
  return app;
}

describe('the shape inspector', () => {
  it('places a piece by typed measurements', async () => {
    const { services } = await renderDataMode(buildDocument());

    await pressButton('Rect');
    await fillField('Width', '10');
    await fillField('Depth', '1,5');
    await fillField('Left', '2.125');
    await fillField('Top', '3');

    const [{ terrain }] = await readSavedDocuments(services);
    expect(terrain).toMatchObject([buildRect(2.125, 3, 12.125, 4.5)]);
  });

  it('makes one undo entry of each field edit', async () => {
    await renderSelectedWall();
    await fillField('Top', '5');
    await blurField('Top');
    for (const text of ['1', '12', '12.', '12.5']) await fillField('Left', text);
    await blurField('Left');

    await pressButton('Undo');

    expect(screen.getByLabelText('Left')).toHaveDisplayValue('17');
    expect(screen.getByLabelText('Top')).toHaveDisplayValue('5');
  });

  it('keeps invalid text in the field and out of the document', async () => {
    const { services } = await renderSelectedWall();

    for (const text of ['9', '9x']) await fillField('Width', text);
    await blurField('Width');

    expect(getAlert(/^Width: Must be/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Width')).toHaveDisplayValue('9x');
    expect(await readSavedDocuments(services)).toMatchObject([{ terrain: DUEL_BOARD.terrain }]);
  });

  it('renames the piece', async () => {
    await renderSelectedWall();

    await pressButton('Edit Wall');
    await fillField('Label', 'Gate');
    await pressButton('Save');

    expect(getButton('Edit Gate')).toBeOnTheScreen();
  });

  it('turns off sight blocking', async () => {
    const { services } = await renderSelectedWall();

    await toggleSwitch('Blocks sight');

    expect(await readSavedDocuments(services)).toMatchObject([{ terrain: [{ blocksLos: false }] }]);
  });

  it.each([
    ['Duplicate', '2 terrain · 2 units'],
    ['Delete', '0 terrain · 2 units'],
  ])('has a %s button', async (name, expectedCounters) => {
    await renderSelectedWall();

    await pressButton(name);

    expect(screen.getByText(expectedCounters)).toBeOnTheScreen();
  });
});

it('resizes a rectangle by a corner handle', async () => {
  const { board, services } = await renderSelectedWall();

  await board.dragBetween({ x: 19, y: 24 }, { x: 24, y: 30 });

  expect(await readSavedDocuments(services)).toMatchObject([{ terrain: [buildRect(17, 12, 24, 30)] }]);
});

it.each([
  ['Circle', { terrain: [{ shape: 'circle', label: 'Circle 1' }] }],
  ['Objective', { markers: [{ type: 'objective', label: 'Objective 1' }] }],
])('adds a numbered shape with the %s tool', async (toolName, expectedDocument) => {
  const { services } = await renderDataMode(buildDocument());

  await pressButton(toolName);

  expect(await readSavedDocuments(services)).toMatchObject([expectedDocument]);
});

describe('a polygon', () => {
  async function renderSelectedPolygon(geometry = TRIANGLE) {
    const app = await renderDataMode(buildDocument({ terrain: [buildTerrainPiece(geometry)] }));
    await app.board.tapAt(BOARD_CENTER);
    return app;
  }

  it('is tapped out, and closed by a tap on its first vertex', async () => {
    const { board, services } = await renderDataMode(buildDocument());

    await pressButton('Polygon');
    for (const vertex of [...TRIANGLE.points, TRIANGLE.points[0]]) await board.tapAt(vertex);

    expect(await readSavedDocuments(services)).toMatchObject([{ terrain: [TRIANGLE] }]);
  });

  it('is refused when its edges cross', async () => {
    const { board } = await renderDataMode(buildDocument());

    await pressButton('Polygon');
    for (const vertex of buildPolygon([6, 6], [30, 30], [30, 6], [6, 30]).points) await board.tapAt(vertex);
    await pressButton('Done');

    expect(getAlert(/cannot cross/)).toBeOnTheScreen();
    expect(screen.getByText('0 terrain · 0 units')).toBeOnTheScreen();
  });

  it('has a vertex moved by a drag', async () => {
    const { board, services } = await renderSelectedPolygon();

    await board.dragBetween({ x: 18, y: 30 }, { x: 12, y: 24 });

    const [{ terrain }] = await readSavedDocuments(services);
    expect(terrain).toMatchObject([buildPolygon([6, 6], [30, 6], [12, 24])]);
  });

  it('gains a vertex when the midpoint of an edge is dragged', async () => {
    const { board, services } = await renderSelectedPolygon();

    await board.dragBetween({ x: 24, y: 18 }, { x: 30, y: 24 });

    const [{ terrain }] = await readSavedDocuments(services);
    expect(terrain).toMatchObject([buildPolygon([6, 6], [30, 6], [30, 24], [18, 30])]);
  });

  it('loses a tapped vertex with Remove corner', async () => {
    const { board, services } = await renderSelectedPolygon(buildPolygon([6, 6], [30, 6], [18, 30], [4, 24]));

    await board.tapAt({ x: 4, y: 24 });
    await pressButton('Remove corner');

    expect(await readSavedDocuments(services)).toMatchObject([{ terrain: [TRIANGLE] }]);
  });
});

it('selects each of two stacked shapes in turn', async () => {
  const floor = buildTerrainPiece({ id: 'floor', label: 'Floor', ...buildRect(8, 8, 28, 28) });
  const { board } = await renderDataMode(buildDocument({ terrain: [floor, buildTerrainPiece()] }));

  await board.tapAt(BOARD_CENTER);
  expect(getButton('Edit Wall')).toBeOnTheScreen();

  await board.tapAt(BOARD_CENTER);
  expect(getButton('Edit Floor')).toBeOnTheScreen();
});

it('leaves a zone in place when a pan starts on it', async () => {
  const markers = [buildMarker({ type: 'deployA', geometry: buildRect(0, 12, 36, 36) })];
  const { board, services } = await renderDataMode(buildDocument({ markers }));

  await board.dragBetween({ x: 18, y: 24 }, { x: 24, y: 28 });

  expect(getButton('Fit to screen')).toBeOnTheScreen();
  expect(await readSavedDocuments(services)).toMatchObject([{ markers }]);
});

it('copies a new zone A to zone B by symmetry', async () => {
  const { services } = await renderDataMode(buildDocument());
  await pressButton('Zone');
  await pressButton('Rectangle');

  await chooseMenuItem('Make symmetric');
  await pressButton('Rotate 180°');

  const [{ markers }] = await readSavedDocuments(services);
  expect(markers).toMatchObject([{ type: 'deployA' }, { type: 'deployB' }]);
});

it('drops a piece with its edges on the chosen grid', async () => {
  const { board } = await renderDataMode(DUEL_BOARD);

  await chooseOption('1 in');
  await board.dragBetween(BOARD_CENTER, { x: 21.3, y: 19.8 });

  expect(screen.getByLabelText('Left')).toHaveDisplayValue('20');
  expect(screen.getByLabelText('Top')).toHaveDisplayValue('14');
});

it('says why a 61st piece cannot be added', async () => {
  await renderDataMode(LIMIT_BOARD);

  await pressButton('Rect');

  expect(getAlert('A board holds at most 60 terrain pieces.')).toBeOnTheScreen();
});

describe('shrinking a board', () => {
  async function saveWidth(text: string) {
    const { services } = await renderDataMode(DUEL_BOARD);
    await chooseMenuItem('Board settings');
    await fillField('Width', text);
    await pressButton('Save');
    return services;
  }

  it('is allowed up to the edge of the outermost base', async () => {
    const services = await saveWidth('31');

    expect(await readSavedDocuments(services)).toMatchObject([
      { board: { widthIn: 31 }, units: DUEL_BOARD.units },
    ]);
  });

  it('is refused past that edge, with the minimum size', async () => {
    await saveWidth('30');

    expect(getAlert('Must be 31 to 72 in.')).toBeOnTheScreen();
  });
});
