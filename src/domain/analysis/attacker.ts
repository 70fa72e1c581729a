import { mapJobs, type AnalysisJob } from './job';
import { buildMoveArea, canEndMoveAt, getDirectMoveEnd, type MoveArea } from './moveArea';
import { sampleMoveEnds } from './moveSamples';
import { buildSightSource, canAttackTarget, getMaxRange, isInRange, type SightSource } from './sightSource';
import { clusterSources, type SourceCluster } from './sourceClusters';
import type { Base, BoardSize, Unit } from '../board/types';
import { getCircleBounds } from '../geometry/bounds';
import { measureDepthInOutline } from '../geometry/outline';
import { TOLERANCE_IN } from '../geometry/point';
import type { BlockerIndex } from '../rules/blockerIndex';
import { hasLineOfSight, type OccluderCache } from '../rules/lineOfSight';
import { isInRangeBand, measureEdgeDistance } from '../rules/range';

/** The number of sampled move ends tested between two pauses. */
const SAMPLES_PER_STEP = 40;

interface AttackerOptions {
  board: BoardSize;
  blockerIndex: BlockerIndex;
  /** The largest base radius of the targets that will be tested. */
  targetRadiusIn: number;
  canMove: boolean;
}

/** The positions that a unit can attack from after its move. */
interface Movement {
  area: MoveArea;
  /** The sampled ends of the move. */
  clusters: SourceCluster[];
  /** The last end that threatened a target. It is tested first, since the next target is usually nearby. */
  lastSource: SightSource | null;
  /** The move plus the longest range. */
  reachIn: number;
  blockerIndex: BlockerIndex;
  directMoveCache: OccluderCache;
}

/** A unit prepared for testing many targets. */
export interface Attacker {
  unit: Unit;
  currentSource: SightSource;
  /** Null when the unit attacks only from where it stands. */
  movement: Movement | null;
}

function* buildMovement(unit: Unit, options: AttackerOptions): AnalysisJob<Movement> {
  const { board, blockerIndex, targetRadiusIn } = options;
  const area = buildMoveArea(unit, board, blockerIndex);
  const moveEnds = yield* sampleMoveEnds(area);
  const sources = yield* mapJobs(moveEnds, (base) =>
    buildSightSource(base, blockerIndex, targetRadiusIn, unit.ranges),
  );
  return {
    area,
    clusters: yield* clusterSources(sources),
    lastSource: null,
    reachIn: unit.moveIn + getMaxRange(unit.ranges) + TOLERANCE_IN,
    blockerIndex,
    directMoveCache: [],
  };
}

export function* buildAttacker(unit: Unit, options: AttackerOptions): AnalysisJob<Attacker> {
  const { blockerIndex, targetRadiusIn, canMove } = options;
  // Bases of one object shape keep the property reads of the sight test monomorphic.
  const base = { x: unit.x, y: unit.y, baseRadiusIn: unit.baseRadiusIn };
  const currentSource = yield* buildSightSource(base, blockerIndex, targetRadiusIn, unit.ranges);
  const hasMovement = canMove && unit.moveIn > 0 && unit.ranges.length > 0;
  return { unit, currentSource, movement: hasMovement ? yield* buildMovement(unit, options) : null };
}

/** A base wholly inside a blocker is in sight only of a base that touches it, and no move ends there. */
function isEnclosed(target: Base, blockerIndex: BlockerIndex): boolean {
  const { minX, minY, maxX, maxY } = getCircleBounds(target, target.baseRadiusIn);
  return blockerIndex.some(
    ({ bounds, outline }) =>
      minX > bounds.minX &&
      maxX < bounds.maxX &&
      minY > bounds.minY &&
      maxY < bounds.maxY &&
      measureDepthInOutline(target, outline) > target.baseRadiusIn,
  );
}

/** Tests the move straight toward or away from `target`, which makes range limits exact in the open. */
function threatensAfterDirectMove({ area, blockerIndex, directMoveCache }: Movement, target: Base): boolean {
  return area.unit.ranges.some((band) => {
    const base = getDirectMoveEnd(area, target, band);
    return (
      isInRangeBand(measureEdgeDistance(base, target), band) &&
      hasLineOfSight(base, target, blockerIndex, directMoveCache) &&
      canEndMoveAt(area, base)
    );
  });
}

function* threatensFromSamples(movement: Movement, target: Base): AnalysisJob<boolean> {
  const { clusters } = movement;
  let testCount = 0;
  for (let clusterIndex = 0; clusterIndex < clusters.length; clusterIndex += 1) {
    if (!isInRange(clusters[clusterIndex], target)) continue;
    const { sources } = clusters[clusterIndex];
    for (let index = 0; index < sources.length; index += 1) {
      if (canAttackTarget(sources[index], target)) {
        movement.lastSource = sources[index];
        return true;
      }
      testCount += 1;
      if (testCount % SAMPLES_PER_STEP === 0) yield 0;
    }
  }
  return false;
}

/** Returns whether `target` is in a range band of `attacker` where it stands, with clear or partial sight. */
export function threatensNow({ currentSource }: Attacker, target: Base): boolean {
  return canAttackTarget(currentSource, target);
}

/** Returns whether some end of the move has `target` in a range band, with clear or partial sight. */
export function* threatensByMoving(movement: Movement, target: Base): AnalysisJob<boolean> {
  if (measureEdgeDistance(movement.area.unit, target) > movement.reachIn) return false;
  if (movement.lastSource && canAttackTarget(movement.lastSource, target)) return true;
  yield 0;
  if (isEnclosed(target, movement.blockerIndex)) return false;
  return (yield* threatensFromSamples(movement, target)) || threatensAfterDirectMove(movement, target);
}

/** Returns up to `maxCount` of the `attackers` that threaten `target`, where they stand or after a move. */
export function* filterAttackers(
  attackers: Attacker[],
  target: Base,
  maxCount = Infinity,
): AnalysisJob<Attacker[]> {
  const threats: Attacker[] = [];
  for (let index = 0; index < attackers.length && threats.length < maxCount; index += 1) {
    const attacker = attackers[index];
    if (
      threatensNow(attacker, target) ||
      (attacker.movement && (yield* threatensByMoving(attacker.movement, target)))
    ) {
      threats.push(attacker);
    }
  }
  return threats;
}
