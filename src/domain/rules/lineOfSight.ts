import { isSegmentBlockedBy, type BlockerIndex } from './blockerIndex';
import type { Base } from '../board/types';
import { TOLERANCE_IN, type Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';

export type SightStatus = 'clear' | 'partial' | 'blocked';

export interface SightResult {
  status: SightStatus;
  blockedSegmentCount: number;
  /** Ids of the pieces that block at least one segment, in terrain order. */
  blockerIds: string[];
  /** The five segments from one tangent to the other. Empty when the bases touch or overlap. */
  segments: (Segment & { isBlocked: boolean })[];
}

/** Where a segment meets the edge of a base, in base radii across and along the line between the centres. */
interface SegmentOffset {
  across: number;
  along: number;
}

const SEGMENT_OFFSETS: SegmentOffset[] = [-1, -0.5, 0, 0.5, 1].map((across) => ({
  across,
  along: Math.sqrt(1 - across * across),
}));

/** Returns the unit vector from `source` to `target`, or null when the bases touch or overlap. */
function getSightDirection(source: Base, target: Base): Point | null {
  const deltaX = target.x - source.x;
  const deltaY = target.y - source.y;
  const distanceIn = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  if (distanceIn <= source.baseRadiusIn + target.baseRadiusIn + TOLERANCE_IN) return null;
  return { x: deltaX / distanceIn, y: deltaY / distanceIn };
}

function getSightSegment(source: Base, target: Base, direction: Point, offset: SegmentOffset): Segment {
  const alongX = offset.along * direction.x;
  const alongY = offset.along * direction.y;
  const acrossX = -offset.across * direction.y;
  const acrossY = offset.across * direction.x;
  const start = {
    x: source.x + source.baseRadiusIn * (acrossX + alongX),
    y: source.y + source.baseRadiusIn * (acrossY + alongY),
  };
  const end = {
    x: target.x + target.baseRadiusIn * (acrossX - alongX),
    y: target.y + target.baseRadiusIn * (acrossY - alongY),
  };
  return { start, end };
}

function isSegmentBlocked(segment: Segment, blockerIndex: BlockerIndex): boolean {
  for (let index = 0; index < blockerIndex.length; index += 1) {
    if (isSegmentBlockedBy(segment, blockerIndex[index])) return true;
  }
  return false;
}

function getSightStatus(blockedSegmentCount: number): SightStatus {
  if (blockedSegmentCount === 0) return 'clear';
  return blockedSegmentCount === SEGMENT_OFFSETS.length ? 'blocked' : 'partial';
}

export function checkLineOfSight(source: Base, target: Base, blockerIndex: BlockerIndex): SightResult {
  const direction = getSightDirection(source, target);
  if (!direction) return { status: 'clear', blockedSegmentCount: 0, blockerIds: [], segments: [] };

  const segments = SEGMENT_OFFSETS.map((offset) => {
    const segment = getSightSegment(source, target, direction, offset);
    return { ...segment, isBlocked: isSegmentBlocked(segment, blockerIndex) };
  });
  const blockedSegments = segments.filter((segment) => segment.isBlocked);
  const blockerIds = blockerIndex
    .filter((blocker) => blockedSegments.some((segment) => isSegmentBlockedBy(segment, blocker)))
    .map((blocker) => blocker.id);
  const blockedSegmentCount = blockedSegments.length;
  return { status: getSightStatus(blockedSegmentCount), blockedSegmentCount, blockerIds, segments };
}

/** Returns whether `checkLineOfSight` is clear or partial, stopping at the first clear segment. */
export function hasLineOfSight(source: Base, target: Base, blockerIndex: BlockerIndex): boolean {
  const direction = getSightDirection(source, target);
  if (!direction) return true;
  for (let index = 0; index < SEGMENT_OFFSETS.length; index += 1) {
    const segment = getSightSegment(source, target, direction, SEGMENT_OFFSETS[index]);
    if (!isSegmentBlocked(segment, blockerIndex)) return true;
  }
  return false;
}
