import type { ReactNode } from 'react';

import { FieldGroup } from './FieldGroup';
import { SegmentedControl, type ChoiceProps } from './SegmentedControl';

/** A segmented control with its label shown. */
export function ChoiceField<Value extends string | number>(props: ChoiceProps<Value>): ReactNode {
  return (
    <FieldGroup label={props.label}>
      <SegmentedControl {...props} />
    </FieldGroup>
  );
}
