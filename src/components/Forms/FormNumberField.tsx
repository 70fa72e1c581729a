import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/Common/TextField';
import { useQuantityFormat, type Quantity } from '@/hooks/useQuantityFormat';

import { useTypedField, type FieldBinding } from './useTypedField';

interface Props<Values extends FieldValues> extends FieldBinding<Values>, TextFieldProps {
  quantity?: Quantity;
}

export function FormNumberField<Values extends FieldValues>({
  control,
  name,
  dependentName,
  quantity = 'length',
  ...fieldProps
}: Props<Values>): ReactNode {
  const format = useQuantityFormat(quantity);
  const boundProps = useTypedField({ control, name, dependentName }, format);

  return (
    <TextField
      {...fieldProps}
      {...boundProps}
      inputMode={quantity === 'integer' ? 'numeric' : 'decimal'}
      selectTextOnFocus
      isMonospaced
      suffix={format.suffix}
    />
  );
}
