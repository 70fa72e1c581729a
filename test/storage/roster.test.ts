import type { UnitTemplate } from '@/domain/board/types';

import { openPersistence, reopenPersistence } from './openPersistence';

const SCOUT: UnitTemplate = {
  id: 'scout',
  name: 'Scout',
  type: 'drone',
  baseRadiusIn: 0.5,
  moveIn: 10,
  ranges: [],
  effectAreas: [],
};

jest.useFakeTimers();

describe('the stored roster', () => {
  it('is null when it was never saved', async () => {
    expect(await openPersistence().persistence.loadRoster()).toBeNull();
  });

  it.each([
    ['a template', [SCOUT]],
    ['no template', []],
  ])('survives a relaunch with %s', async (_, templates) => {
    const { storage, persistence } = openPersistence();

    persistence.saveRoster(templates);
    await persistence.flushWrites();

    expect(await reopenPersistence(storage).persistence.loadRoster()).toEqual(templates);
  });

  it('includes a save that is still queued', async () => {
    const { persistence } = openPersistence();

    persistence.saveRoster([SCOUT]);

    expect(await persistence.loadRoster()).toEqual([SCOUT]);
  });

  it('fails to load when it is corrupt', async () => {
    await expect(openPersistence({ roster: '{' }).persistence.loadRoster()).rejects.toThrow('corrupt');
  });

  it('is not overwritten when it is corrupt', async () => {
    const { storage, persistence } = openPersistence({ roster: '{' });

    persistence.saveRoster([SCOUT]);
    await persistence.flushWrites();

    expect(storage.entries.get('roster')).toBe('{');
  });
});
