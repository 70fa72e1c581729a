import { mapJobs, type AnalysisJob } from './job';
import { buildMoveArea, canEndMoveAt, getDirectMoveEnd, type MoveArea } from './moveArea';
import { sampleMoveEnds } from './moveSamples';
import { buildSightSource, canSeeTarget, type SightSource } from './sightSource';
import type { Base, BoardSize, RangeBand, Unit } from '../board/types';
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
  /** The sampled ends of the move. The last one that threatened a target comes first. */
  sources: SightSource[];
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

function getMaxRange(unit: Unit): number {
  return Math.max(0, ...unit.ranges.map((band) => band.maxIn));
}

function* buildMovement(unit: Unit, options: AttackerOptions): AnalysisJob<Movement> {
  const { board, blockerIndex, targetRadiusIn } = options;
  const maxRangeIn = getMaxRange(unit);
  const area = buildMoveArea(unit, board, blockerIndex);
  const moveEnds = yield* sampleMoveEnds(area);
  const sources = yield* mapJobs(moveEnds, (base) =>
    buildSightSource(base, blockerIndex, targetRadiusIn, maxRangeIn),
  );
  return {
    area,
    sources,
    reachIn: unit.moveIn + maxRangeIn + TOLERANCE_IN,
    blockerIndex,
    directMoveCache: [],
  };
}

export function* buildAttacker(unit: Unit, options: AttackerOptions): AnalysisJob<Attacker> {
  const { blockerIndex, targetRadiusIn, canMove } = options;
  // Bases of one object shape keep the property reads of the sight test monomorphic.
  const base = { x: unit.x, y: unit.y, baseRadiusIn: unit.baseRadiusIn };
  const currentSource = yield* buildSightSource(base, blockerIndex, targetRadiusIn, getMaxRange(unit));
  const hasMovement = canMove && unit.moveIn > 0 && unit.ranges.length > 0;
  return { unit, currentSource, movement: hasMovement ? yield* buildMovement(unit, options) : null };
}

function isInRangeFrom(base: Base, target: Base, ranges: RangeBand[]): boolean {
  const distanceIn = measureEdgeDistance(base, target);
  return ranges.some((band) => isInRangeBand(distanceIn, band));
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

function threatensFromSamples({ area, sources }: Movement, target: Base, startIndex: number): boolean {
  const endIndex = Math.min(startIndex + SAMPLES_PER_STEP, sources.length);
  for (let index = startIndex; index < endIndex; index += 1) {
    const source = sources[index];
    if (canSeeTarget(source, target) && isInRangeFrom(source.base, target, area.unit.ranges)) {
      sources[index] = sources[0];
      sources[0] = source;
      return true;
    }
  }
  return false;
}

/** Returns whether `target` is in a range band of `attacker` where it stands, with clear or partial sight. */
export function threatensNow({ unit, currentSource }: Attacker, target: Base): boolean {
  return canSeeTarget(currentSource, target) && isInRangeFrom(currentSource.base, target, unit.ranges);
}

/** Returns whether some end of the move has `target` in a range band, with clear or partial sight. */
export function* threatensByMoving(movement: Movement, target: Base): AnalysisJob<boolean> {
  if (measureEdgeDistance(movement.area.unit, target) > movement.reachIn) return false;
  if (isEnclosed(target, movement.blockerIndex)) return false;
  for (let index = 0; index < movement.sources.length; index += SAMPLES_PER_STEP) {
    yield 0;
    if (threatensFromSamples(movement, target, index)) return true;
  }
  return threatensAfterDirectMove(movement, target);
}

/** Returns the `attackers` that threaten `target`, where they stand or after any move that they have. */
export function* filterAttackers(attackers: Attacker[], target: Base): AnalysisJob<Attacker[]> {
  const threats: Attacker[] = [];
  for (let index = 0; index < attackers.length; index += 1) {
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
