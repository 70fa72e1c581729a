import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/Common/TextField';
import type { Limit } from '@/domain/board/limits';
import { countCharacters } from '@/domain/board/text';

import { useTypedField, type FieldBinding } from './useTypedField';

interface Props<Values extends FieldValues> extends FieldBinding<Values>, TextFieldProps {
  /** Shows a character count against this limit once the field has text. */
  lengthLimit?: Limit;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  lengthLimit,
  ...fieldProps
}: Props<Values>): ReactNode {
  const boundProps = useTypedField<Values, string>(
    { control, name },
    { formatValue: String, parseText: (text) => text.trim() },
  );
  const characterCount = countCharacters(boundProps.value);
  const suffix = lengthLimit && characterCount > 0 ? `${characterCount}/${lengthLimit.max}` : undefined;

  return <TextField {...fieldProps} {...boundProps} suffix={suffix} />;
}
