import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnitGlyph } from '@/components/Board/UnitGlyph';
import { AppText } from '@/components/Common/AppText';
import { Heading } from '@/components/Common/Heading';
import { layout } from '@/components/Common/layoutStyles';
import { Touchable } from '@/components/Common/Touchable';
import { COLORS, SIDE_COLORS, SPACING } from '@/constants/designTokens';
import type { Side, Unit } from '@/domain/board/types';
import {
  buildReportTable,
  REPORT_COLUMNS,
  type ReportCounts,
  type ReportSource,
} from '@/domain/view/reportTable';
import { joinParts } from '@/i18n/formatText';

import { ReportCells, ReportColumnHeaders } from './ReportCells';

interface Props {
  side: Side;
  current: ReportSource;
  compared: ReportSource | null;
  onShowUnit: (unit: Unit) => void;
}

export function SideReportCard({ side, current, compared, onShowUnit }: Props): ReactNode {
  const { t } = useTranslation();
  const { totals, rows } = buildReportTable(side, compared ? [current, compared] : [current]);

  function describeCounts(name: string, counts: (ReportCounts | null)[]): string {
    const columns = REPORT_COLUMNS.map(
      (column) =>
        `${t(`report.columns.${column}`)} ${counts.map((entry) => entry?.[column] ?? '–').join(' / ')}`,
    );
    return joinParts(name, ...columns, Boolean(counts[0]?.outsideZone) && t('report.outsideZone'));
  }

  return (
    <View style={[layout.card, styles.card]}>
      <View style={styles.row}>
        <View style={layout.fill}>
          <Heading level="section" color={SIDE_COLORS[side]}>
            {t('units.side', { side })}
          </Heading>
        </View>
        <ReportColumnHeaders />
      </View>
      {rows.map(({ unit, badge, counts }) => (
        <Touchable
          key={badge}
          aria-label={describeCounts(`${unit.name} ${badge}`, counts)}
          disabled={counts[0] === null}
          style={[styles.row, styles.dividedRow]}
          onPress={() => onShowUnit(unit)}
        >
          <UnitGlyph unit={unit} badge={badge} size={38} />
          <View style={layout.fill}>
            <AppText variant="control" numberOfLines={1}>
              {unit.name}
            </AppText>
            {counts.map(
              (entry, index) =>
                Boolean(entry?.outsideZone) && (
                  <AppText
                    key={index}
                    variant="small"
                    color={index === 0 ? COLORS.dangerText : COLORS.primaryText}
                  >
                    {t(index === 0 ? 'report.outsideZone' : 'report.comparedOutsideZone')}
                  </AppText>
                ),
            )}
          </View>
          <ReportCells counts={counts} />
        </Touchable>
      ))}
      <View
        accessible
        aria-label={describeCounts(t('units.side', { side }), totals)}
        style={[styles.row, styles.dividedRow]}
      >
        <AppText variant="overline" style={layout.fill}>
          {t('report.wholeSide')}
        </AppText>
        <ReportCells counts={totals} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs, backgroundColor: COLORS.background },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  dividedRow: { borderTopWidth: 1, borderTopColor: COLORS.surface },
});
