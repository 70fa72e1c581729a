import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnitGlyph } from '@/components/Board/UnitGlyph';
import { layout } from '@/components/Common/layoutStyles';
import { ListRow } from '@/components/Common/ListRow';
import { StatusChip } from '@/components/Common/StatusChip';
import { COLORS, RADII, SPACING } from '@/constants/designTokens';
import type { Side, UnitTemplate } from '@/domain/board/types';
import { formatLength } from '@/domain/input/lengths';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { formatEffectArea, formatRangeBand, joinParts } from '@/i18n/formatText';

interface Props {
  template: UnitTemplate;
  side?: Side;
  label?: string;
  trailing: ReactNode;
  isDisabled?: boolean;
  onPress: () => void;
}

export function TemplateCard({ template, side = 'A', ...rowProps }: Props): ReactNode {
  const { t } = useTranslation();
  const unit = useDisplayUnit();
  const glyph = (
    <View style={styles.glyph}>
      <UnitGlyph unit={{ type: template.type, side }} size={50} />
    </View>
  );

  return (
    <ListRow
      {...rowProps}
      title={template.name}
      description={joinParts(
        t(`units.types.${template.type}`),
        t('units.moveValue', { limit: formatLength(template.moveIn, unit), unit }),
      )}
      leading={glyph}
      style={layout.card}
    >
      <View style={styles.chips}>
        {template.ranges.map((band, index) => (
          <StatusChip key={index} label={formatRangeBand(band, unit)} keepsCase />
        ))}
        {template.effectAreas.map((area, index) => (
          <StatusChip key={index} label={formatEffectArea(area, unit)} color={COLORS.effectArea} keepsCase />
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  glyph: { padding: 3, borderRadius: RADII.card, backgroundColor: COLORS.background },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 2 },
});
