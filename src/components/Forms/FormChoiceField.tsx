import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChoiceField } from '@/components/Common/ChoiceField';
import type { ChoiceProps } from '@/components/Common/SegmentedControl';

import type { FieldBinding } from './useTypedField';

type Props<Values extends FieldValues> = FieldBinding<Values> &
  Omit<ChoiceProps<string>, 'value' | 'onChange'>;

export function FormChoiceField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: Props<Values>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <ChoiceField<string> {...fieldProps} value={value} onChange={onChange} />;
}
