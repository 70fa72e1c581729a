import { clampToBoard, getBaseRange, getBoardCenter } from './boardArea';
import { ZONE_ROLES } from './shapes';
import type { BoardPosition, BoardSize, Side } from './types';
import { getBoundsCenter } from '../geometry/bounds';
import {
  getOutline,
  getOutlineBounds,
  measureDepthInOutline,
  measureDistanceToOutline,
  type Outline,
} from '../geometry/outline';
import {
  measureBearing,
  measureDistance,
  normalizeAngle,
  roundPoint,
  TOLERANCE_IN,
  type Point,
} from '../geometry/point';

const CANDIDATE_SPACING_IN = 1;
/** Preferred distance between bases. A crowded zone is filled without it. */
const UNIT_GAP_IN = 1;
/** Distance from its table edge at which a side without a zone deploys. */
const DEFAULT_DEPLOYMENT_DEPTH_IN = 3;

function getZoneOutlines(position: BoardPosition, side: Side): Outline[] {
  return position.markers
    .filter((marker) => marker.type === ZONE_ROLES[side])
    .map((marker) => getOutline(marker.geometry));
}

function getDeploymentCenter(position: BoardPosition, side: Side): Point {
  const [zone] = getZoneOutlines(position, side);
  if (zone) return getBoundsCenter(getOutlineBounds(zone));
  const { widthIn, heightIn } = position.board;
  return {
    x: widthIn / 2,
    y: side === 'A' ? heightIn - DEFAULT_DEPLOYMENT_DEPTH_IN : DEFAULT_DEPLOYMENT_DEPTH_IN,
  };
}

/**
 * Returns a grid of the valid centres for a base of `baseRadiusIn`, nearest to `anchor` first. Side B breaks
 * ties in reverse order, so that equal squads deploy point-symmetrically on a symmetric map.
 */
function listCandidates(board: BoardSize, side: Side, baseRadiusIn: number, anchor: Point): Point[] {
  const { minX, minY, maxX, maxY } = getBaseRange(board, baseRadiusIn);
  const candidates: (Point & { distanceIn: number })[] = [];
  for (let y = minY; y <= maxY; y += CANDIDATE_SPACING_IN) {
    for (let x = minX; x <= maxX; x += CANDIDATE_SPACING_IN) {
      candidates.push({ x, y, distanceIn: measureDistance({ x, y }, anchor) });
    }
  }
  if (side === 'B') candidates.reverse();
  return candidates.sort((first, second) => first.distanceIn - second.distanceIn);
}

/**
 * Returns a position clear of terrain and units: the nearest to `nearPoint` when it is given, otherwise
 * inside the zone of `side` while that has room. On a full board, bases may overlap.
 */
export function findFreePosition(
  position: BoardPosition,
  side: Side,
  baseRadiusIn: number,
  nearPoint?: Point,
): Point {
  const anchor = nearPoint ?? getDeploymentCenter(position, side);
  const zones = nearPoint ? [] : getZoneOutlines(position, side);
  const obstacles = position.terrain.filter((piece) => !piece.destroyed).map(getOutline);

  const isInZone = (point: Point): boolean =>
    zones.some((zone) => measureDepthInOutline(point, zone) >= baseRadiusIn - TOLERANCE_IN);
  const isClearOfUnits = (point: Point, gapIn: number): boolean =>
    position.units.every(
      (unit) => measureDistance(unit, point) >= unit.baseRadiusIn + baseRadiusIn + gapIn - TOLERANCE_IN,
    );
  const isFree = (point: Point, gapIn: number): boolean =>
    isClearOfUnits(point, gapIn) &&
    obstacles.every((outline) => measureDistanceToOutline(point, outline) > baseRadiusIn);

  const candidates = listCandidates(position.board, side, baseRadiusIn, anchor);
  const freePoint =
    candidates.find((point) => isInZone(point) && isFree(point, UNIT_GAP_IN)) ??
    candidates.find((point) => isInZone(point) && isFree(point, 0)) ??
    candidates.find((point) => isFree(point, UNIT_GAP_IN)) ??
    candidates.find((point) => isClearOfUnits(point, 0));
  return roundPoint(freePoint ?? clampToBoard(anchor, baseRadiusIn, position.board));
}

/** Returns the multiple of 90° that points from the deployment area of `side` to the board's centre. */
export function getDefaultFacing(position: BoardPosition, side: Side): number {
  const bearingDeg = measureBearing(getDeploymentCenter(position, side), getBoardCenter(position.board));
  return normalizeAngle(Math.round(bearingDeg / 90) * 90);
}
