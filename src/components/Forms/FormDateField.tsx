import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/Common/TextField';
import { parseDate } from '@/domain/input/parseDate';

import { useTypedField, type FieldBinding } from './useTypedField';

/** Returns the ISO date, or an empty string, which the schema rejects. */
function toIsoDate(text: string): string {
  const result = parseDate(text);
  return result.ok ? result.isoDate : '';
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Values> & TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const boundProps = useTypedField({ control, name }, { formatValue: String, parseText: toIsoDate });
  const result = parseDate(boundProps.value);
  const error = boundProps.error && !result.ok ? t(`dates.errors.${result.error}`) : undefined;

  return (
    <TextField
      {...fieldProps}
      {...boundProps}
      keyboardType="numbers-and-punctuation"
      isMonospaced
      error={error}
    />
  );
}
