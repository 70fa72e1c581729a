import type { Constraint, RuleName } from '@/domain/board/constraints';
import type { UnitState } from '@/domain/board/types';
import { validateDocument } from '@/domain/board/validateDocument';
import {
  buildDocument,
  buildMatchMeta,
  buildPilot,
  buildSnapshot,
  buildTerrainPiece,
  buildUnit,
  buildUnitState,
} from '@test/builders';
import { MATCH_LOG } from '@test/fixtures/documents';

type Overrides = Parameters<typeof buildDocument>[0];

const PILOTED_MECH = buildUnit({ pilotId: 'kestrel' });

/** Returns the violation in `value` with its path joined by dots, or null when `value` is valid. */
function findViolation(value: unknown): { path: string; constraint: Constraint } | null {
  const result = validateDocument(value);
  return result.ok ? null : { ...result.violation, path: result.violation.path.join('.') };
}

function buildHistory(...states: UnitState[]): Overrides {
  return {
    units: [buildUnit()],
    snapshots: [buildSnapshot(), buildSnapshot({ step: 1, units: states })],
    currentStep: 2,
  };
}

describe('validateDocument', () => {
  it('returns a valid document unchanged', () => {
    expect(validateDocument(MATCH_LOG)).toEqual({ ok: true, document: MATCH_LOG });
  });

  it('drops unknown fields', () => {
    const snapshots = MATCH_LOG.snapshots.map((snapshot) => ({ ...snapshot, boardId: 'board' }));

    expect(validateDocument({ ...MATCH_LOG, snapshots, author: 'tool' })).toEqual({
      ok: true,
      document: MATCH_LOG,
    });
  });

  it.each<[string, Overrides]>([
    ['a name of 60 emoji', { name: '🤖'.repeat(60) }],
    ['the smallest and the largest board side', { widthIn: 12, heightIn: 72 }],
    ['a unit centred on the board edge', { units: [buildUnit({ x: 36, y: 0 })] }],
    ['a timestamp with an offset', { createdAt: '2027-01-06T19:00:00+09:00' }],
    [
      'counters equal to the last snapshot of turn 99',
      { currentTurn: 99, snapshots: [buildSnapshot({ turn: 99, step: 1 })] },
    ],
  ])('accepts %s', (_, overrides) => {
    expect(findViolation(buildDocument(overrides))).toBeNull();
  });

  it.each<[string, Constraint, Overrides]>([
    ['board.name', { kind: 'characterCount', min: 1, max: 60 }, { name: '  ' }],
    ['board.missionName', { kind: 'characterCount', min: 0, max: 60 }, { missionName: 'a'.repeat(61) }],
    ['board.widthIn', { kind: 'length', min: 12, max: 72 }, { widthIn: 11.999 }],
    ['board.heightIn', { kind: 'type', expectedType: 'number' }, { heightIn: Infinity }],
    ['board.currentStep', { kind: 'integer', min: 1, max: 20 }, { currentStep: 1.5 }],
    ['board.createdAt', { kind: 'type', expectedType: 'datetime' }, { createdAt: 'yesterday' }],
    [
      'meta.playedOn',
      { kind: 'type', expectedType: 'date' },
      { meta: buildMatchMeta({ playedOn: '2027-02-30' }) },
    ],
    ['units', { kind: 'itemCount', min: 0, max: 40 }, { units: Array(41).fill(buildUnit()) }],
    ['units.0.x', { kind: 'length', min: 0, max: 36 }, { units: [buildUnit({ x: 36.001 })] }],
    [
      'terrain.0.points',
      { kind: 'itemCount', min: 3, max: 64 },
      { terrain: [buildTerrainPiece({ shape: 'polygon' })] },
    ],
    [
      'snapshots.1.units.0.waypoints.0.y',
      { kind: 'length', min: 0, max: 36 },
      buildHistory(buildUnitState({ waypoints: [{ x: 1, y: -1 }] })),
    ],
  ])('rejects an invalid %s with its constraint', (path, constraint, overrides) => {
    expect(findViolation(buildDocument(overrides))).toEqual({ path, constraint });
  });

  it.each<[RuleName, string, Overrides]>([
    ['angle', 'snapshots.1.units.0.facingDeg', buildHistory(buildUnitState({ facingDeg: 360 }))],
    [
      'rangeOrder',
      'units.0.ranges.0.maxIn',
      { units: [buildUnit({ ranges: [{ label: '', minIn: 6, maxIn: 5 }] })] },
    ],
    [
      'coneAngle',
      'units.0.effectAreas.0.angleDeg',
      { units: [buildUnit({ effectAreas: [{ label: '', shape: 'cone', sizeIn: 6, angleDeg: null }] })] },
    ],
    ['uniqueId', 'units.0.id', { terrain: [buildTerrainPiece()], units: [buildUnit({ id: 'wall' })] }],
    ['uniqueId', 'snapshots.1.units.1.unitId', buildHistory(buildUnitState(), buildUnitState())],
    ['reference', 'units.0.pilotId', { units: [PILOTED_MECH] }],
    ['reference', 'pilots.0.unitId', { units: [buildUnit()], pilots: [buildPilot()] }],
    ['reference', 'snapshots.1.units.0.unitId', buildHistory(buildUnitState({ unitId: 'unknown' }))],
    ['reference', 'snapshots.1.units.0.dialIndex', buildHistory(buildUnitState({ dialIndex: 0 }))],
    [
      'reference',
      'snapshots.0.destroyedTerrainIds.0',
      { snapshots: [buildSnapshot({ destroyedTerrainIds: ['unknown'] })] },
    ],
    [
      'pilotOnMech',
      'units.0.pilotId',
      { units: [{ ...PILOTED_MECH, type: 'drone' }], pilots: [buildPilot()] },
    ],
    ['snapshotOrder', 'snapshots.1.step', { snapshots: [buildSnapshot({ step: 1 }), buildSnapshot()] }],
    [
      'snapshotOrder',
      'snapshots.0.step',
      { currentTurn: 3, snapshots: [buildSnapshot({ turn: 2, step: 0 })] },
    ],
    ['counterOrder', 'board.currentStep', { snapshots: [buildSnapshot({ step: 1 })] }],
    ['metaPresence', 'meta', { kind: 'matchLog' }],
  ])('reports the rule %s at %s', (rule, path, overrides) => {
    expect(findViolation(buildDocument(overrides))).toEqual({ path, constraint: { kind: 'rule', rule } });
  });

  it('limits currentDialIndex to the dial of its pilot', () => {
    const document = buildDocument({ units: [PILOTED_MECH], pilots: [buildPilot({ currentDialIndex: 3 })] });

    expect(findViolation(document)?.constraint).toEqual({ kind: 'integer', min: 0, max: 2 });
  });

  it('lists the allowed values of an enumeration', () => {
    const value = { ...buildDocument(), units: [{ ...buildUnit(), side: 'C' }] };

    expect(findViolation(value)?.constraint).toEqual({ kind: 'oneOf', values: ['A', 'B'] });
  });

  it.each([[null], [[]], ['text']])('rejects the non-object %j', (value) => {
    expect(findViolation(value)).toEqual({ path: '', constraint: { kind: 'type', expectedType: 'object' } });
  });

  it('reads no snapshot after the first invalid one', () => {
    const readUnits = jest.fn();
    const laterSnapshot = Object.defineProperty({}, 'units', { get: readUnits });

    validateDocument({ ...buildDocument(), snapshots: [{}, laterSnapshot] });

    expect(readUnits).not.toHaveBeenCalled();
  });
});
