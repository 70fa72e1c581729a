import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, getTextColor, getTint, RADII } from '@/constants/designTokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon?: IconName;
  /** A short figure, shown when there is no `icon`. */
  text?: string;
  color?: string;
}

export function IconTile({ icon, text, color = COLORS.primary }: Props): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <AppText variant="figure" color={getTextColor(color)}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
