import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';

import { openPersistence, reopenPersistence } from './openPersistence';

const METRIC_PREFERENCES: Preferences = { ...DEFAULT_PREFERENCES, displayUnit: 'cm' };

jest.useFakeTimers();

describe('the stored preferences', () => {
  it('are the defaults when they were never saved', async () => {
    expect(await openPersistence().persistence.loadPreferences()).toEqual(DEFAULT_PREFERENCES);
  });

  it('are the defaults when they are corrupt', async () => {
    const { persistence } = openPersistence({ preferences: '{' });

    expect(await persistence.loadPreferences()).toEqual(DEFAULT_PREFERENCES);
  });

  it('take the default for each missing field', async () => {
    const { persistence } = openPersistence({
      preferences: '{"version":1,"preferences":{"displayUnit":"cm"}}',
    });

    expect(await persistence.loadPreferences()).toEqual(METRIC_PREFERENCES);
  });

  it('include a save that is still queued', async () => {
    const { persistence } = openPersistence();

    persistence.savePreferences(METRIC_PREFERENCES);

    expect(await persistence.loadPreferences()).toEqual(METRIC_PREFERENCES);
  });

  it('replace a corrupt value on the next save', async () => {
    const { storage, persistence } = openPersistence({ preferences: '{' });

    persistence.savePreferences(METRIC_PREFERENCES);
    await persistence.flushWrites();

    expect(await reopenPersistence(storage).persistence.loadPreferences()).toEqual(METRIC_PREFERENCES);
  });

  it('are not overwritten when a newer version wrote them', async () => {
    const { storage, persistence } = openPersistence({ preferences: '{"version":2}' });

    persistence.savePreferences(METRIC_PREFERENCES);
    await persistence.flushWrites();

    expect(storage.entries.get('preferences')).toBe('{"version":2}');
  });

  it('fail to load on a read error', async () => {
    const { storage, persistence } = openPersistence();

    storage.rejectsReads = true;

    await expect(persistence.loadPreferences()).rejects.toThrow('Read');
  });
});
