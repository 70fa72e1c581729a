import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/designTokens';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { layout } from './layoutStyles';

interface Props {
  statistics: { label: string; value: number; color?: string }[];
}

export function StatTiles({ statistics }: Props): ReactNode {
  return (
    <View style={layout.tileRow}>
      {statistics.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={[layout.card, layout.fill]}>
          <Heading level="tile" color={COLORS.textMuted}>
            {label}
          </Heading>
          <AppText variant="statistic" color={color}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
