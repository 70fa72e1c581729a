import type { Bounds } from '@/domain/geometry/bounds';
import type { Outline } from '@/domain/geometry/outline';
import { offsetByBearing } from '@/domain/geometry/point';
import { toScreenPoint, type Camera, type ScreenPoint } from '@/domain/view/camera';

function formatPoint({ x, y }: ScreenPoint): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function createLinePath(points: ScreenPoint[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createPolygonPath(points: ScreenPoint[]): string {
  return `${createLinePath(points)}Z`;
}

export function createCirclePath(center: ScreenPoint, radius: number): string {
  const top = formatPoint(offsetByBearing(center, 0, radius));
  const bottom = formatPoint(offsetByBearing(center, 180, radius));
  // An arc radius below half the chord is scaled up to exactly half, so rounding cannot distort the circle.
  return `M${top}A0.01 0.01 0 1 1 ${bottom}A0.01 0.01 0 1 1 ${top}Z`;
}

/** Returns a sector of `angleDeg` centred on `bearingDeg`, or a circle for 360°. */
export function createSectorPath(
  center: ScreenPoint,
  radius: number,
  bearingDeg: number,
  angleDeg: number,
): string {
  if (angleDeg >= 360) return createCirclePath(center, radius);
  const [start, middle, end] = [-angleDeg / 2, 0, angleDeg / 2].map((offsetDeg) =>
    formatPoint(offsetByBearing(center, bearingDeg + offsetDeg, radius)),
  );
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${formatPoint(center)}L${start}${arc} ${middle}${arc} ${end}Z`;
}

export function createRegularPolygonPath(center: ScreenPoint, radius: number, vertexCount: number): string {
  return createPolygonPath(
    Array.from({ length: vertexCount }, (_, index) =>
      offsetByBearing(center, (360 * index) / vertexCount, radius),
    ),
  );
}

export function createOutlinePath(outline: Outline, camera: Camera): string {
  return outline.kind === 'circle'
    ? createCirclePath(toScreenPoint(outline.center, camera), outline.radiusIn * camera.scale)
    : createPolygonPath(outline.vertices.map((vertex) => toScreenPoint(vertex, camera)));
}

/** Returns diagonal lines that cover `bounds`. SVG patterns rasterize badly on phones. */
export function createHatchPath({ minX, minY, maxX, maxY }: Bounds, spacing: number): string {
  const height = maxY - minY;
  let path = '';
  for (let x = minX; x < maxX + height; x += spacing) {
    path += createLinePath([
      { x, y: minY },
      { x: x - height, y: maxY },
    ]);
  }
  return path;
}

export function createCrossPath(center: ScreenPoint, radius: number): string {
  return [45, 135]
    .map((bearingDeg) =>
      createLinePath([
        offsetByBearing(center, bearingDeg, radius),
        offsetByBearing(center, bearingDeg, -radius),
      ]),
    )
    .join('');
}

/** Returns the four corner brackets of the square of `halfSize` about `center`. */
export function createBracketPath(center: ScreenPoint, halfSize: number, armLength: number): string {
  return [45, 135, 225, 315]
    .map((bearingDeg) => {
      const corner = offsetByBearing(center, bearingDeg, halfSize * Math.SQRT2);
      return createLinePath([
        offsetByBearing(corner, bearingDeg + 135, armLength),
        corner,
        offsetByBearing(corner, bearingDeg - 135, armLength),
      ]);
    })
    .join('');
}
