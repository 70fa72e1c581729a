import type { ScreenPoint } from './camera';
import { expandBounds, getBoundsSize, intersectBounds, type Bounds, type Size } from '../geometry/bounds';
import { clamp } from '../geometry/point';

export interface LabelRequest {
  size: Size;
  /** Possible centres of the label, best first. */
  candidates: ScreenPoint[];
  /** Without room, the label overlaps another and is not left out. */
  isRequired?: boolean;
}

const VIEWPORT_MARGIN_PT = 4;
const LABEL_GAP_PT = 1;
/** Distance from the touch point to the nearest edge of the drag label. */
const FINGER_CLEARANCE_PT = 44;

function clampToViewport(center: ScreenPoint, size: Size, viewport: Size): ScreenPoint {
  'worklet';
  const marginX = size.width / 2 + VIEWPORT_MARGIN_PT;
  const marginY = size.height / 2 + VIEWPORT_MARGIN_PT;
  return {
    x: clamp(center.x, marginX, viewport.width - marginX),
    y: clamp(center.y, marginY, viewport.height - marginY),
  };
}

function getLabelBounds({ x, y }: ScreenPoint, { width, height }: Size): Bounds {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

function measureOverlap(bounds: Bounds, others: Bounds[]): number {
  return others.reduce((total, other) => {
    const shared = intersectBounds(bounds, other);
    if (!shared) return total;
    const { width, height } = getBoundsSize(shared);
    return total + width * height;
  }, 0);
}

/**
 * Returns a centre for each of `requests`, inside `viewport`, clear of earlier labels and covering as
 * little of `obstacles` as possible. An optional label that has no room gets null.
 */
export function placeLabels(
  requests: LabelRequest[],
  obstacles: Bounds[],
  viewport: Size,
): (ScreenPoint | null)[] {
  const placedBounds: Bounds[] = [];

  return requests.map(({ size, candidates, isRequired }) => {
    const fallback = isRequired ? candidates.at(-1) : undefined;
    let bestCenter = fallback ? clampToViewport(fallback, size, viewport) : null;
    let bestOverlap = Infinity;
    for (const candidate of candidates) {
      const center = clampToViewport(candidate, size, viewport);
      const bounds = getLabelBounds(center, size);
      if (placedBounds.some((placed) => intersectBounds(bounds, placed))) continue;
      const overlap = measureOverlap(bounds, obstacles);
      if (overlap < bestOverlap) {
        bestCenter = center;
        bestOverlap = overlap;
      }
      if (overlap === 0) break;
    }
    if (bestCenter) placedBounds.push(expandBounds(getLabelBounds(bestCenter, size), LABEL_GAP_PT));
    return bestCenter;
  });
}

/** Returns the centre of a label above, beside or below `touchPoint`: the first that fits in `viewport`. */
export function placeDragLabel(touchPoint: ScreenPoint, size: Size, viewport: Size): ScreenPoint {
  'worklet';
  const aboveY = touchPoint.y - FINGER_CLEARANCE_PT - size.height / 2;
  if (aboveY >= size.height / 2 + VIEWPORT_MARGIN_PT) {
    return clampToViewport({ x: touchPoint.x, y: aboveY }, size, viewport);
  }
  const direction = touchPoint.x > viewport.width / 2 ? -1 : 1;
  const freeWidth = Math.max(touchPoint.x, viewport.width - touchPoint.x) - VIEWPORT_MARGIN_PT;
  if (freeWidth >= FINGER_CLEARANCE_PT + size.width) {
    const besideX = touchPoint.x + direction * (FINGER_CLEARANCE_PT + size.width / 2);
    return clampToViewport({ x: besideX, y: aboveY }, size, viewport);
  }
  const belowY = touchPoint.y + FINGER_CLEARANCE_PT + size.height / 2;
  return clampToViewport({ x: touchPoint.x, y: belowY }, size, viewport);
}
