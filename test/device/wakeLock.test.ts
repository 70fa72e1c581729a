import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { wakeLock } from '@/device/wakeLock';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

/** The native modules keep the screen on while this set is not empty. */
const activeTags = new Set<string | undefined>();

beforeEach(() => {
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
});

describe('acquireLock', () => {
  it('keeps the screen on when one of two locks is released', () => {
    const releaseFirstLock = wakeLock.acquireLock();
    wakeLock.acquireLock();

    releaseFirstLock();

    expect(activeTags.size).toBe(1);
  });

  it('lets the screen turn off when every lock is released', () => {
    const releaseFirstLock = wakeLock.acquireLock();
    const releaseSecondLock = wakeLock.acquireLock();

    releaseFirstLock();
    releaseSecondLock();

    expect(activeTags.size).toBe(0);
  });
});
