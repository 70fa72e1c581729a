import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';

interface Props {
  label: string;
  value: string;
}

export function DistanceReadout({ label, value }: Props): ReactNode {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.readout}>
      <AppText variant="overline">{label}</AppText>
      <AppText variant="figure">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'flex-end' },
});
