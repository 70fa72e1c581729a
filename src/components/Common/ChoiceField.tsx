import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { FieldGroup } from './FieldGroup';
import { SegmentedControl, type ChoiceProps } from './SegmentedControl';

export interface ChoiceFieldProps<Value> extends ChoiceProps<Value> {
  style?: StyleProp<ViewStyle>;
}

/** A segmented control with its label shown. */
export function ChoiceField<Value extends string | number>({
  style,
  ...choiceProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <FieldGroup label={choiceProps.label} style={style}>
      <SegmentedControl {...choiceProps} />
    </FieldGroup>
  );
}
