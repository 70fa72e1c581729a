import { createImageCode, embedBoardCode } from '@/domain/boardCode/imageCode';
import { MATCH_LOG } from '@test/fixtures/documents';
import { readFixtureBytes, readFixtureText } from '@test/fixtures/readFixture';

import { decodeDocument } from './decodeDocument';

describe('createImageCode', () => {
  it('holds the current position for a null snapshotIndex', () => {
    expect(decodeDocument(createImageCode(MATCH_LOG, null))).toMatchObject({
      terrain: [{ label: 'Wall', destroyed: true }],
      markers: [{ label: 'Relay' }],
      units: [{ x: 14 }, { x: 30 }, { x: 34 }],
    });
  });

  it('holds the units as the pictured snapshot recorded them', () => {
    expect(decodeDocument(createImageCode(MATCH_LOG, 2)).units).toMatchObject([{ x: 10 }, { x: 30 }]);
  });

  it.each([null, 2])('is a new board at turn 1 for snapshotIndex %s', (snapshotIndex) => {
    expect(decodeDocument(createImageCode(MATCH_LOG, snapshotIndex))).toMatchObject({
      board: { kind: 'board', currentTurn: 1, currentStep: 1 },
      snapshots: [],
    });
  });

  it.each([null, 2])('holds no note, pilot, opponent or path for snapshotIndex %s', (snapshotIndex) => {
    const [, payload] = createImageCode(MATCH_LOG, snapshotIndex).split('\n');

    expect(atob(payload)).not.toMatch(/Secret|waypoints/);
  });
});

describe('embedBoardCode', () => {
  it('inserts a tEXt chunk after IHDR and keeps the other chunks', () => {
    const png = embedBoardCode(readFixtureBytes('one-pixel.png'), readFixtureText('v1/position.txt'));

    expect(png).toEqual(readFixtureBytes('v1/position.png'));
  });
});
