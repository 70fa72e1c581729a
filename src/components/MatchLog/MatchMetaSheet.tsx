import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormChoiceField } from '@/components/Forms/FormChoiceField';
import { FormDateField } from '@/components/Forms/FormDateField';
import { FormSheet } from '@/components/Forms/FormSheet';
import { FormTextField } from '@/components/Forms/FormTextField';
import { RESULT_COLORS } from '@/constants/designTokens';
import { matchMetaSchema } from '@/domain/board/entitySchemas';
import { MATCH_RESULTS, type MatchMeta } from '@/domain/board/types';
import { useValidatedForm } from '@/hooks/useValidatedForm';

interface Props {
  title: string;
  subtitle: string;
  meta: MatchMeta;
  onSave: (meta: MatchMeta) => void;
  onClose: () => void;
}

export function MatchMetaSheet({ title, subtitle, meta, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm(matchMetaSchema, meta);
  const resultOptions = MATCH_RESULTS.map((value) => ({
    value,
    label: t(`matches.results.${value}`),
    color: RESULT_COLORS[value],
  }));

  return (
    <FormSheet form={form} title={title} subtitle={subtitle} onSubmit={onSave} onClose={onClose}>
      <FormChoiceField
        control={form.control}
        name="result"
        label={t('matches.result')}
        options={resultOptions}
      />
      <FormTextField control={form.control} name="opponentLabel" label={t('matches.opponent')} />
      <FormDateField control={form.control} name="playedOn" label={t('matches.date')} />
      <FormTextField control={form.control} name="notes" label={t('common.notes')} multiline />
    </FormSheet>
  );
}
