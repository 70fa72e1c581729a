import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FITTED_LINE } from '@/components/Common/AppText';
import { Icon, type IconName } from '@/components/Common/Icon';
import { COLORS, SPACING } from '@/constants/designTokens';
import { REPORT_COLUMNS, type ReportColumn, type ReportCounts } from '@/domain/view/reportTable';

const COLUMN_ICONS: Record<ReportColumn, { name: IconName; color: string }> = {
  targets: { name: 'crosshairs', color: COLORS.success },
  threatsNow: { name: 'radar', color: COLORS.danger },
  threatsAfterMove: { name: 'run-fast', color: COLORS.warning },
  objectives: { name: 'flag-variant-outline', color: COLORS.objective },
};

export function ReportColumnHeaders(): ReactNode {
  const { t } = useTranslation();
  return REPORT_COLUMNS.map((column) => (
    <View key={column} aria-hidden style={[styles.cell, styles.header]}>
      <Icon {...COLUMN_ICONS[column]} size={18} />
      <AppText variant="small" {...FITTED_LINE}>
        {t(`report.shortColumns.${column}`)}
      </AppText>
    </View>
  ));
}

interface Props {
  /** The counts of this board, then those of the compared one. Null where the unit is absent or destroyed. */
  counts: (ReportCounts | null)[];
}

export function ReportCells({ counts }: Props): ReactNode {
  return REPORT_COLUMNS.map((column) => (
    <View key={column} style={[styles.cell, styles.values]}>
      {counts.map((entry, index) => (
        <AppText
          key={index}
          variant={index === 0 ? 'figure' : 'mono'}
          color={index === 0 ? COLORS.text : COLORS.primaryText}
        >
          {`${index === 0 ? '' : '/'}${entry?.[column] ?? '–'}`}
        </AppText>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  cell: { width: 48, alignItems: 'center', justifyContent: 'center' },
  header: { paddingVertical: SPACING.xs },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
