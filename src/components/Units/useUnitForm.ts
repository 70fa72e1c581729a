import type { UseFormReturn } from 'react-hook-form';

import { unitProfileSchema, unitSchema } from '@/domain/board/entitySchemas';
import type { Side, UnitProfile } from '@/domain/board/types';
import { toUnitProfile } from '@/domain/board/unitEdits';
import { useValidatedForm } from '@/hooks/useValidatedForm';

export type UnitFormValues = UnitProfile & { side: Side };

const unitFormSchema = unitProfileSchema.extend({ side: unitSchema.shape.side });

/** The form of a placed unit or a template. For a template, `side` only colours the preview. */
export function useUnitForm(profile: UnitProfile, side: Side = 'A'): UseFormReturn<UnitFormValues> {
  return useValidatedForm(unitFormSchema, { ...toUnitProfile(profile), side });
}
