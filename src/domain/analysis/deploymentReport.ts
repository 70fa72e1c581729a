import { buildAttacker, threatensByMoving, threatensNow } from './attacker';
import { mapJobs, scaleProgress, type AnalysisJob } from './job';
import { isWithinZones } from './zones';
import { getEnemies } from '../board/lookup';
import type { BoardPosition, Marker, Side, Unit } from '../board/types';
import { getOutline, measureDistanceToOutline, type Outline } from '../geometry/outline';
import { TOLERANCE_IN } from '../geometry/point';
import { buildBlockerIndex, type BlockerIndex } from '../rules/blockerIndex';

export interface UnitReport {
  unit: Unit;
  /** The enemies that it has in a range band, with clear or partial sight. */
  targetIds: string[];
  threatNowIds: string[];
  /** Includes `threatNowIds`, since an enemy may stay where it is. */
  threatAfterMoveIds: string[];
  /** The objectives that its base can touch after one straight move. */
  objectiveIds: string[];
  isOutsideZone: boolean;
}

/** `targetCount` and `objectiveCount` count distinct enemies and objectives. The others count own units. */
export interface SideReport {
  unitCount: number;
  targetCount: number;
  threatenedNowCount: number;
  threatenedAfterMoveCount: number;
  objectiveCount: number;
  outsideZoneCount: number;
}

export interface DeploymentReport {
  units: UnitReport[];
  sides: Record<Side, SideReport>;
}

interface UnitTargets {
  unit: Unit;
  nowIds: string[];
  afterMoveIds: string[];
}

type OutlinedMarker = Marker & { outline: Outline };

const ZONE_TYPES: Record<Side, Marker['type']> = { A: 'deployA', B: 'deployB' };
const PROGRESS_AFTER_TARGETS = 0.95;

function* findTargets(
  unit: Unit,
  { board, units }: BoardPosition,
  blockerIndex: BlockerIndex,
): AnalysisJob<UnitTargets> {
  const targets: UnitTargets = { unit, nowIds: [], afterMoveIds: [] };
  const enemies = getEnemies(unit, units);
  if (enemies.length === 0) return targets;

  const targetRadiusIn = Math.max(...enemies.map((enemy) => enemy.baseRadiusIn));
  const attacker = yield* buildAttacker(unit, { board, blockerIndex, targetRadiusIn, canMove: true });
  for (const enemy of enemies) {
    const isTargetNow = threatensNow(attacker, enemy);
    if (isTargetNow) targets.nowIds.push(enemy.id);
    if (isTargetNow || (attacker.movement && (yield* threatensByMoving(attacker.movement, enemy)))) {
      targets.afterMoveIds.push(enemy.id);
    }
  }
  return targets;
}

function findObjectiveIds(unit: Unit, markers: OutlinedMarker[]): string[] {
  const reachIn = unit.moveIn + unit.baseRadiusIn + TOLERANCE_IN;
  return markers
    .filter(({ type, outline }) => type === 'objective' && measureDistanceToOutline(unit, outline) <= reachIn)
    .map((marker) => marker.id);
}

function* isOutsideZone(unit: Unit, markers: OutlinedMarker[]): AnalysisJob<boolean> {
  const zones = markers.filter(({ type }) => type === ZONE_TYPES[unit.side]).map(({ outline }) => outline);
  return zones.length > 0 && !(yield* isWithinZones(unit, zones));
}

function summarizeSide(side: Side, unitReports: UnitReport[]): SideReport {
  const reports = unitReports.filter(({ unit }) => unit.side === side);
  return {
    unitCount: reports.length,
    targetCount: new Set(reports.flatMap((report) => report.targetIds)).size,
    threatenedNowCount: reports.filter((report) => report.threatNowIds.length > 0).length,
    threatenedAfterMoveCount: reports.filter((report) => report.threatAfterMoveIds.length > 0).length,
    objectiveCount: new Set(reports.flatMap((report) => report.objectiveIds)).size,
    outsideZoneCount: reports.filter((report) => report.isOutsideZone).length,
  };
}

/** Reports on every unit that is not destroyed. Zones are checked only when `isDeployment` is true. */
export function* computeDeploymentReport(
  position: BoardPosition,
  isDeployment: boolean,
): AnalysisJob<DeploymentReport> {
  const blockerIndex = buildBlockerIndex(position.terrain);
  const activeUnits = position.units.filter((unit) => !unit.destroyed);
  const targeting = mapJobs(activeUnits, (unit) => findTargets(unit, position, blockerIndex));
  const allTargets = yield* scaleProgress(targeting, 0, PROGRESS_AFTER_TARGETS);

  function getThreatIds(target: Unit, listName: 'nowIds' | 'afterMoveIds'): string[] {
    return allTargets.filter((targets) => targets[listName].includes(target.id)).map(({ unit }) => unit.id);
  }

  const markers = position.markers.map((marker) => ({ ...marker, outline: getOutline(marker.geometry) }));
  const reporting = mapJobs(allTargets, function* ({ unit, nowIds }): AnalysisJob<UnitReport> {
    return {
      unit,
      targetIds: nowIds,
      threatNowIds: getThreatIds(unit, 'nowIds'),
      threatAfterMoveIds: getThreatIds(unit, 'afterMoveIds'),
      objectiveIds: findObjectiveIds(unit, markers),
      isOutsideZone: isDeployment && (yield* isOutsideZone(unit, markers)),
    };
  });
  const units = yield* scaleProgress(reporting, PROGRESS_AFTER_TARGETS, 1);
  return { units, sides: { A: summarizeSide('A', units), B: summarizeSide('B', units) } };
}
