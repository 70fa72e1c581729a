import type { TFunction } from 'i18next';

import type { ChoiceOption } from '@/components/Common/SegmentedControl';
import { SIDE_COLORS } from '@/constants/designTokens';
import { SIDES, type Side } from '@/domain/board/types';

export function getSideOptions(t: TFunction): ChoiceOption<Side>[] {
  return SIDES.map((side) => ({ value: side, label: t('units.side', { side }), color: SIDE_COLORS[side] }));
}
