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
import type { BoardDocument, Snapshot } from './types';

export type ValidationResult = { ok: true; document: BoardDocument } | { ok: false; violation: Violation };

/** Every step of every turn, plus the deployment. */
const SNAPSHOT_COUNT = { min: 0, max: LIMITS.turn.max * LIMITS.step.max + 1 };

// Without a JIT, a compiled schema parses about 8 times faster.
const documentSchema = z.compile(
  z.object({
    board: boardSchema,
    terrain: createListSchema(terrainPieceSchema, LIMITS.terrainCount),
    markers: createListSchema(markerSchema, LIMITS.markerCount),
    units: createListSchema(unitSchema, LIMITS.unitCount),
    pilots: createListSchema(pilotSchema, LIMITS.unitCount),
    snapshots: createListSchema(z.unknown(), SNAPSHOT_COUNT),
    meta: matchMetaSchema.nullable(),
  }),
);
const compiledSnapshotSchema = z.compile(snapshotSchema);

function createFailure(error: z.ZodError, parentPath: Violation['path']): ValidationResult {
  const [issue] = error.issues;
  const violation = { path: [...parentPath, ...issue.path], constraint: getIssueConstraint(issue) };
  return { ok: false, violation };
}

/** Returns `value` as a document without its unknown fields, or the first violation in it. */
export function validateDocument(value: unknown): ValidationResult {
  const result = documentSchema.safeParse(value);
  if (!result.success) return createFailure(result.error, []);

  // zod collects every issue of a list, and 2 MB of invalid snapshots hold hundreds of thousands.
  const snapshots: Snapshot[] = [];
  for (const [index, json] of result.data.snapshots.entries()) {
    const snapshotResult = compiledSnapshotSchema.safeParse(json);
    if (!snapshotResult.success) return createFailure(snapshotResult.error, ['snapshots', index]);
    snapshots.push(snapshotResult.data);
  }

  const document = { ...result.data, snapshots };
  const violation = findIntegrityViolation(document);
  return violation ? { ok: false, violation } : { ok: true, document };
}
