import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnitGlyph } from '@/components/Board/UnitGlyph';
import { layout } from '@/components/Common/layoutStyles';
import { ListRow } from '@/components/Common/ListRow';
import { COLORS, RADII } from '@/constants/designTokens';
import type { Side, UnitTemplate } from '@/domain/board/types';
import { formatLength } from '@/domain/input/lengths';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { joinParts } from '@/i18n/formatText';

import { ReachChips } from './ReachChips';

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
  const displayUnit = useDisplayUnit();
  const description = joinParts(
    t(`units.types.${template.type}`),
    t('units.moveValue', { limit: formatLength(template.moveIn, displayUnit), unit: displayUnit }),
  );
  const glyph = (
    <View style={styles.glyph}>
      <UnitGlyph unit={{ type: template.type, side }} size={50} />
    </View>
  );

  return (
    <ListRow
      {...rowProps}
      title={template.name}
      description={description}
      leading={glyph}
      style={layout.card}
    >
      <ReachChips ranges={template.ranges} effectAreas={template.effectAreas} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  glyph: { padding: 3, borderRadius: RADII.card, backgroundColor: COLORS.background },
});
