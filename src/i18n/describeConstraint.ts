import type { TFunction } from 'i18next';

import type { Constraint } from '@/domain/board/constraints';
import { formatLengthLimit } from '@/domain/input/lengths';
import type { DisplayUnit } from '@/domain/preferences';

const DESCRIBED_TYPES = ['number', 'string', 'boolean', 'array', 'date', 'datetime'] as const;

/** Returns a sentence that says which values `constraint` allows. */
export function describeConstraint(constraint: Constraint, displayUnit: DisplayUnit, t: TFunction): string {
  switch (constraint.kind) {
    case 'length':
      return t('constraints.length', { ...formatLengthLimit(constraint, displayUnit), unit: displayUnit });
    case 'characterCount':
      return t(constraint.min > 0 ? 'constraints.requiredText' : 'constraints.optionalText', {
        ...constraint,
      });
    case 'rule':
      return t(`constraints.rules.${constraint.rule}`);
    case 'oneOf':
      return t('constraints.oneOf', { values: constraint.values.join(t('common.listSeparator')) });
    case 'type':
      return t(
        `constraints.types.${DESCRIBED_TYPES.find((type) => type === constraint.expectedType) ?? 'object'}`,
      );
    default:
      return t(`constraints.${constraint.kind}`, { ...constraint });
  }
}
