import { getOutline, type Geometry } from '@/domain/geometry/outline';
import { roundPoint } from '@/domain/geometry/point';

/** Returns the outline of a rect or polygon as `[x, y]` pairs, rounded to 3 decimals. */
export function getVertices(geometry: Geometry) {
  const outline = getOutline(geometry);
  if (outline.kind === 'circle') throw new Error('geometry.shape must be "rect" or "polygon"');
  return outline.vertices.map(roundPoint).map(({ x, y }) => [x, y]);
}
