import * as z from 'zod';

import { createListSchema } from './constraints';
import { dialStepSchema, pilotSchema } from './entitySchemas';
import { LIMITS } from './limits';
import { findPilot, getById, updateById } from './lookup';
import type { BoardDocument, EditContext, Pilot, Snapshot } from './types';

/** `sourceIndex` is the step's index before the edit, or null for a new step. */
const draftStepSchema = dialStepSchema.extend({ sourceIndex: z.number().nullable() });

export const pilotDraftSchema = pilotSchema
  .pick({ name: true, notes: true })
  .extend({ dialSteps: createListSchema(draftStepSchema, LIMITS.dialStepCount) });

/** The values of the Pilot form. */
export type PilotDraft = z.infer<typeof pilotDraftSchema>;

export function toPilotDraft({ name, notes, dialSteps }: Pilot): PilotDraft {
  return { name, notes, dialSteps: dialSteps.map((step, sourceIndex) => ({ ...step, sourceIndex })) };
}

function remapDialIndexes(
  snapshots: Snapshot[],
  unitId: string,
  remapIndex: (dialIndex: number) => number | null,
): Snapshot[] {
  return snapshots.map((snapshot) => ({
    ...snapshot,
    units: snapshot.units.map((state) =>
      state.unitId === unitId && state.dialIndex !== null
        ? { ...state, dialIndex: remapIndex(state.dialIndex) }
        : state,
    ),
  }));
}

/** Adds or updates the pilot of a mech. Recorded dial indexes follow their step, or become null without it. */
export function savePilot(
  document: BoardDocument,
  unitId: string,
  draft: PilotDraft,
  context: EditContext,
): BoardDocument {
  const unit = getById(document.units, unitId);
  if (unit.type !== 'mech') return document;

  function remapIndex(dialIndex: number): number | null {
    const newIndex = draft.dialSteps.findIndex((step) => step.sourceIndex === dialIndex);
    return newIndex === -1 ? null : newIndex;
  }

  const previousPilot = findPilot(document, unit);
  const pilot: Pilot = {
    id: previousPilot?.id ?? context.createId(),
    unitId,
    name: draft.name,
    dialSteps: draft.dialSteps.map(({ label, value }) => ({ label, value })),
    currentDialIndex: remapIndex(previousPilot?.currentDialIndex ?? 0) ?? 0,
    notes: draft.notes,
  };
  return {
    ...document,
    units: updateById(document.units, unitId, { pilotId: pilot.id }),
    pilots: previousPilot ? updateById(document.pilots, pilot.id, pilot) : [...document.pilots, pilot],
    snapshots: remapDialIndexes(document.snapshots, unitId, remapIndex),
  };
}

export function removePilot(document: BoardDocument, unitId: string): BoardDocument {
  if (getById(document.units, unitId).pilotId === null) return document;
  return {
    ...document,
    units: updateById(document.units, unitId, { pilotId: null }),
    pilots: document.pilots.filter((pilot) => pilot.unitId !== unitId),
    snapshots: remapDialIndexes(document.snapshots, unitId, () => null),
  };
}

export function setDialIndex(
  document: BoardDocument,
  pilotId: string,
  currentDialIndex: number,
): BoardDocument {
  return { ...document, pilots: updateById(document.pilots, pilotId, { currentDialIndex }) };
}
