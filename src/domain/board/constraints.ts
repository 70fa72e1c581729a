import * as z from 'zod';

import type { Limit } from './limits';
import { countCharacters } from './text';

type LimitKind = 'length' | 'number' | 'integer' | 'characterCount' | 'itemCount';

/** Rules that are not a numeric limit. */
export type RuleName =
  | 'angle'
  | 'rangeOrder'
  | 'coneAngle'
  | 'uniqueId'
  | 'reference'
  | 'pilotOnMech'
  | 'snapshotOrder'
  | 'counterOrder'
  | 'metaPresence';

/** What a rejected value must satisfy. Forms and import both word their messages from it. */
export type Constraint =
  | ({ kind: LimitKind } & Limit)
  | { kind: 'rule'; rule: RuleName }
  | { kind: 'oneOf'; values: string[] }
  | { kind: 'type'; expectedType: string };

export function isWithinLimit(value: number, limit: Limit): boolean {
  return value >= limit.min && value <= limit.max;
}

/** Returns zod refinement options that attach `constraint` to the issue. */
export function withConstraint(constraint: Constraint): { params: Constraint } {
  return { params: constraint };
}

export function createNumberSchema(kind: 'length' | 'number' | 'integer', limit: Limit): z.ZodNumber {
  return z
    .number()
    .refine(
      (value) => isWithinLimit(value, limit) && (kind !== 'integer' || Number.isInteger(value)),
      withConstraint({ kind, ...limit }),
    );
}

/** White space does not count toward `limit.min`, so a blank name is rejected. */
export function createTextSchema(limit: Limit): z.ZodString {
  return z
    .string()
    .refine(
      (text) =>
        text.trim().length >= limit.min && (text.length <= limit.max || countCharacters(text) <= limit.max),
      withConstraint({ kind: 'characterCount', ...limit }),
    );
}

/** The item count is checked first, so the items of an oversized list are never validated. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
  limit: Limit,
): z.ZodType<Item[], Item[]> {
  return z
    .custom<Item[]>(
      (value) => !Array.isArray(value) || isWithinLimit(value.length, limit),
      withConstraint({ kind: 'itemCount', ...limit }),
    )
    .pipe(z.array(itemSchema));
}

/** Returns the constraint whose violation `issue` reports. */
export function getIssueConstraint(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): Constraint {
  switch (issue.code) {
    case 'custom':
      return issue.params as Constraint;
    case 'invalid_value':
      return { kind: 'oneOf', values: issue.values.map(String) };
    case 'invalid_format':
      return { kind: 'type', expectedType: issue.format };
    case 'invalid_type':
      return { kind: 'type', expectedType: issue.expected };
    default:
      throw new Error(`No constraint is defined for zod issue code "${issue.code}"`);
  }
}
