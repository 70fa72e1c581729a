import type { TFunction } from 'i18next';

import { COLORS, SIDE_COLORS, SIGHT_COLORS } from '@/constants/designTokens';
import type { EdgeGuide } from '@/domain/board/edgeGuides';
import type { Unit } from '@/domain/board/types';
import { interpolatePoint } from '@/domain/geometry/point';
import { formatLength } from '@/domain/input/lengths';
import type { DisplayUnit, Preferences } from '@/domain/preferences';
import { getAreaAngle } from '@/domain/rules/effectAreas';
import type { UnitMove } from '@/domain/timeline/moves';
import type { BoardScene } from '@/domain/view/scene';
import {
  formatBlockerNames,
  formatDistanceWithUnit,
  formatEffectArea,
  formatMoveProgress,
  formatRangeBand,
} from '@/i18n/formatText';

import type { BoardLabel } from './LabelLayer';
import { getMoveColor } from '../layers/MovePath';

const RING_LABEL_BEARING_DEG = 125;
const IMAGE_GUIDE_SCALE = 0.6;

function getSightLabels({ sight, position }: BoardScene, t: TFunction): BoardLabel[] {
  if (!sight?.line) return [];
  const { status, blockerIds, target } = sight.line;
  const label: BoardLabel = {
    text: t(`sight.labels.${status}`, { names: formatBlockerNames(blockerIds, position.terrain, t) }),
    color: SIGHT_COLORS[status],
    anchor: { kind: 'besideSegment', start: sight.source, end: target },
    measuredUnitIds: [sight.source.id, target.id],
  };
  return [label];
}

function getRulerLabels({ ruler }: BoardScene, displayUnit: DisplayUnit): BoardLabel[] {
  if (!ruler?.end) return [];
  const label: BoardLabel = {
    text: formatDistanceWithUnit(ruler.distanceIn, displayUnit),
    color: COLORS.objective,
    anchor: { kind: 'besideSegment', start: ruler.start.point, end: ruler.end.point },
    measuredUnitIds: [ruler.start.unitId, ruler.end.unitId],
  };
  return [label];
}

function getMoveLabel({ unit, path, distanceIn }: UnitMove, preferences: Preferences): BoardLabel {
  return {
    text: formatMoveProgress(distanceIn, unit, preferences.displayUnit),
    color: getMoveColor(distanceIn, unit, preferences.checkMove, COLORS.text),
    anchor: { kind: 'besideSegment', start: path[0], end: path[1] },
    measuredUnitIds: [unit.id],
  };
}

function getRingLabels(unit: Unit, displayUnit: DisplayUnit): BoardLabel[] {
  const bandLabels = unit.ranges.map((band): BoardLabel => ({
    text: formatRangeBand(band, displayUnit),
    color: SIDE_COLORS[unit.side],
    anchor: {
      kind: 'arc',
      center: unit,
      radiusIn: unit.baseRadiusIn + band.maxIn,
      bearingDeg: RING_LABEL_BEARING_DEG,
      angleDeg: 360,
    },
    followedUnitId: unit.id,
  }));
  const areaLabels = unit.effectAreas.map((area): BoardLabel => ({
    text: formatEffectArea(area, displayUnit),
    color: COLORS.effectArea,
    anchor: {
      kind: 'arc',
      center: unit,
      radiusIn: unit.baseRadiusIn + area.sizeIn,
      bearingDeg: unit.facingDeg,
      angleDeg: getAreaAngle(area),
    },
    followedUnitId: unit.id,
  }));
  return [...bandLabels, ...areaLabels];
}

export function getGuideLabel(
  { start, end, distanceIn, radiusIn = 0 }: EdgeGuide,
  displayUnit: DisplayUnit,
): BoardLabel {
  const rimPoint = interpolatePoint(end, start, radiusIn < distanceIn ? radiusIn / distanceIn : 0);
  return {
    text: formatLength(distanceIn, displayUnit, 2),
    color: COLORS.primary,
    anchor: { kind: 'onSegment', start, end: rimPoint },
    isRequired: true,
  };
}

/** An exported image has dozens of guides, so their labels are small, and short guides choose a spot first. */
function getImageGuideLabels(guides: EdgeGuide[], displayUnit: DisplayUnit): BoardLabel[] {
  return [...guides]
    .sort((first, second) => first.distanceIn - second.distanceIn)
    .map((guide) => ({ ...getGuideLabel(guide, displayUnit), scale: IMAGE_GUIDE_SCALE }));
}

export function getSceneLabels(scene: BoardScene, preferences: Preferences, t: TFunction): BoardLabel[] {
  const { displayUnit } = preferences;
  return [
    ...getSightLabels(scene, t),
    ...getRulerLabels(scene, displayUnit),
    ...getImageGuideLabels(scene.guides, displayUnit),
    ...scene.moves.map((move) => getMoveLabel(move, preferences)),
    ...scene.ringUnits.flatMap((unit) => getRingLabels(unit, displayUnit)),
  ];
}
