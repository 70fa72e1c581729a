import { readFixtureText } from '@test/fixtures/readFixture';

import { loadBoardNames, openPersistence } from './openPersistence';

// Users' phones hold this data. When a test here fails, add a migration and leave the fixtures unchanged.
const ENTRIES: Record<string, string> = JSON.parse(readFixtureText('v1/storage.json'));

describe('storage written by version 1', () => {
  it('lists its boards', async () => {
    expect(await loadBoardNames(openPersistence(ENTRIES).persistence)).toEqual(['Yard', '工場の攻防 🤖']);
  });

  it('opens a board in one row', async () => {
    expect(await openPersistence(ENTRIES).persistence.loadDocument('b')).toMatchObject({
      document: { board: { name: 'Yard' }, units: [{ name: 'Lancer', side: 'B', x: 30, y: 6 }] },
    });
  });

  it('opens a match log that is split into parts', async () => {
    expect(await openPersistence(ENTRIES).persistence.loadDocument('m')).toMatchObject({
      document: JSON.parse(readFixtureText('v1/match-log.json')),
    });
  });

  it('opens its roster', async () => {
    expect(await openPersistence(ENTRIES).persistence.loadRoster()).toMatchObject([
      { id: 'lancer', name: 'Lancer', moveIn: 8, ranges: [{ label: 'Rifle', minIn: 2, maxIn: 12 }] },
    ]);
  });

  it('opens its preferences', async () => {
    expect(await openPersistence(ENTRIES).persistence.loadPreferences()).toMatchObject({
      language: 'ja',
      displayUnit: 'cm',
      showGrid: false,
      checkMove: true,
      snapStepIn: 0.5,
    });
  });
});
