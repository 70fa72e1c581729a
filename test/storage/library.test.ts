import { buildDocument } from '@test/builders';

import { loadBoardNames, openPersistence, openWithDocuments, reopenPersistence } from './openPersistence';

const YARD = buildDocument({ id: 'yard', name: 'Yard' });
const DOCKS = buildDocument({ id: 'docks', name: 'Docks' });

jest.useFakeTimers();

describe('loadLibrary', () => {
  it('is empty on a fresh install', async () => {
    const { persistence } = openPersistence();

    expect(await persistence.loadLibrary()).toEqual({ summaries: [], unreadableIds: [] });
  });

  it('reads no document when the index is up to date', async () => {
    const { storage, persistence } = await openWithDocuments(YARD, DOCKS);

    expect(await loadBoardNames(persistence)).toEqual(['Docks', 'Yard']);
    expect(storage.readKeys).toEqual(['index']);
  });

  it('writes nothing when the index is up to date', async () => {
    const { storage, persistence } = await openWithDocuments(YARD);

    await persistence.loadLibrary();
    await persistence.flushWrites();

    expect(storage.writtenKeys).toEqual([]);
  });

  it('rejects on a read error', async () => {
    const { storage, persistence } = await openWithDocuments(YARD);

    storage.rejectsReads = true;

    await expect(persistence.loadLibrary()).rejects.toThrow('Read');
  });

  it('rebuilds and stores a lost index', async () => {
    const { storage, persistence } = await openWithDocuments(YARD, DOCKS);
    const expectedIndex = storage.entries.get('index');
    storage.entries.delete('index');

    await persistence.loadLibrary();
    await persistence.flushWrites();

    expect(storage.entries.get('index')).toBe(expectedIndex);
  });

  it.each([
    ['is truncated', '{"version":1,"summ'],
    ['has an invalid row', '{"version":1,"summaries":[{"id":"yard"}]}'],
    ['lacks the stored boards', '{"version":1,"summaries":[]}'],
    ['has a newer version', '{"version":2}'],
  ])('lists every board when the index %s', async (_, row) => {
    const { storage, persistence } = await openWithDocuments(YARD, DOCKS);

    storage.entries.set('index', row);

    expect(await loadBoardNames(persistence)).toEqual(['Docks', 'Yard']);
  });

  it('drops a row whose document was removed', async () => {
    const { storage, persistence } = await openWithDocuments(YARD, DOCKS);

    storage.entries.delete('board:yard');

    expect(await loadBoardNames(persistence)).toEqual(['Docks']);
  });

  it('rereads only the edited board after a crash between its document and the index', async () => {
    const { storage, persistence } = await openWithDocuments(YARD, DOCKS);
    storage.rejectedKeys = ['index'];
    persistence.saveDocument(buildDocument({ id: 'yard', name: 'Renamed' }));
    await persistence.flushWrites();

    const reopened = reopenPersistence(storage);

    expect(await loadBoardNames(reopened.persistence)).toEqual(['Docks', 'Renamed']);
    expect(reopened.storage.readKeys).toEqual(['index', 'board:yard']);
  });

  it('keeps the other rows when a board is saved before the library is loaded', async () => {
    const { storage, persistence } = await openWithDocuments(YARD);
    persistence.saveDocument(DOCKS);
    await persistence.flushWrites();

    const reopened = reopenPersistence(storage);

    expect(await loadBoardNames(reopened.persistence)).toEqual(['Docks', 'Yard']);
    expect(reopened.storage.readKeys).toEqual(['index']);
  });

  it('lists a corrupt document beside the others when it rebuilds the index', async () => {
    const { storage, persistence } = await openWithDocuments(YARD, DOCKS);
    storage.entries.delete('index');
    storage.entries.set('board:yard', '{');

    const library = await persistence.loadLibrary();

    expect(library).toMatchObject({ summaries: [{ id: 'docks' }], unreadableIds: ['yard'] });
  });

  it('lists a board again once a read error during the rebuild has passed', async () => {
    const { storage, persistence } = await openWithDocuments(YARD, DOCKS);
    storage.entries.delete('index');
    storage.rejectedKeys = ['board:yard'];
    await persistence.loadLibrary();
    await persistence.flushWrites();

    storage.rejectedKeys = [];

    expect(await loadBoardNames(persistence)).toEqual(['Docks', 'Yard']);
  });
});
