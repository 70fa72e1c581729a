import type { BoardDocument } from '@/domain/board/types';
import { MAX_CODE_BYTES } from '@/domain/boardCode/codeFormat';
import { createExportCode, findFittingTurnRange, type ExportScope } from '@/domain/boardCode/exportDocument';
import { buildDocument, buildUnit } from '@test/builders';
import { buildLongestGame, buildLongNotesDocument, MATCH_LOG } from '@test/fixtures/documents';

import { decodeDocument } from './decodeDocument';

function importScope(scope: ExportScope, document = MATCH_LOG): BoardDocument {
  return decodeDocument(createExportCode(document, scope));
}

describe('an export of the game', () => {
  it('keeps the history, the open step and the match metadata', () => {
    expect(importScope({ kind: 'game' })).toMatchObject({
      board: { kind: 'matchLog', currentNote: 'Secret plan' },
      units: [{ x: 14 }, { x: 30 }, { x: 34 }],
      snapshots: [{ turn: 1 }, { turn: 1 }, { turn: 2 }, { turn: 3 }],
      meta: MATCH_LOG.meta,
    });
  });

  it('shortens the ids', () => {
    const { units } = importScope({ kind: 'game' });

    expect(units.map((unit) => unit.id.length)).toEqual([1, 1, 1]);
  });
});

describe('an export of turns', () => {
  const TURN_2: ExportScope = { kind: 'turns', firstTurn: 2, lastTurn: 2 };

  it('includes the deployment in turn 1', () => {
    const { snapshots } = importScope({ kind: 'turns', firstTurn: 1, lastTurn: 1 });

    expect(snapshots.map((snapshot) => snapshot.step)).toEqual([0, 1]);
  });

  it('lists the units that did not move in its first snapshot', () => {
    expect(importScope(TURN_2).snapshots).toMatchObject([{ turn: 2, units: [{ x: 10 }, { x: 30 }] }]);
  });

  it('has the end of the range as its current state', () => {
    expect(importScope(TURN_2)).toMatchObject({
      board: { currentTurn: 3, currentStep: 1 },
      units: [{ x: 10 }, { x: 30 }],
      pilots: [{ currentDialIndex: 1 }],
    });
  });

  it('keeps terrain that is destroyed later intact', () => {
    expect(importScope(TURN_2).terrain[0].destroyed).toBeUndefined();
  });

  it('opens its next step without waypoints', () => {
    expect(importScope(TURN_2).units[0].waypoints).toBeUndefined();
  });

  it('is a board without match metadata', () => {
    expect(importScope(TURN_2)).toMatchObject({ board: { kind: 'board' }, meta: null });
  });

  it('holds the preceding snapshot when the range has none', () => {
    expect(importScope({ kind: 'turns', firstTurn: 4, lastTurn: 4 }).snapshots).toMatchObject([{ turn: 3 }]);
  });

  it('holds the current position when nothing is recorded', () => {
    const document = buildDocument({ units: [buildUnit({ x: 7 })] });

    expect(importScope(TURN_2, document)).toMatchObject({ units: [{ x: 7 }], snapshots: [] });
  });
});

describe('an export of one position', () => {
  it('holds only the chosen snapshot', () => {
    expect(importScope({ kind: 'position', snapshotIndex: 1 })).toMatchObject({
      units: [{ x: 8 }, { x: 30 }],
      snapshots: [{ turn: 1, step: 1, units: [{ x: 8 }, { x: 30 }] }],
    });
  });

  it('holds the unrecorded moves for the current position', () => {
    expect(importScope({ kind: 'position', snapshotIndex: null })).toMatchObject({
      board: { kind: 'board', currentTurn: 4 },
      units: [{ x: 14 }, { x: 30 }, { x: 34 }],
    });
  });

  it('holds only the last snapshot, with every unit and no note, for the current position', () => {
    const { snapshots } = importScope({ kind: 'position', snapshotIndex: null });

    expect(snapshots).toMatchObject([{ turn: 3, note: '', units: [{}, {}, {}] }]);
  });
});

describe('findFittingTurnRange', () => {
  it('returns every recorded turn of a game that fits', () => {
    expect(findFittingTurnRange(MATCH_LOG)).toEqual({ firstTurn: 1, lastTurn: 3 });
  });

  it.each([
    ['moves', buildLongestGame()],
    ['Japanese notes', buildLongNotesDocument('board', '機')],
  ])('nearly fills the limit for a game with too many %s', (_, document) => {
    const code = createExportCode(document, { kind: 'turns', ...findFittingTurnRange(document) });

    expect(code.length).toBeLessThanOrEqual(MAX_CODE_BYTES);
    expect(code.length).toBeGreaterThan(0.9 * MAX_CODE_BYTES);
  });
});
