import type {
  Board,
  BoardDocument,
  EditContext,
  Marker,
  MatchMeta,
  Pilot,
  Snapshot,
  TerrainPiece,
  Unit,
  UnitState,
} from '@/domain/board/types';
import type { Geometry } from '@/domain/geometry/outline';

const TIMESTAMP = '2027-01-06T10:00:00.000Z';

/** Returns a function that yields `prefix-1`, `prefix-2` and so on. */
export function createIdSequence(prefix = 'id') {
  let idCount = 0;
  return () => `${prefix}-${(idCount += 1)}`;
}

export const EDIT_CONTEXT: EditContext = { createId: createIdSequence('generated'), timestamp: TIMESTAMP };

export function buildRect(minX: number, minY: number, maxX: number, maxY: number): Geometry {
  const points = [
    { x: minX, y: minY },
    { x: maxX, y: maxY },
  ];
  return { shape: 'rect', points, rotationDeg: 0 };
}

export function buildCircle(x: number, y: number, radiusIn: number): Geometry {
  const points = [
    { x, y },
    { x: x + radiusIn, y },
  ];
  return { shape: 'circle', points, rotationDeg: 0 };
}

export function buildPolygon(...vertices: [x: number, y: number][]): Geometry {
  return { shape: 'polygon', points: vertices.map(([x, y]) => ({ x, y })), rotationDeg: 0 };
}

export function buildTerrainPiece(overrides: Partial<TerrainPiece> = {}): TerrainPiece {
  return {
    id: 'wall',
    ...buildRect(17, 12, 19, 24),
    heightClass: 'tall',
    blocksLos: true,
    label: 'Wall',
    ...overrides,
  };
}

export function buildMarker(overrides: Partial<Marker> = {}): Marker {
  return { id: 'marker', type: 'objective', geometry: buildCircle(18, 18, 1), label: 'Relay', ...overrides };
}

export function buildUnit(overrides: Partial<Unit> = {}): Unit {
  return {
    id: 'lancer',
    templateId: null,
    name: 'Lancer',
    type: 'mech',
    baseRadiusIn: 1,
    moveIn: 8,
    ranges: [{ label: 'Rifle', minIn: 0, maxIn: 12 }],
    effectAreas: [],
    side: 'A',
    x: 6,
    y: 18,
    facingDeg: 0,
    pilotId: null,
    destroyed: false,
    ...overrides,
  };
}

export function buildEnemy(overrides: Partial<Unit> = {}): Unit {
  return buildUnit({ id: 'bulwark', name: 'Bulwark', side: 'B', x: 30, ...overrides });
}

export function buildPilot(overrides: Partial<Pilot> = {}): Pilot {
  return {
    id: 'kestrel',
    unitId: 'lancer',
    name: 'Kestrel',
    dialSteps: [
      { label: 'Swift', value: 2 },
      { label: 'Melee', value: 4 },
      { label: 'Fire', value: 7 },
    ],
    currentDialIndex: 0,
    notes: '',
    ...overrides,
  };
}

export function buildUnitState(overrides: Partial<UnitState> = {}): UnitState {
  return { unitId: 'lancer', x: 6, y: 18, facingDeg: 0, destroyed: false, dialIndex: null, ...overrides };
}

export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  const { turn = 1, step = 0 } = overrides;
  return {
    id: `snapshot-${turn}-${step}`,
    turn,
    step,
    takenAt: TIMESTAMP,
    note: '',
    units: [],
    ...overrides,
  };
}

export function buildMatchMeta(overrides: Partial<MatchMeta> = {}): MatchMeta {
  return { opponentLabel: 'Drone swarm', playedOn: '2027-01-06', result: 'win', notes: '', ...overrides };
}

type DocumentOverrides = Partial<Omit<BoardDocument, 'board'>> & Partial<Board>;

/** Returns an empty 36×36 document. `overrides` takes both document lists and `board` fields. */
export function buildDocument(overrides: DocumentOverrides = {}): BoardDocument {
  const {
    terrain = [],
    markers = [],
    units = [],
    pilots = [],
    snapshots = [],
    meta = null,
    ...board
  } = overrides;
  return {
    board: {
      id: 'board',
      name: 'Test board',
      missionName: null,
      widthIn: 36,
      heightIn: 36,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      currentTurn: 1,
      currentStep: 1,
      kind: meta ? 'matchLog' : 'board',
      ...board,
    },
    terrain,
    markers,
    units,
    pilots,
    snapshots,
    meta,
  };
}
