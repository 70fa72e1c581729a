import type { Inspection, RulerEnd } from './inspection';
import type { ThreatMap } from '../analysis/threatMap';
import type { EdgeGuide } from '../board/edgeGuides';
import { findById, getEnemies } from '../board/lookup';
import type { BoardPosition, Unit } from '../board/types';
import { measureDistance } from '../geometry/point';
import type { BlockerIndex } from '../rules/blockerIndex';
import { checkLineOfSight, type SightResult, type SightStatus } from '../rules/lineOfSight';
import type { UnitMove } from '../timeline/moves';

export interface SightLine extends SightResult {
  target: Unit;
}

export interface SightOverlay {
  source: Unit;
  line: SightLine | null;
  /** The status of every enemy of `source`. Empty unless the sight tool is active. */
  enemyStatuses: { unit: Unit; status: SightStatus }[];
}

export interface RulerOverlay {
  start: RulerEnd;
  /** Null, with a `distanceIn` of 0, until the second end is chosen. */
  end: RulerEnd | null;
  distanceIn: number;
}

export interface ThreatOverlay {
  map: ThreatMap;
  /** The enemies that threaten the selected unit where it stands. */
  enemies: Unit[];
}

/** Everything that the board draws. The editor, Playback and image export all render one. */
export interface BoardScene {
  position: BoardPosition;
  moves: UnitMove[];
  selectedUnit: Unit | null;
  ringUnits: Unit[];
  sight: SightOverlay | null;
  ruler: RulerOverlay | null;
  guides: EdgeGuide[];
  threat: ThreatOverlay | null;
  comparedUnits: Unit[];
}

export function createPlainScene(position: BoardPosition): BoardScene {
  return {
    position,
    moves: [],
    selectedUnit: null,
    ringUnits: [],
    sight: null,
    ruler: null,
    guides: [],
    threat: null,
    comparedUnits: [],
  };
}

function getSightOverlay(
  units: Unit[],
  inspection: Inspection,
  blockerIndex: BlockerIndex,
): SightOverlay | null {
  const source = findById(units, inspection.sightSourceId);
  if (!source) return null;
  const target = findById(units, inspection.sightTargetId);
  const enemies = inspection.tool === 'sight' ? getEnemies(source, units) : [];
  return {
    source,
    line: target ? { ...checkLineOfSight(source, target, blockerIndex), target } : null,
    enemyStatuses: enemies.map((unit) => ({
      unit,
      status: checkLineOfSight(source, unit, blockerIndex).status,
    })),
  };
}

function getRulerOverlay(units: Unit[], rulerEnds: RulerEnd[]): RulerOverlay | null {
  const [start, end = null] = rulerEnds.map(({ point, unitId }) => ({
    unitId,
    point: findById(units, unitId) ?? point,
  }));
  return start ? { start, end, distanceIn: end ? measureDistance(start.point, end.point) : 0 } : null;
}

/** Resolves the ids in `inspection` against `position`. Ids of absent units are ignored. */
export function createInspectedScene(
  position: BoardPosition,
  inspection: Inspection,
  blockerIndex: BlockerIndex,
): BoardScene {
  const { units } = position;
  return {
    ...createPlainScene(position),
    selectedUnit: findById(units, inspection.selectedId) ?? null,
    ringUnits: units.filter((unit) => !unit.destroyed && inspection.ringUnitIds.includes(unit.id)),
    sight: getSightOverlay(units, inspection, blockerIndex),
    ruler: getRulerOverlay(units, inspection.rulerEnds),
  };
}
