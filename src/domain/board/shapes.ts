import { LIMITS } from './limits';
import type { BoardPosition, Marker, Side } from './types';
import type { Geometry } from '../geometry/outline';

export type ShapeRole = 'terrain' | Marker['type'];

/** What terrain pieces and markers have in common, so that one editor serves both. */
export interface BoardShape {
  id: string;
  role: ShapeRole;
  geometry: Geometry;
  label: string;
}

/** The shapes of a board, without its units or history. */
export type Layout = Pick<BoardPosition, 'terrain' | 'markers'>;

export const ZONE_ROLES = { A: 'deployA', B: 'deployB' } as const satisfies Record<Side, ShapeRole>;

/** Returns the side that deploys in a shape of `role`, or null when it is not a zone. */
export function getZoneSide(role: ShapeRole): Side | null {
  if (role === 'deployA') return 'A';
  return role === 'deployB' ? 'B' : null;
}

export function getShapes({ terrain, markers }: Layout): BoardShape[] {
  return [
    ...terrain.map(({ id, shape, points, rotationDeg, label }): BoardShape => {
      return { id, role: 'terrain', geometry: { shape, points, rotationDeg }, label };
    }),
    ...markers.map(({ id, type, geometry, label }) => ({ id, role: type, geometry, label })),
  ];
}

export type ShapeLimitName = 'terrainCount' | 'markerCount';

/** Returns the limit that adding shapes of `roles` would exceed, or null when they fit. */
export function findExceededShapeLimit(layout: Layout, roles: ShapeRole[]): ShapeLimitName | null {
  const terrainCount = roles.filter((role) => role === 'terrain').length;
  if (layout.terrain.length + terrainCount > LIMITS.terrainCount.max) return 'terrainCount';
  return layout.markers.length + roles.length - terrainCount > LIMITS.markerCount.max ? 'markerCount' : null;
}
