import type { Size } from '@/domain/geometry/bounds';
import { interpolatePoint, measureBearing, offsetByBearing, type Point } from '@/domain/geometry/point';
import { toScreenPoint, type Camera, type ScreenPoint } from '@/domain/view/camera';

/** What a label describes, in board inches. */
export type LabelAnchor =
  | { kind: 'onSegment' | 'besideSegment'; start: Point; end: Point }
  | { kind: 'arc'; center: Point; radiusIn: number; bearingDeg: number; angleDeg: number };

const SEGMENT_FRACTIONS = [0.5, 0.3, 0.7, 0, 1];
const END_GAPS_PT = Array.from({ length: 24 }, (_, index) => 8 + 7 * index);
const SEGMENT_GAPS_PT = [12, 30];
/** Positions along an arc as fractions of its angle, from the middle outward. */
const ARC_FRACTIONS = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5, -6, 6, -7, 7, 8].map((step) => step / 16);

/** Returns the centre of a label of `size` whose near edge is `gap` from `origin` along `bearingDeg`. */
function offsetLabel(origin: ScreenPoint, bearingDeg: number, gap: number, size: Size): ScreenPoint {
  const direction = offsetByBearing({ x: 0, y: 0 }, bearingDeg, 1);
  const halfExtent = (Math.abs(direction.x) * size.width + Math.abs(direction.y) * size.height) / 2;
  return offsetByBearing(origin, bearingDeg, gap + halfExtent);
}

/** Returns the possible centres of a label of `size`, best first. */
export function listLabelCandidates(anchor: LabelAnchor, size: Size, camera: Camera): ScreenPoint[] {
  if (anchor.kind === 'arc') {
    const { center, radiusIn, bearingDeg, angleDeg } = anchor;
    return ARC_FRACTIONS.map((fraction) =>
      toScreenPoint(offsetByBearing(center, bearingDeg + fraction * angleDeg, radiusIn), camera),
    );
  }

  const bearingDeg = measureBearing(anchor.start, anchor.end);
  if (anchor.kind === 'onSegment') {
    // Off its line, a measurement could be read as a neighbour's, so it only moves along the line.
    const end = toScreenPoint(anchor.end, camera);
    return [
      ...END_GAPS_PT.map((gap) => offsetLabel(end, bearingDeg + 180, gap, size)),
      ...END_GAPS_PT.slice(0, 3).map((gap) => offsetLabel(end, bearingDeg, gap, size)),
    ];
  }

  const linePoints = SEGMENT_FRACTIONS.map((fraction) =>
    toScreenPoint(interpolatePoint(anchor.start, anchor.end, fraction), camera),
  );
  return SEGMENT_GAPS_PT.flatMap((gap) =>
    linePoints.flatMap((point) =>
      [90, -90].map((offsetDeg) => offsetLabel(point, bearingDeg + offsetDeg, gap, size)),
    ),
  );
}
