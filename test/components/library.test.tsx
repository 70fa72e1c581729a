import { screen } from '@testing-library/react-native';

import type { BoardDocument } from '@/domain/board/types';
import { DOCUMENT_KEY_PREFIX, getDocumentKey } from '@/storage/documentStorage';
import { buildDocument } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import { createFakeStorage } from '@test/fakes/fakeStorage';
import { buildMatchLog, DUEL_BOARD, RECORDED_GAME } from '@test/support/boards';
import { getAlert, getButton } from '@test/support/queries';
import { readSavedDocuments, relaunchApp, renderApp, waitForAutosave } from '@test/support/renderApp';
import {
  chooseOption,
  chooseRowAction,
  fillField,
  pressButton,
  toggleSwitch,
} from '@test/support/userActions';

const REFINERY = buildDocument({ id: 'refinery', name: 'Refinery', missionName: 'Night Raid' });

describe('Library rows', () => {
  it('show the mission, the last edited date and the turn count', async () => {
    await renderApp({ documents: [REFINERY, RECORDED_GAME] });

    expect(getButton('Refinery')).toHaveTextContent(/Night Raid/);
    expect(getButton('Ambush')).toHaveTextContent(/Jan 6 · 2 turns/);
  });

  it('open a board in Play Mode', async () => {
    await renderApp({ documents: [DUEL_BOARD] });

    await pressButton('Duel');

    expect(screen.getByRole('radio', { name: 'Play' })).toBeChecked();
  });

  it('duplicate a match log as a match log', async () => {
    const { services } = await renderApp({ documents: [buildMatchLog('Final')] });

    await chooseRowAction('Final', 'Duplicate');

    expect(getButton('Final (copy)')).toHaveTextContent(/Win/);
    expect(await readSavedDocuments(services)).toHaveLength(2);
  });

  it('rename a board', async () => {
    const { services } = await renderApp({ documents: [DUEL_BOARD] });

    await chooseRowAction('Duel', 'Rename');
    await fillField('Name', 'Rematch');
    await pressButton('Save');

    expect(getButton('Rematch')).toBeOnTheScreen();
    expect(await readSavedDocuments(services)).toMatchObject([{ board: { name: 'Rematch' } }]);
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('ask before deleting, and %s leaves %i boards', async (answer, boardCount) => {
    const { services } = await renderApp({ documents: [DUEL_BOARD] });

    await chooseRowAction('Duel', 'Delete');
    await pressButton(answer);

    expect(await readSavedDocuments(services)).toHaveLength(boardCount);
  });

  it('appear without every document being read', async () => {
    const documents = Array.from({ length: 100 }, (_, index) =>
      buildDocument({ id: `board-${index}`, name: `Board ${index}` }),
    );
    const firstLaunch = await renderApp({ documents });

    const { services } = await relaunchApp(firstLaunch.services);

    const documentKeys = services.storage.readKeys.filter((key) => key.startsWith(DOCUMENT_KEY_PREFIX));
    expect(getButton('Board 0')).toBeOnTheScreen();
    expect(documentKeys.length).toBeLessThan(20);
  });
});

describe('Library search', () => {
  it.each([
    ['a name in another letter case', 'REFIN', 'Refinery'],
    ['a mission in full-width letters', 'ｎｉｇｈｔ', 'Refinery'],
    ['an opponent', 'swarm', 'Final'],
  ])('finds %s', async (_, query, expectedName) => {
    await renderApp({ documents: [REFINERY, buildMatchLog('Final')] });

    await pressButton('Search');
    await fillField('Search', query);

    expect(getButton(/^Actions for/)).toHaveAccessibleName(`Actions for ${expectedName}`);
  });

  it('says when nothing matches', async () => {
    await renderApp({ documents: [REFINERY] });

    await pressButton('Search');
    await fillField('Search', 'canyon');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });
});

describe('a Library that cannot be read', () => {
  async function renderUnreadableLibrary() {
    const { services } = await renderApp({ documents: [DUEL_BOARD] });
    screen.unmount();
    services.storage.rejectsReads = true;
    return renderApp({ services });
  }

  it('shows an error in place of the empty state', async () => {
    await renderUnreadableLibrary();

    expect(screen.getByText('Cannot load boards')).toBeOnTheScreen();
    expect(screen.queryByText('No boards yet')).toBeNull();
  });

  it('loads on retry', async () => {
    const { services } = await renderUnreadableLibrary();
    services.storage.rejectsReads = false;

    await pressButton('Try again');

    expect(getButton('Duel')).toBeOnTheScreen();
  });
});

describe('a corrupt document', () => {
  const CORRUPT_KEY = getDocumentKey('corrupt');
  const CORRUPT_VALUE = '{"version":1,"docu';
  const createServices = () => createFakeServices(createFakeStorage({ [CORRUPT_KEY]: CORRUPT_VALUE }));

  it('shows an error row beside the readable boards', async () => {
    await renderApp({ services: createServices(), documents: [DUEL_BOARD] });

    expect(getButton('Unknown board')).toHaveTextContent(/Could not be read/);
    expect(getButton('Duel')).toBeOnTheScreen();
  });

  it('is not overwritten by a retry or by another save', async () => {
    const { services } = await renderApp({ services: createServices(), documents: [DUEL_BOARD] });

    await pressButton('Unknown board');
    await chooseRowAction('Duel', 'Duplicate');
    await waitForAutosave();

    expect(services.storage.entries.get(CORRUPT_KEY)).toBe(CORRUPT_VALUE);
  });

  it('says that it cannot be opened', async () => {
    await renderApp({ services: createServices(), path: '/board/corrupt' });

    expect(screen.getByText('Cannot open this')).toBeOnTheScreen();
  });
});

describe('New Board', () => {
  async function startNewBoard(documents: BoardDocument[] = []) {
    const app = await renderApp({ documents });
    await pressButton('New Board');
    await fillField('Name', 'Skirmish');
    return app;
  }

  it('creates a blank 36×36 board and opens Data Mode', async () => {
    const { services } = await startNewBoard();

    await pressButton('Create board');

    expect(screen.getByRole('radio', { name: 'Data' })).toBeChecked();
    expect(await readSavedDocuments(services)).toMatchObject([
      { board: { name: 'Skirmish', missionName: null, widthIn: 36, heightIn: 36 }, terrain: [], units: [] },
    ]);
  });

  it.each([
    ['Name', ' ', 'Enter 1 to 60 characters.'],
    ['Mission (optional)', 'x'.repeat(61), 'Use at most 60 characters.'],
    ['Width', '73', 'Must be 12 to 72 in.'],
  ])('refuses an invalid %s inline and keeps the text', async (label, text, message) => {
    await startNewBoard();

    await fillField(label, text);
    await pressButton('Create board');

    expect(getAlert(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  it('fields two starter squads on a mission', async () => {
    await startNewBoard();

    await chooseOption('Dockyard');
    await pressButton('Create board');

    expect(screen.getByText(/^[1-9]\d* terrain · 8 units$/)).toBeOnTheScreen();
  });

  it('takes the terrain and not the units of an existing board', async () => {
    await startNewBoard([DUEL_BOARD]);

    await chooseOption('Your boards');
    await pressButton('Duel');
    await toggleSwitch('Starter squads');
    await pressButton('Create board');

    expect(screen.getByText('1 terrain · 0 units')).toBeOnTheScreen();
  });
});
