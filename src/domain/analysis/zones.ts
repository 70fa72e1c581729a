import type { AnalysisJob } from './job';
import type { Base } from '../board/types';
import { measureDepthInOutline, measureDistanceToOutline, type Outline } from '../geometry/outline';
import { offsetByBearing, TOLERANCE_IN } from '../geometry/point';

/** The circles, in base radii, on which a base that straddles several zones is sampled. */
const SAMPLE_RADIUS_FRACTIONS = [1, 0.75, 0.5, 0.25];
const SAMPLE_STEP_DEG = 2;

/** Returns whether the whole of `base` is within the union of `zones`. Exact unless it straddles several. */
export function* isWithinZones(base: Base, zones: Outline[]): AnalysisJob<boolean> {
  const radiusIn = base.baseRadiusIn - TOLERANCE_IN;
  const overlappedZones = zones.filter((zone) => measureDistanceToOutline(base, zone) < radiusIn);
  if (overlappedZones.some((zone) => measureDepthInOutline(base, zone) >= radiusIn)) return true;
  if (overlappedZones.length < 2) return false;

  for (const fraction of SAMPLE_RADIUS_FRACTIONS) {
    for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += SAMPLE_STEP_DEG) {
      const point = offsetByBearing(base, bearingDeg, radiusIn * fraction);
      if (overlappedZones.every((zone) => measureDistanceToOutline(point, zone) > TOLERANCE_IN)) return false;
      yield 0;
    }
  }
  return true;
}
