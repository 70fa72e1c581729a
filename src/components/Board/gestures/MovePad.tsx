import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Common/Icon';
import { COLORS, RADII, SHADOWS } from '@/constants/designTokens';
import type { Size } from '@/domain/geometry/bounds';
import type { ScreenPoint } from '@/domain/view/camera';

import { useDragState, type BoardDrag } from './DragContext';

export const MOVE_PAD_SIZE: Size = { width: 72, height: 44 };

export interface MovePadProps {
  label: string;
  createDrag: () => BoardDrag;
  onPress: () => void;
}

export function isOnMovePad({ x, y }: ScreenPoint, viewport: Size): boolean {
  return (
    Math.abs(x - viewport.width / 2) <= MOVE_PAD_SIZE.width / 2 && y >= viewport.height - MOVE_PAD_SIZE.height
  );
}

/**
 * Dragging from the pad moves the selected unit, so the thumb neither reaches for it nor covers it. The
 * board's own gesture handles the pad's touches, which lets a second finger cancel this drag too.
 */
export function MovePad({ label, onPress }: MovePadProps): ReactNode {
  const isHeld = useDragState(({ drag }) => drag?.unitId !== undefined);
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      style={[styles.pad, isHeld && styles.held]}
      onAccessibilityAction={onPress}
    >
      <Icon name="arrow-all" color={isHeld ? COLORS.background : COLORS.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    ...MOVE_PAD_SIZE,
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.primary,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
  held: { backgroundColor: COLORS.primary },
});
