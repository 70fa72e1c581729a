import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props extends ViewProps {
  label: string;
  valueText: string;
  onAdjust: (change: 1 | -1) => void;
}

/** A control that screen reader users change by swiping up or down. */
export function AdjustableView({ label, valueText, onAdjust, ...viewProps }: Props): ReactNode {
  return (
    <View
      {...viewProps}
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={(event) => onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
    />
  );
}
