import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import type { TextFieldProps } from '@/components/Common/TextField';

export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Another field whose error depends on this value. */
  dependentName?: FieldPath<Values>;
}

interface TextCodec<Value> {
  formatValue: (value: Value) => string;
  parseText: (text: string) => Value;
}

type BoundProps = Pick<TextFieldProps, 'ref' | 'error' | 'onChangeText' | 'onBlur'> & { value: string };

/**
 * Binds a text field to a form value. The form holds the parsed value while the field keeps the text as
 * typed, so a field that is never edited keeps its exact stored value.
 */
export function useTypedField<Values extends FieldValues, Value>(
  { control, name, dependentName }: FieldBinding<Values>,
  { formatValue, parseText }: TextCodec<Value>,
): BoundProps {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const { ref, value, onChange, onBlur } = field;
  const [draft, setDraft] = useState<{ text: string; value: Value } | null>(null);

  function handleChangeText(text: string): void {
    const parsedValue = parseText(text);
    setDraft({ text, value: parsedValue });
    onChange(parsedValue);
  }

  return {
    ref,
    value: draft && Object.is(draft.value, value) ? draft.text : formatValue(value),
    error: fieldState.error?.message,
    onChangeText: handleChangeText,
    onBlur,
  };
}
