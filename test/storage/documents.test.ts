import { RETRY_DELAY_MS } from '@/storage/writeQueue';
import { buildDocument } from '@test/builders';
import { buildLongestGame, buildLongNotesDocument, MATCH_LOG } from '@test/fixtures/documents';

import { listKeys, loadBoardNames, openPersistence, openWithDocuments } from './openPersistence';

const YARD = buildDocument({ id: 'yard', name: 'Yard' });

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('loadDocument', () => {
  it('returns a saved document after a relaunch', async () => {
    const { persistence } = await openWithDocuments(MATCH_LOG);

    expect(await persistence.loadDocument('board')).toEqual({ status: 'ready', document: MATCH_LOG });
  });

  it('returns a game in which all 40 units move in all 1,980 steps', async () => {
    const document = buildLongestGame();
    const { persistence } = await openWithDocuments(document);

    expect(await persistence.loadDocument('board')).toEqual({ status: 'ready', document });
  });

  it('returns a document that is still queued', async () => {
    const { persistence } = openPersistence();

    persistence.saveDocument(YARD);

    expect(await persistence.loadDocument('yard')).toEqual({ status: 'ready', document: YARD });
  });

  it('returns a document saved while the stored one is being read', async () => {
    const { persistence } = await openWithDocuments(buildLongNotesDocument('yard', '旧'));

    const result = persistence.loadDocument('yard');
    persistence.saveDocument(YARD);
    await persistence.flushWrites();

    expect(await result).toEqual({ status: 'ready', document: YARD });
  });

  it('does not cache a document once it is written', async () => {
    const { storage, persistence } = openPersistence();
    persistence.saveDocument(YARD);
    await persistence.flushWrites();

    storage.entries.clear();

    expect(await persistence.loadDocument('yard')).toEqual({ status: 'missing' });
  });

  it('reports a read error as unreadable', async () => {
    const { storage, persistence } = await openWithDocuments(YARD);

    storage.rejectsReads = true;

    expect(await persistence.loadDocument('yard')).toEqual({ status: 'unreadable' });
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"document":{"boa'],
  [
    'a value out of range',
    JSON.stringify({ version: 1, document: buildDocument({ id: 'yard', widthIn: 5 }) }),
  ],
  ['a newer version', JSON.stringify({ version: 2, document: YARD })],
  ['a pointer to missing parts', 'parts:1:2'],
])('a stored document with %s', (_, row) => {
  it('is unreadable', async () => {
    const { persistence } = openPersistence({ 'board:yard': row });

    expect(await persistence.loadDocument('yard')).toEqual({ status: 'unreadable' });
  });

  it('is never overwritten', async () => {
    const { storage, persistence, onWriteError } = openPersistence({ 'board:yard': row });

    persistence.saveDocument(YARD);
    await persistence.flushWrites();

    expect(storage.entries.get('board:yard')).toBe(row);
    expect(onWriteError).toHaveBeenCalledTimes(1);
  });

  it('can be deleted', async () => {
    const { storage, persistence } = openPersistence({ 'board:yard': row });

    persistence.deleteDocument('yard');
    await persistence.flushWrites();

    expect(listKeys(storage)).toEqual(['index']);
  });
});

describe('deleteDocument', () => {
  it('removes the document and its parts without the autosave delay', async () => {
    const { storage, persistence } = await openWithDocuments(buildLongNotesDocument('yard', '旧'));

    persistence.deleteDocument('yard');
    await jest.advanceTimersByTimeAsync(0);

    expect(listKeys(storage)).toEqual(['index']);
  });

  it('cancels a queued save', async () => {
    const { storage, persistence } = openPersistence();
    persistence.saveDocument(YARD);

    persistence.deleteDocument('yard');
    await jest.runAllTimersAsync();

    expect(storage.writtenKeys).toEqual(['index']);
  });

  it('ignores a later save of the same id', async () => {
    const { storage, persistence } = await openWithDocuments(YARD);
    persistence.deleteDocument('yard');
    await persistence.flushWrites();

    persistence.saveDocument(YARD);
    await persistence.flushWrites();

    expect(listKeys(storage)).toEqual(['index']);
  });

  it('removes a document whose write has already started', async () => {
    const { storage, persistence } = openPersistence();
    const { setItem } = storage;
    jest.spyOn(storage, 'setItem').mockImplementationOnce((key, value) => {
      persistence.deleteDocument('yard');
      return setItem(key, value);
    });

    persistence.saveDocument(YARD);
    await jest.runAllTimersAsync();

    expect(listKeys(storage)).toEqual(['index']);
  });

  it('works when storage is full', async () => {
    const { storage, persistence } = await openWithDocuments(YARD);
    storage.capacityBytes = 0;

    persistence.deleteDocument('yard');
    await persistence.flushWrites();

    expect(listKeys(storage)).toEqual(['index']);
  });

  it('hides the board while its removal fails', async () => {
    const { storage, persistence } = await openWithDocuments(YARD);
    storage.rejectsWrites = true;

    persistence.deleteDocument('yard');

    expect(await loadBoardNames(persistence)).toEqual([]);
    expect(await persistence.loadDocument('yard')).toEqual({ status: 'missing' });
  });

  it('retries a failed removal', async () => {
    const { storage, persistence } = await openWithDocuments(YARD);
    storage.rejectsWrites = true;
    persistence.deleteDocument('yard');
    await jest.advanceTimersByTimeAsync(0);

    storage.rejectsWrites = false;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(listKeys(storage)).toEqual(['index']);
  });
});
