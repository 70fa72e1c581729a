import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RingShapes } from '@/components/Board/layers/RingLayer';
import { TokenShape } from '@/components/Board/shapes/TokenShape';
import { StaticCanvas } from '@/components/Board/StaticCanvas';
import { SvgLayer } from '@/components/Board/SvgLayer';
import { AppText } from '@/components/Common/AppText';
import { layout } from '@/components/Common/layoutStyles';
import { COLORS, RADII, SIDE_COLORS, SPACING } from '@/constants/designTokens';
import { isWithinLimit } from '@/domain/board/constraints';
import { effectAreaSchema, rangeBandSchema } from '@/domain/board/entitySchemas';
import { LIMITS } from '@/domain/board/limits';
import { expandBounds, getBoundsCenter, getCircleBounds } from '@/domain/geometry/bounds';
import { getMaxReach } from '@/domain/rules/effectAreas';
import { fitCamera, getViewportBounds } from '@/domain/view/camera';

import { ReachChips } from './ReachChips';
import type { UnitFormValues } from './useUnitForm';

const VIEWPORT = { width: 136, height: 116 };
const VIEWPORT_BOUNDS = getViewportBounds(VIEWPORT);
/** The preview spans at least this many base radii, so a unit without rings does not fill it. */
const MIN_REACH_IN_RADII = 3;

interface Props {
  control: Control<UnitFormValues>;
}

/** Draws the base, rings and areas to scale as they are typed. Rows that are not valid yet are left out. */
export function ProfilePreview({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const [type, side, typedRadiusIn, ranges, effectAreas] = useWatch({
    control,
    name: ['type', 'side', 'baseRadiusIn', 'ranges', 'effectAreas'],
  });
  const baseRadiusIn = isWithinLimit(typedRadiusIn, LIMITS.baseRadiusIn) ? typedRadiusIn : 1;
  const unit = {
    x: 0,
    y: 0,
    facingDeg: 0,
    side,
    baseRadiusIn,
    ranges: ranges.filter((band) => rangeBandSchema.safeParse(band).success),
    effectAreas: effectAreas.filter((area) => effectAreaSchema.safeParse(area).success),
  };
  const reachIn = Math.max(getMaxReach(unit), MIN_REACH_IN_RADII * baseRadiusIn);
  const camera = fitCamera(getCircleBounds(unit, reachIn), expandBounds(VIEWPORT_BOUNDS, -SPACING.sm));

  return (
    <View style={styles.frame}>
      <StaticCanvas projection={{ camera, viewport: VIEWPORT, magnification: 1 }}>
        <SvgLayer bounds={VIEWPORT_BOUNDS}>
          <RingShapes unit={unit} />
          <TokenShape
            center={getBoundsCenter(VIEWPORT_BOUNDS)}
            radius={baseRadiusIn * camera.scale}
            type={type}
            side={side}
            facingDeg={0}
          />
        </SvgLayer>
      </StaticCanvas>
      {unit.ranges.length + unit.effectAreas.length > 0 ? (
        <ReachChips ranges={unit.ranges} effectAreas={unit.effectAreas} rangeColor={SIDE_COLORS[side]} />
      ) : (
        <AppText variant="caption" style={layout.fill}>
          {t('units.previewHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    maxHeight: VIEWPORT.height,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    paddingRight: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.board,
  },
});
