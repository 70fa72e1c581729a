import type { Base, EffectArea, Unit, UnitProfile } from '../board/types';
import { measureBearing, measureDistance, offsetByBearing, TOLERANCE_IN } from '../geometry/point';
import { measureDistanceToSegment } from '../geometry/segment';

/** Returns the full angle that `area` covers, centred on the unit's facing. */
export function getAreaAngle(area: EffectArea): number {
  return area.shape === 'cone' && area.angleDeg !== null ? area.angleDeg : 360;
}

/** Returns the distance from the unit's centre to the edge of its largest ring or area. */
export function getMaxReach({
  baseRadiusIn,
  ranges,
  effectAreas,
}: Pick<UnitProfile, 'baseRadiusIn' | 'ranges' | 'effectAreas'>): number {
  return (
    baseRadiusIn + Math.max(0, ...ranges.map((band) => band.maxIn), ...effectAreas.map((area) => area.sizeIn))
  );
}

/** Returns whether any part of the base of `target` lies in `area` of `source`. */
function isInEffectArea(source: Unit, area: EffectArea, target: Base): boolean {
  const reachIn = source.baseRadiusIn + area.sizeIn;
  const targetRadiusIn = target.baseRadiusIn + TOLERANCE_IN;
  if (measureDistance(source, target) > reachIn + targetRadiusIn) return false;

  const halfAngleDeg = getAreaAngle(area) / 2;
  const offAxisDeg = Math.abs(((measureBearing(source, target) - source.facingDeg + 540) % 360) - 180);
  if (offAxisDeg <= halfAngleDeg) return true;

  return [-halfAngleDeg, halfAngleDeg].some((sideDeg) => {
    const coneSide = { start: source, end: offsetByBearing(source, source.facingDeg + sideDeg, reachIn) };
    return measureDistanceToSegment(target, coneSide) <= targetRadiusIn;
  });
}

/** Returns the other units of either side inside any effect area of `source`. */
export function getUnitsInEffectAreas(source: Unit, units: Unit[]): Unit[] {
  if (source.destroyed) return [];
  return units.filter(
    (unit) =>
      unit.id !== source.id &&
      !unit.destroyed &&
      source.effectAreas.some((area) => isInEffectArea(source, area, unit)),
  );
}
