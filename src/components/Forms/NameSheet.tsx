import type { ReactNode } from 'react';
import * as z from 'zod';

import { createTextSchema } from '@/domain/board/constraints';
import type { Limit } from '@/domain/board/limits';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

interface Props {
  title: string;
  fieldLabel: string;
  name: string;
  lengthLimit: Limit;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({ title, fieldLabel, name, lengthLimit, onSave, onClose }: Props): ReactNode {
  const form = useValidatedForm(z.object({ name: createTextSchema(lengthLimit) }), { name });
  return (
    <FormSheet form={form} title={title} onSubmit={(values) => onSave(values.name)} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={fieldLabel}
        lengthLimit={lengthLimit}
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
