import type { Base } from '../board/types';
import { measureDistanceToOutline } from '../geometry/outline';
import { measureDistance, TOLERANCE_IN, type Point } from '../geometry/point';
import { measureDistanceToBounds, type Blocker } from '../rules/blockerIndex';

const FULL_TURN_RAD = 2 * Math.PI;

/** Directions from the x axis, not reduced to one turn. Empty when `minRad` exceeds `maxRad`. */
interface AngleRange {
  minRad: number;
  maxRad: number;
}

/** A blocker as seen from a base whose sight segments all lie in a corridor of a known half width. */
interface Silhouette {
  /** Contains every direction in which the corridor touches the blocker. */
  touched: AngleRange;
  /** Contains only directions in which the blocker spans the whole corridor within `farIn`. */
  spanned: AngleRange;
  farIn: number;
}

const ALL_DIRECTIONS: AngleRange = { minRad: 0, maxRad: FULL_TURN_RAD };
const NO_DIRECTIONS: AngleRange = { minRad: FULL_TURN_RAD, maxRad: 0 };

/** Returns the angle between a direction and a point that is `distanceIn` away and `offsetIn` to its side. */
function getOffsetAngle(offsetIn: number, distanceIn: number): number {
  return offsetIn < distanceIn ? Math.asin(offsetIn / distanceIn) : Math.PI / 2;
}

function getCircleSilhouette(
  origin: Point,
  center: Point,
  radiusIn: number,
  halfWidthIn: number,
): Silhouette {
  const distanceIn = measureDistance(origin, center);
  const angleRad = Math.atan2(center.y - origin.y, center.x - origin.x);
  const touchedRad = getOffsetAngle(radiusIn + halfWidthIn, distanceIn);
  const spannedRad = getOffsetAngle(Math.max(0, radiusIn - halfWidthIn), distanceIn);
  return {
    touched: { minRad: angleRad - touchedRad, maxRad: angleRad + touchedRad },
    spanned: { minRad: angleRad - spannedRad, maxRad: angleRad + spannedRad },
    farIn: distanceIn,
  };
}

/** A polygon is connected, so it spans the corridor whenever it has a vertex on each side of it. */
function getPolygonSilhouette(origin: Point, vertices: Point[], halfWidthIn: number): Silhouette {
  const touched = { minRad: Infinity, maxRad: -Infinity };
  const spanned = { minRad: Infinity, maxRad: -Infinity };
  let farIn = 0;
  let angleRad = 0;
  for (const vertex of vertices) {
    // Whole turns are added so that the angle changes continuously along the outline.
    const reducedRad = Math.atan2(vertex.y - origin.y, vertex.x - origin.x);
    angleRad = reducedRad + FULL_TURN_RAD * Math.round((angleRad - reducedRad) / FULL_TURN_RAD);
    const distanceIn = measureDistance(origin, vertex);
    const marginRad = getOffsetAngle(halfWidthIn, distanceIn);
    const minRad = angleRad - marginRad;
    const maxRad = angleRad + marginRad;
    if (minRad < touched.minRad) touched.minRad = minRad;
    if (maxRad > touched.maxRad) touched.maxRad = maxRad;
    if (maxRad < spanned.minRad) spanned.minRad = maxRad;
    if (minRad > spanned.maxRad) spanned.maxRad = minRad;
    if (distanceIn > farIn) farIn = distanceIn;
  }
  return { touched, spanned, farIn };
}

export function getSilhouette(base: Base, { outline, bounds }: Blocker, halfWidthIn: number): Silhouette {
  const silhouette =
    outline.kind === 'circle'
      ? getCircleSilhouette(base, outline.center, outline.radiusIn, halfWidthIn)
      : getPolygonSilhouette(base, outline.vertices, halfWidthIn);
  if (measureDistanceToBounds(base, bounds) > halfWidthIn) return silhouette;

  // A blocker this close can touch the start of the corridor. One under the base can be behind a segment.
  const distanceIn = measureDistanceToOutline(base, outline);
  return {
    touched: distanceIn > halfWidthIn ? silhouette.touched : ALL_DIRECTIONS,
    spanned: distanceIn >= base.baseRadiusIn - TOLERANCE_IN ? silhouette.spanned : NO_DIRECTIONS,
    farIn: silhouette.farIn,
  };
}
