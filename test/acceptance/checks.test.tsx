import { screen, within } from '@testing-library/react-native';

import { COLORS } from '@/constants/designTokens';
import {
  buildCircle,
  buildDocument,
  buildEnemy,
  buildPolygon,
  buildTerrainPiece,
  buildUnit,
} from '@test/builders';
import { layOutBoard } from '@test/support/boardGestures';
import { BULWARK_START, DUEL_BOARD, LANCER_START } from '@test/support/boards';
import {
  getAlert,
  getButton,
  getImage,
  getStrokeColor,
  queryButton,
  queryImage,
} from '@test/support/queries';
import { readSavedDocuments, renderApp } from '@test/support/renderApp';
import { renderDataMode, renderPlayMode } from '@test/support/renderBoard';
import {
  chooseMenuItem,
  chooseOption,
  chooseRowAction,
  fillField,
  openTab,
  pressButton,
} from '@test/support/userActions';

/** Creates a 36×36 board with a unit at either edge, and leaves the tall rectangle between them selected. */
async function createBlockedBoard() {
  await renderApp();
  await pressButton('New Board');
  await fillField('Name', 'Skirmish');
  await pressButton('Create board');
  const board = await layOutBoard();
  await pressButton('Unit');
  await pressButton('Add Lancer');
  await chooseOption('Side B');
  await pressButton('Add Bulwark');
  await pressButton('Done');
  await pressButton('Rect');
  await chooseOption('Tall');
  return board;
}

async function runSightTool() {
  await chooseOption('Play');
  await pressButton('Sight');
  await pressButton('Lancer A1');
  await pressButton('Bulwark B1');
}

it('check 1: a fresh install shows the empty Library with New Board and Import', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'No boards yet' })).toBeOnTheScreen();
  expect(getButton('New Board')).toBeEnabled();
  expect(getButton('Import')).toBeEnabled();
});

it('check 2: a tall blocking rectangle makes the line red and is named', async () => {
  await createBlockedBoard();

  await runSightTool();

  expect(getStrokeColor('5 blocked lines')).toBe(COLORS.danger);
  expect(screen.getByText('Blocked: Rectangle 1')).toHaveStyle({ color: COLORS.dangerText });
});

it('check 3: the same rectangle set to low makes the line green', async () => {
  const board = await createBlockedBoard();
  await runSightTool();

  await chooseOption('Data');
  await board.tapAt({ x: 18, y: 18 });
  await chooseOption('Low');
  await runSightTool();

  expect(getStrokeColor('5 clear lines')).toBe(COLORS.success);
  expect(screen.getByText('Clear line of sight')).toBeOnTheScreen();
});

it('check 4: a 0–12 in band highlights a target at 11 in and not at 13 in', async () => {
  const { board } = await renderPlayMode(buildDocument({ units: [buildUnit(), buildEnemy()] }));
  // Both bases have a radius of 1, and Lancer stands at x = 6.
  const pointAt11In = { x: 19, y: 18 };
  const pointAt13In = { x: 21, y: 18 };
  await board.tapAt(LANCER_START);

  await board.dragBetween(BULWARK_START, pointAt11In);
  expect(getImage('Bulwark is in range')).toBeOnTheScreen();

  await board.dragBetween(pointAt11In, pointAt13In);
  expect(getImage('Bulwark B1 at 21, 18')).toBeOnTheScreen();
  expect(queryImage('Bulwark is in range')).toBeNull();
});

it('check 5: Add pilot is absent for a drone and present for a mech', async () => {
  const drone = buildUnit({ id: 'wasp', name: 'Wasp', type: 'drone', x: 24 });
  const { board } = await renderDataMode(buildDocument({ units: [buildUnit(), drone] }));

  await board.tapAt(drone);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wasp');
  expect(queryButton('Add pilot')).toBeNull();

  await pressButton('Close');
  await board.tapAt(LANCER_START);
  expect(getButton('Add pilot')).toBeOnTheScreen();
});

it('check 6: Plan appears once the mech has a pilot, and opens a dial with its 3 steps', async () => {
  const { board } = await renderPlayMode(DUEL_BOARD);

  await board.tapAt(LANCER_START);
  expect(getButton('Lancer A1')).toBeSelected();
  expect(queryButton('Plan')).toBeNull();

  await chooseOption('Data');
  await board.tapAt(LANCER_START);
  await pressButton('Add pilot');
  await fillField('Pilot name', 'Kestrel');
  await pressButton('Add timing');
  await pressButton('Add timing');
  await pressButton('Save');
  await pressButton('Close');
  await chooseOption('Play');
  await board.tapAt(LANCER_START);
  await pressButton('Plan');
  expect(screen.getByRole('adjustable', { name: 'Timing dial' })).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

it('check 7: stepping back in Playback shows each saved position in order', async () => {
  const { board } = await renderPlayMode(DUEL_BOARD);
  await board.dragBetween(LANCER_START, { x: 10, y: 18 });
  await pressButton('End step');
  await board.dragBetween({ x: 10, y: 18 }, { x: 10, y: 12 });
  await pressButton('End turn');

  await pressButton('Playback');
  await layOutBoard();
  expect(getImage('Lancer A1 at 10, 12')).toBeOnTheScreen();

  await pressButton('Step back');
  expect(getImage('Lancer A1 at 10, 18')).toBeOnTheScreen();

  await pressButton('Step back');
  expect(getImage('Lancer A1 at 6, 18')).toBeOnTheScreen();
});

it('check 8: Branch from here at step 1 adds a Library board with the positions of step 1', async () => {
  const { board } = await renderPlayMode(DUEL_BOARD);
  await board.dragBetween(LANCER_START, { x: 10, y: 18 });
  await pressButton('End step');
  await board.dragBetween(BULWARK_START, { x: 30, y: 12 });
  await pressButton('End step');
  await pressButton('Playback');
  await pressButton('Step back');

  await pressButton('Branch from here');
  await pressButton('Back');
  await pressButton('Duel (T1 S1)');
  await layOutBoard();

  expect(getImage('Lancer A1 at 10, 18')).toBeOnTheScreen();
  expect(getImage('Bulwark B1 at 30, 18')).toBeOnTheScreen();
});

it('check 9: a copied board is previewed and imported unchanged after its deletion', async () => {
  const terrain = [
    buildTerrainPiece(),
    buildTerrainPiece({ id: 'silo', label: 'Silo', heightClass: 'medium', ...buildCircle(8, 8, 2) }),
    buildTerrainPiece({ id: 'rubble', blocksLos: false, ...buildPolygon([24, 4], [30, 4], [27, 9]) }),
  ];
  const units = [...DUEL_BOARD.units, buildUnit({ id: 'wing', y: 24 }), buildEnemy({ id: 'guard', y: 24 })];
  const { services } = await renderApp({ documents: [buildDocument({ name: 'Depot', terrain, units })] });
  await chooseRowAction('Depot', 'Export');
  await pressButton('Copy text');
  await pressButton('Back');
  await chooseRowAction('Depot', 'Delete');
  await pressButton('Delete');

  await pressButton('Import');
  await pressButton('Paste');
  expect(screen.getByLabelText('Terrain: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Units: 4')).toBeOnTheScreen();

  await pressButton('Import');
  expect(await readSavedDocuments(services)).toMatchObject([
    {
      board: { name: 'Depot', widthIn: 36, heightIn: 36 },
      terrain: terrain.map((piece) => ({ ...piece, id: expect.any(String) })),
      units: units.map((unit) => ({ ...unit, id: expect.any(String) })),
    },
  ]);
});

it('check 10: pasting "hello" shows "Not a board code" and creates nothing', async () => {
  const { services } = await renderApp({ path: '/import' });
  services.clipboard.text = 'hello';

  await pressButton('Paste');

  expect(getAlert('Not a board code')).toBeOnTheScreen();
  expect(getButton('Import')).toBeDisabled();
  expect(await readSavedDocuments(services)).toEqual([]);
});

it('check 11: without photo permission, Save shows the message and opens the share sheet', async () => {
  const { services } = await renderPlayMode(DUEL_BOARD);
  services.photoLibrary.isPermitted = false;
  await chooseMenuItem('Export');

  await pressButton('Export image');
  await pressButton('Save');

  expect(getAlert(/no permission to add photos/)).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'Duel.png', mimeType: 'image/png' }]);
  expect(services.photoLibrary.savedFiles).toEqual([]);
});

it('check 12: a log saved as a win is listed with its date and result, and opens in Playback', async () => {
  const { board } = await renderPlayMode(DUEL_BOARD);
  await board.dragBetween(LANCER_START, { x: 10, y: 18 });

  await chooseMenuItem('Save as match log');
  await chooseOption('Win');
  await fillField('Date', '2027-01-03');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Matches');
  expect(within(getButton('Duel')).getByText('Win')).toBeOnTheScreen();
  expect(getButton('Duel')).toHaveTextContent(/Jan 3, 2027/);

  await pressButton('Duel');
  await pressButton('Open Playback');
  await layOutBoard();
  expect(getImage('Lancer A1 at 10, 18')).toBeOnTheScreen();

  await pressButton('Step back');
  expect(getImage('Lancer A1 at 6, 18')).toBeOnTheScreen();
});
