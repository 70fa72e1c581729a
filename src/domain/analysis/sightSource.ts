import type { AnalysisJob } from './job';
import { getSilhouette } from './silhouette';
import type { Base, RangeBand } from '../board/types';
import { TOLERANCE_IN } from '../geometry/point';
import { measureDistanceToBounds, type Blocker, type BlockerIndex } from '../rules/blockerIndex';
import { hasLineOfSight, type OccluderCache } from '../rules/lineOfSight';
import { isInRangeBand, measureEdgeDistance } from '../rules/range';

/** A power of two, so that `index & SECTOR_MASK` wraps any sector index, a negative one too. */
const SECTOR_COUNT = 128;
const SECTOR_MASK = SECTOR_COUNT - 1;
const SECTORS_PER_RAD = SECTOR_COUNT / (2 * Math.PI);

/** A base with the blockers around it indexed by direction, for targets up to one base radius. */
export interface SightSource {
  base: Base;
  ranges: RangeBand[];
  hasMinRange: boolean;
  /** The squared distance between centres beyond which a target is out of range. */
  squaredReach: number;
  /** Per sector, the blockers that a segment can touch, nearest first. Undefined when there is none. */
  blockers: (Blocker[] | undefined)[];
  /** Per sector, the squared distance between centres beyond which one blocker blocks every segment. */
  squaredSightLimits: number[];
  occluderCache: OccluderCache;
}

export function getMaxRange(ranges: RangeBand[]): number {
  return Math.max(0, ...ranges.map((band) => band.maxIn));
}

/** Indexes the blockers between `base` and any target of `targetRadiusIn` within `ranges`. */
export function* buildSightSource(
  base: Base,
  blockerIndex: BlockerIndex,
  targetRadiusIn: number,
  ranges: RangeBand[],
): AnalysisJob<SightSource> {
  const halfWidthIn = Math.max(base.baseRadiusIn, targetRadiusIn) + 2 * TOLERANCE_IN;
  const reachIn = base.baseRadiusIn + getMaxRange(ranges) + targetRadiusIn + 2 * TOLERANCE_IN;
  const candidates = blockerIndex
    .map((blocker) => ({ blocker, distanceIn: measureDistanceToBounds(base, blocker.bounds) }))
    .filter(({ distanceIn }) => distanceIn <= reachIn + halfWidthIn)
    .sort((first, second) => first.distanceIn - second.distanceIn);

  const blockers = new Array<Blocker[] | undefined>(SECTOR_COUNT).fill(undefined);
  const squaredSightLimits = new Array<number>(SECTOR_COUNT).fill(Infinity);
  for (const { blocker } of candidates) {
    const { touched, spanned, farIn } = getSilhouette(base, blocker, halfWidthIn);

    const lastTouched = Math.floor(touched.maxRad * SECTORS_PER_RAD);
    for (let index = Math.floor(touched.minRad * SECTORS_PER_RAD); index <= lastTouched; index += 1) {
      (blockers[index & SECTOR_MASK] ??= []).push(blocker);
    }

    const lastSpanned = Math.floor(spanned.maxRad * SECTORS_PER_RAD) - 1;
    for (let index = Math.ceil(spanned.minRad * SECTORS_PER_RAD); index <= lastSpanned; index += 1) {
      const sector = index & SECTOR_MASK;
      squaredSightLimits[sector] = Math.min(squaredSightLimits[sector], (farIn + targetRadiusIn) ** 2);
    }
    yield 0;
  }
  return {
    base,
    ranges,
    hasMinRange: ranges.some((band) => band.minIn > 0),
    squaredReach: reachIn * reachIn,
    blockers,
    squaredSightLimits,
    occluderCache: [],
  };
}

export function isInRange({ base, ranges }: Pick<SightSource, 'base' | 'ranges'>, target: Base): boolean {
  const distanceIn = measureEdgeDistance(base, target);
  for (let index = 0; index < ranges.length; index += 1) {
    if (isInRangeBand(distanceIn, ranges[index])) return true;
  }
  return false;
}

/** Returns whether `target` is in a range band of `source`, with clear or partial sight. */
export function canAttackTarget(source: SightSource, target: Base): boolean {
  const { base } = source;
  const deltaX = target.x - base.x;
  const deltaY = target.y - base.y;
  const squaredDistance = deltaX * deltaX + deltaY * deltaY;
  if (squaredDistance > source.squaredReach) return false;
  // Without a minimum range, `squaredReach` has decided nearly every case, so the exact check can come last.
  if (source.hasMinRange && !isInRange(source, target)) return false;

  const sector = Math.floor(Math.atan2(deltaY, deltaX) * SECTORS_PER_RAD) & SECTOR_MASK;
  if (squaredDistance > source.squaredSightLimits[sector]) return false;
  const blockers = source.blockers[sector];
  return (
    (!blockers || hasLineOfSight(base, target, blockers, source.occluderCache)) && isInRange(source, target)
  );
}
