import { AUTOSAVE_DELAY_MS, RETRY_DELAY_MS } from '@/storage/writeQueue';
import { buildDocument } from '@test/builders';

import { loadBoardNames, openPersistence, reopenPersistence } from './openPersistence';

const YARD = buildDocument({ id: 'yard', name: 'Yard' });
const RENAMED_YARD = buildDocument({ id: 'yard', name: 'Renamed' });
const DOCKS = buildDocument({ id: 'docks', name: 'Docks' });

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('autosave', () => {
  it('writes nothing until 500 ms after the last change', async () => {
    const { storage, persistence } = openPersistence();

    persistence.saveDocument(YARD);
    await jest.advanceTimersByTimeAsync(499);
    persistence.saveDocument(RENAMED_YARD);
    await jest.advanceTimersByTimeAsync(499);

    expect(storage.writtenKeys).toEqual([]);
  });

  it('writes a burst of changes once, the document before the index', async () => {
    const { storage, persistence } = openPersistence();

    persistence.saveDocument(YARD);
    persistence.saveDocument(RENAMED_YARD);
    await jest.advanceTimersByTimeAsync(500);

    expect(storage.writtenKeys).toEqual(['dirty:yard', 'board:yard', 'index']);
  });

  it('keeps an edit made 100 ms before a flush', async () => {
    const { storage, persistence } = openPersistence();
    persistence.saveDocument(YARD);
    await jest.advanceTimersByTimeAsync(100);

    await persistence.flushWrites();

    expect(await loadBoardNames(reopenPersistence(storage).persistence)).toEqual(['Yard']);
  });

  it('keeps an edit made while the previous one is being written', async () => {
    const { storage, persistence } = openPersistence();
    const { setItem } = storage;
    jest.spyOn(storage, 'setItem').mockImplementationOnce((key, value) => {
      persistence.saveDocument(RENAMED_YARD);
      return setItem(key, value);
    });

    persistence.saveDocument(YARD);
    await jest.advanceTimersByTimeAsync(2 * AUTOSAVE_DELAY_MS);

    expect(await loadBoardNames(reopenPersistence(storage).persistence)).toEqual(['Renamed']);
  });

  it('leaves no timer once everything is written', async () => {
    const { persistence } = openPersistence();
    persistence.saveDocument(YARD);

    await persistence.flushWrites();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a failed write', () => {
  async function openWithFailedSave() {
    const context = openPersistence();
    context.storage.rejectedKeys = ['board:yard'];
    context.persistence.saveDocument(YARD);
    await context.persistence.flushWrites();
    return context;
  }

  it('is reported once, however often it is retried', async () => {
    const { onWriteError } = await openWithFailedSave();

    await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);

    expect(onWriteError).toHaveBeenCalledTimes(1);
  });

  it('is reported again for the next edit', async () => {
    const { persistence, onWriteError } = await openWithFailedSave();

    persistence.saveDocument(RENAMED_YARD);
    await persistence.flushWrites();

    expect(onWriteError).toHaveBeenCalledTimes(2);
  });

  it('keeps the document loadable', async () => {
    const { persistence } = await openWithFailedSave();

    expect(await persistence.loadDocument('yard')).toEqual({ status: 'ready', document: YARD });
  });

  it('keeps the board in the library', async () => {
    const { persistence } = await openWithFailedSave();

    expect(await loadBoardNames(persistence)).toEqual(['Yard']);
  });

  it('is retried until storage recovers', async () => {
    const { storage } = await openWithFailedSave();
    await jest.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS);

    storage.rejectedKeys = [];
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(await loadBoardNames(reopenPersistence(storage).persistence)).toEqual(['Yard']);
  });

  it('does not block the writes queued after it', async () => {
    const { storage, persistence } = await openWithFailedSave();

    persistence.saveDocument(DOCKS);
    await persistence.flushWrites();

    expect(await loadBoardNames(reopenPersistence(storage).persistence)).toEqual(['Docks']);
  });
});
