import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COLORS, SPACING } from '@/constants/designTokens';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';

interface Props {
  icon?: IconName;
  /** SVG elements drawn in place of `icon`, with the origin at the centre of a 200-unit square. */
  drawing?: ReactNode;
  color?: string;
  title: string;
  message: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  drawing,
  color = COLORS.sideA,
  title,
  message,
  children,
}: Props): ReactNode {
  const pictureSize = useIsShortScreen() ? 150 : 200;

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View aria-hidden style={[styles.picture, { width: pictureSize, height: pictureSize }]}>
        <Svg width="100%" height="100%" viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
          <Circle
            r={94}
            fill={color}
            fillOpacity={0.05}
            stroke={color}
            strokeOpacity={0.2}
            strokeDasharray="4 5"
          />
          <Circle r={65} fill="none" stroke={color} strokeOpacity={0.3} strokeWidth={1.5} />
          <Circle
            r={37}
            fill={color}
            fillOpacity={0.06}
            stroke={color}
            strokeOpacity={0.5}
            strokeWidth={1.5}
          />
          {drawing}
        </Svg>
        {icon && <Icon name={icon} size={pictureSize * 0.19} color={color} />}
      </View>
      <Heading level="screen" isCentered>
        {title}
      </Heading>
      <AppText variant="paragraph" style={[layout.centeredText, styles.column]}>
        {message}
      </AppText>
      {children !== undefined && <View style={[styles.column, styles.actions]}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  picture: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.sm },
  column: { width: '100%', maxWidth: 330 },
  actions: { gap: SPACING.md, marginTop: SPACING.md },
});
