import { findOccluder, type BlockerIndex } from './blockerIndex';
import type { Base } from '../board/types';
import { TOLERANCE_IN } from '../geometry/point';
import { doesCrossSegment, type Segment } from '../geometry/segment';

export type SightStatus = 'clear' | 'partial' | 'blocked';

export interface SightResult {
  status: SightStatus;
  blockedSegmentCount: number;
  /** Ids of the pieces that block at least one segment, in terrain order. */
  blockerIds: string[];
  /** The five segments from one tangent to the other. Empty when the bases touch or overlap. */
  segments: (Segment & { isBlocked: boolean })[];
}

/** The last occluder of each of the five segments. Valid for as long as the terrain is unchanged. */
export type OccluderCache = (Segment | undefined)[];

/** Receives coordinates, not a `Segment`: without a JIT, allocating and reading points is slow. */
type SegmentPredicate = (
  startX: number,
  startY: number,
  endX: number,
  endY: number,
  index: number,
) => boolean;

/** Where each segment meets the edge of a base, in base radii across and along the line between the centres. */
const SEGMENT_OFFSETS = [-1, -0.5, 0, 0.5, 1].map((across) => ({
  across,
  along: Math.sqrt(1 - across * across),
}));

/**
 * Passes the five segments to `isClear` until it accepts one, and returns whether it did. Bases that touch or
 * overlap have no segments and are clear.
 */
function isAnySegmentClear(source: Base, target: Base, isClear: SegmentPredicate): boolean {
  const { x: sourceX, y: sourceY, baseRadiusIn: sourceRadiusIn } = source;
  const { x: targetX, y: targetY, baseRadiusIn: targetRadiusIn } = target;
  const deltaX = targetX - sourceX;
  const deltaY = targetY - sourceY;
  const distanceIn = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  if (distanceIn <= sourceRadiusIn + targetRadiusIn + TOLERANCE_IN) return true;

  const directionX = deltaX / distanceIn;
  const directionY = deltaY / distanceIn;
  const normalX = -directionY;
  const normalY = directionX;
  for (let index = 0; index < SEGMENT_OFFSETS.length; index += 1) {
    const { across, along } = SEGMENT_OFFSETS[index];
    const alongX = along * directionX;
    const alongY = along * directionY;
    const acrossX = across * normalX;
    const acrossY = across * normalY;
    const startX = sourceX + sourceRadiusIn * (acrossX + alongX);
    const startY = sourceY + sourceRadiusIn * (acrossY + alongY);
    const endX = targetX + targetRadiusIn * (acrossX - alongX);
    const endY = targetY + targetRadiusIn * (acrossY - alongY);
    if (isClear(startX, startY, endX, endY, index)) return true;
  }
  return false;
}

function getSightSegments(source: Base, target: Base): Segment[] {
  const segments: Segment[] = [];
  isAnySegmentClear(source, target, (startX, startY, endX, endY) => {
    segments.push({ start: { x: startX, y: startY }, end: { x: endX, y: endY } });
    return false;
  });
  return segments;
}

function getSightStatus(blockedSegmentCount: number): SightStatus {
  if (blockedSegmentCount === 0) return 'clear';
  return blockedSegmentCount === SEGMENT_OFFSETS.length ? 'blocked' : 'partial';
}

export function checkLineOfSight(source: Base, target: Base, blockerIndex: BlockerIndex): SightResult {
  const sightSegments = getSightSegments(source, target);
  const blockers = blockerIndex.filter((blocker) =>
    sightSegments.some((segment) => findOccluder(segment, blocker)),
  );
  const segments = sightSegments.map((segment) => ({
    ...segment,
    isBlocked: blockers.some((blocker) => findOccluder(segment, blocker)),
  }));
  const blockedSegmentCount = segments.filter((segment) => segment.isBlocked).length;
  const blockerIds = blockers.map((blocker) => blocker.id);
  return { status: getSightStatus(blockedSegmentCount), blockedSegmentCount, blockerIds, segments };
}

/**
 * Returns whether `checkLineOfSight` is clear or partial, stopping at the first clear segment. Calls that
 * share an `occluderCache` are faster when their bases are close to those of the previous call.
 */
export function hasLineOfSight(
  source: Base,
  target: Base,
  blockerIndex: BlockerIndex,
  occluderCache: OccluderCache = [],
): boolean {
  return isAnySegmentClear(source, target, (startX, startY, endX, endY, segmentIndex) => {
    const cachedOccluder = occluderCache[segmentIndex];
    if (cachedOccluder && doesCrossSegment(startX, startY, endX, endY, cachedOccluder)) return false;

    const segment = { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
    for (let index = 0; index < blockerIndex.length; index += 1) {
      const occluder = findOccluder(segment, blockerIndex[index]);
      if (occluder) {
        occluderCache[segmentIndex] = occluder;
        return false;
      }
    }
    return true;
  });
}
