import type { AnalysisJob } from './job';
import type { BoardSize } from '../board/types';
import { clamp, measureDistance, type Point } from '../geometry/point';
import { measureDistanceToSegment } from '../geometry/segment';

/** The number of ring points processed between two pauses. */
const CHUNK_LENGTH = 128;

/** Douglas-Peucker: returns the points to keep from `firstIndex` up to, but without, `lastIndex`. */
function simplifyPath(path: Point[], firstIndex: number, lastIndex: number, toleranceIn: number): Point[] {
  const chord = { start: path[firstIndex], end: path[lastIndex] };
  let farthestIndex = firstIndex;
  let maxDistanceIn = toleranceIn;
  for (let index = firstIndex + 1; index < lastIndex; index += 1) {
    const distanceIn = measureDistanceToSegment(path[index], chord);
    if (distanceIn > maxDistanceIn) {
      farthestIndex = index;
      maxDistanceIn = distanceIn;
    }
  }
  if (farthestIndex === firstIndex) return [chord.start];
  return simplifyPath(path, firstIndex, farthestIndex, toleranceIn).concat(
    simplifyPath(path, farthestIndex, lastIndex, toleranceIn),
  );
}

/** Returns `ring` without the points whose removal moves it by at most `toleranceIn`. */
export function* simplifyRing(ring: Point[], toleranceIn: number): AnalysisJob<Point[]> {
  const path = [...ring, ring[0]];
  const simplified: Point[] = [];
  for (let index = 0; index < ring.length; index += CHUNK_LENGTH) {
    simplified.push(...simplifyPath(path, index, Math.min(index + CHUNK_LENGTH, ring.length), toleranceIn));
    yield 0;
  }
  return simplified;
}

/** Returns `ring` moved `marginIn` to its left, which is away from its filled side, and kept on `board`. */
export function* expandRing(ring: Point[], marginIn: number, board: BoardSize): AnalysisJob<Point[]> {
  const expanded: Point[] = [];
  for (const [index, point] of ring.entries()) {
    const previous = ring[(index + ring.length - 1) % ring.length];
    const next = ring[(index + 1) % ring.length];
    const scale = marginIn / (measureDistance(previous, next) || 1);
    expanded.push({
      x: clamp(point.x + (next.y - previous.y) * scale, 0, board.widthIn),
      y: clamp(point.y - (next.x - previous.x) * scale, 0, board.heightIn),
    });
    if (index % CHUNK_LENGTH === 0) yield 0;
  }
  return expanded;
}
