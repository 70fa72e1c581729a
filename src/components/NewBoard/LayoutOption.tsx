import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoardThumbnail } from '@/components/Board/BoardThumbnail';
import { AppText } from '@/components/Common/AppText';
import { Icon, type IconName } from '@/components/Common/Icon';
import { layout } from '@/components/Common/layoutStyles';
import { Touchable } from '@/components/Common/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/designTokens';
import type { BoardPosition } from '@/domain/board/types';

const THUMBNAIL_SIZE = 92;

interface Props {
  label: string;
  position: BoardPosition | null;
  /** Shown while there is no `position`. */
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function LayoutOption({ label, position, icon, isSelected, onPress }: Props): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.option}
      onPress={onPress}
    >
      <View style={[styles.frame, isSelected && styles.selected]}>
        <BoardThumbnail position={position && { ...position, units: [] }} size={THUMBNAIL_SIZE} />
        {icon && !position && (
          <View style={styles.icon}>
            <Icon name={icon} size={30} color={COLORS.terrainDetail} />
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        color={isSelected ? COLORS.primary : undefined}
        numberOfLines={2}
        style={layout.centeredText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { width: THUMBNAIL_SIZE + 4, gap: SPACING.xs },
  frame: { borderRadius: RADII.control + 2, borderWidth: 2, borderColor: COLORS.transparent },
  selected: { borderColor: COLORS.primary },
  icon: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
