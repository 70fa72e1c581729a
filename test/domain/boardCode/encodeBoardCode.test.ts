import type { BoardDocument, UnitState } from '@/domain/board/types';
import { encodeBoardCode } from '@/domain/boardCode/encodeBoardCode';
import { buildDocument, buildSnapshot, buildTerrainPiece, buildUnit, buildUnitState } from '@test/builders';
import { MATCH_LOG } from '@test/fixtures/documents';

function parseWrittenJson(document: BoardDocument): BoardDocument {
  const [, payload] = encodeBoardCode(document).split('\n');
  return JSON.parse(Buffer.from(payload, 'base64').toString('utf8'));
}

/** Records each of `states` in a snapshot of its own, and returns how many units each written one lists. */
function countWrittenStates(states: UnitState[]): number[] {
  const snapshots = states.map((state, step) => buildSnapshot({ step, units: [state] }));
  const document = buildDocument({ units: [buildUnit()], snapshots, currentTurn: 2 });
  return parseWrittenJson(document).snapshots.map((snapshot) => snapshot.units.length);
}

describe('encodeBoardCode', () => {
  it('writes the header and one line of padded Base64', () => {
    expect(encodeBoardCode(MATCH_LOG)).toMatch(/^TACBOARD v1\n([A-Za-z0-9+/=]{4})+$/);
  });

  it('writes every field of a match log', () => {
    expect(parseWrittenJson(MATCH_LOG)).toEqual(MATCH_LOG);
  });

  it('writes long non-ASCII text as UTF-8', () => {
    const document = buildDocument({ currentNote: '機🤖'.repeat(1000) });

    expect(parseWrittenJson(document)).toEqual(document);
  });

  it('omits optional fields that are false or empty', () => {
    const document = buildDocument({
      currentNote: '',
      terrain: [buildTerrainPiece({ destroyed: false })],
      units: [buildUnit({ waypoints: [] })],
      snapshots: [buildSnapshot({ destroyedTerrainIds: [], units: [buildUnitState({ waypoints: [] })] })],
    });

    expect(parseWrittenJson(document)).toEqual(
      buildDocument({
        terrain: [buildTerrainPiece()],
        units: [buildUnit()],
        snapshots: [buildSnapshot({ units: [buildUnitState()] })],
      }),
    );
  });

  it('omits a unit from the snapshots in which it did not change', () => {
    const states = [6, 6, 8, 8, 6].map((x) => buildUnitState({ x }));

    expect(countWrittenStates(states)).toEqual([1, 0, 1, 0, 1]);
  });

  it('lists a unit that returned to its start through waypoints', () => {
    const states = [buildUnitState(), buildUnitState({ waypoints: [{ x: 9, y: 9 }] }), buildUnitState()];

    expect(countWrittenStates(states)).toEqual([1, 1, 0]);
  });
});
