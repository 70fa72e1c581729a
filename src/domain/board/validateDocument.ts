import * as z from 'zod';

import { createListSchema, getIssueConstraint } from './constraints';
import { findIntegrityViolation, type Violation } from './documentIntegrity';
import {
  boardSchema,
  markerSchema,
  matchMetaSchema,
  pilotSchema,
  snapshotSchema,
  terrainPieceSchema,
  unitSchema,
} from './entitySchemas';
import { LIMITS } from './limits';
import type { BoardDocument } from './types';

export type ValidationResult = { ok: true; document: BoardDocument } | { ok: false; violation: Violation };

/** Every step of every turn, plus the deployment. */
const SNAPSHOT_COUNT = { min: 0, max: LIMITS.turn.max * LIMITS.step.max + 1 };

const documentSchema = z.object({
  board: boardSchema,
  terrain: createListSchema(terrainPieceSchema, LIMITS.terrainCount),
  markers: createListSchema(markerSchema, LIMITS.markerCount),
  units: createListSchema(unitSchema, LIMITS.unitCount),
  pilots: createListSchema(pilotSchema, LIMITS.unitCount),
  snapshots: createListSchema(snapshotSchema, SNAPSHOT_COUNT),
  meta: matchMetaSchema.nullable(),
});

/** Returns `value` as a document without its unknown fields, or the first violation in it. */
export function validateDocument(value: unknown): ValidationResult {
  const result = documentSchema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    return { ok: false, violation: { path: issue.path, constraint: getIssueConstraint(issue) } };
  }
  const violation = findIntegrityViolation(result.data);
  return violation ? { ok: false, violation } : { ok: true, document: result.data };
}
