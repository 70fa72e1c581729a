/** A board position or offset in inches. The origin is the top-left corner and y points down. */
export interface Point {
  x: number;
  y: number;
}

/** Tolerance of every length comparison. */
export const TOLERANCE_IN = 1e-6;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Rounds `value` to the 3 decimals that documents store. Adding 0 turns -0 into 0. */
export function roundStored(value: number): number {
  'worklet';
  return Math.round(value * 1000) / 1000 + 0;
}

export function roundPoint(point: Point): Point {
  return { x: roundStored(point.x), y: roundStored(point.y) };
}

/** Returns `angleDeg` in [0, 360), rounded to 3 decimals. */
export function normalizeAngle(angleDeg: number): number {
  'worklet';
  return roundStored(((angleDeg % 360) + 360) % 360) % 360;
}

/** Returns only the coordinates of `source`, which may be a unit or a unit state. */
export function toPoint(source: Point): Point {
  return { x: source.x, y: source.y };
}

export function addPoints(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x - second.x, y: first.y - second.y };
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function measureDistance(start: Point, end: Point): number {
  'worklet';
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function isSamePoint(first: Point, second: Point): boolean {
  return measureDistance(first, second) <= TOLERANCE_IN;
}

/** Returns the direction from `start` to `end` in degrees clockwise from up. */
export function measureBearing(start: Point, end: Point): number {
  'worklet';
  return normalizeAngle((Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI);
}

/** Returns the point at `distance` from `origin` along `bearingDeg`, clockwise from up. */
export function offsetByBearing(origin: Point, bearingDeg: number, distance: number): Point {
  const bearingRad = (bearingDeg * Math.PI) / 180;
  return { x: origin.x + Math.sin(bearingRad) * distance, y: origin.y - Math.cos(bearingRad) * distance };
}

/** Rotates `point` clockwise about `pivot`. */
export function rotatePoint(point: Point, pivot: Point, angleDeg: number): Point {
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const { x, y } = subtractPoints(point, pivot);
  return { x: pivot.x + x * cosine - y * sine, y: pivot.y + x * sine + y * cosine };
}
