import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/Common/StatusChip';
import { COLORS, SPACING } from '@/constants/designTokens';
import type { UnitProfile } from '@/domain/board/types';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { formatEffectArea, formatRangeBand } from '@/i18n/formatText';

interface Props extends Pick<UnitProfile, 'ranges' | 'effectAreas'> {
  rangeColor?: string;
}

export function ReachChips({ ranges, effectAreas, rangeColor }: Props): ReactNode {
  const displayUnit = useDisplayUnit();
  return (
    <View style={styles.chips}>
      {ranges.map((band, index) => (
        <StatusChip key={index} label={formatRangeBand(band, displayUnit)} color={rangeColor} keepsCase />
      ))}
      {effectAreas.map((area, index) => (
        <StatusChip
          key={index}
          label={formatEffectArea(area, displayUnit)}
          color={COLORS.effectArea}
          keepsCase
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 2 },
});
