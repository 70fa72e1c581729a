import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@/constants/designTokens';
import { useServices } from '@/services/ServicesContext';

import { AppText } from './AppText';
import { layout } from './layoutStyles';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  description?: string;
  isOn: boolean;
  isCompact?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row, label included, is the touch target. */
export function Toggle({ label, description, isOn, isCompact = false, onChange }: Props): ReactNode {
  const { haptics } = useServices();

  function toggleValue(): void {
    haptics.playFeedback('light');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      style={layout.row}
      onPress={toggleValue}
    >
      <View style={[layout.fill, isCompact && styles.compactText]}>
        <AppText variant={isCompact ? 'control' : 'body'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant={isCompact ? 'small' : 'caption'}>{description}</AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compactText: { alignItems: 'flex-end' },
  track: { width: 46, padding: 3, borderRadius: RADII.pill, backgroundColor: COLORS.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: COLORS.text },
});
