import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { layout } from '@/components/Common/layoutStyles';
import { RADII, SPACING, THREAT_LEVELS } from '@/constants/designTokens';

export function ThreatLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('threat.legend')} style={layout.row}>
      {THREAT_LEVELS.map(({ label, color }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 14, height: 14, borderRadius: RADII.chip },
});
