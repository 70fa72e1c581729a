import { interpolatePoint, measureDistance, type Point } from './point';

export function measurePathLength(path: Point[]): number {
  'worklet';
  let length = 0;
  for (let index = 1; index < path.length; index += 1) {
    length += measureDistance(path[index - 1], path[index]);
  }
  return length;
}

/** Returns the point at `fraction` (0 to 1) of the length of `path`. */
export function getPointAlongPath(path: Point[], fraction: number): Point {
  'worklet';
  let remainingLength = measurePathLength(path) * fraction;
  for (let index = 1; index < path.length; index += 1) {
    const segmentLength = measureDistance(path[index - 1], path[index]);
    if (remainingLength < segmentLength) {
      return interpolatePoint(path[index - 1], path[index], remainingLength / segmentLength);
    }
    remainingLength -= segmentLength;
  }
  return path[path.length - 1];
}
