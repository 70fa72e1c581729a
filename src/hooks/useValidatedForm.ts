import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { getIssueConstraint } from '@/domain/board/constraints';
import { describeConstraint } from '@/i18n/describeConstraint';

import { useDisplayUnit } from './useDisplayUnit';

/** Returns a form validated by a domain `schema`, with errors in the user's language and length unit. */
export function useValidatedForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  const { t } = useTranslation();
  const displayUnit = useDisplayUnit();

  return useForm<Values>({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(schema, {
      error: (issue) => describeConstraint(getIssueConstraint(issue), displayUnit, t),
    }),
  });
}
