import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { snapshotSchema } from '@/domain/board/entitySchemas';
import type { TurnStep } from '@/domain/timeline/turnStep';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { formatTurnStep } from '@/i18n/formatText';

import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

const noteFormSchema = snapshotSchema.pick({ note: true });

interface Props {
  turnStep: TurnStep;
  note: string;
  onSave: (note: string) => void;
  onClose: () => void;
}

export function NoteSheet({ turnStep, note, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm(noteFormSchema, { note });

  return (
    <FormSheet
      form={form}
      title={t('notes.title')}
      subtitle={formatTurnStep(turnStep, t)}
      onSubmit={(values) => onSave(values.note)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t('notes.note')}
        placeholder={t('notes.placeholder')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
