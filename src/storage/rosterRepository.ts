import * as z from 'zod';

import { unitTemplateSchema } from '@/domain/board/entitySchemas';
import type { UnitTemplate } from '@/domain/board/types';
import type { KeyValueStorage } from '@/services/types';

import { createVersionedStorage, type ValueFormat } from './versionedStorage';
import type { WriteQueue } from './writeQueue';

const ROSTER_KEY = 'roster';

const ROSTER_FORMAT: ValueFormat<UnitTemplate[]> = {
  fieldName: 'templates',
  parseValue: (json) => z.array(unitTemplateSchema).safeParse(json).data,
  protectedStatuses: ['corrupt', 'newerVersion'],
};

export interface RosterRepository {
  /** Resolves to null when no roster was ever saved. Rejects when the stored roster is unreadable. */
  loadRoster: () => Promise<UnitTemplate[] | null>;
  saveRoster: (templates: UnitTemplate[]) => void;
  /** Like `saveRoster`, but also replaces an unreadable roster. Call it only after the user has confirmed. */
  replaceRoster: (templates: UnitTemplate[]) => void;
}

export function createRosterRepository(storage: KeyValueStorage, queue: WriteQueue): RosterRepository {
  const { readValue, writeValue } = createVersionedStorage(storage, ROSTER_FORMAT);
  let latestTemplates: UnitTemplate[] | null = null;
  let isReplacementPending = false;

  async function loadRoster(): Promise<UnitTemplate[] | null> {
    if (latestTemplates) return latestTemplates;
    const result = await queue.runExclusive(() => readValue(ROSTER_KEY));
    if (result.status === 'ready') return result.value;
    if (result.status === 'missing') return null;
    throw new Error(`The value of key "${ROSTER_KEY}" has status "${result.status}"`);
  }

  function saveRoster(templates: UnitTemplate[]): void {
    latestTemplates = templates;
    queue.enqueueWrite(ROSTER_KEY, async () => {
      if (isReplacementPending) await storage.removeItem(ROSTER_KEY);
      isReplacementPending = false;
      await writeValue(ROSTER_KEY, templates);
    });
  }

  function replaceRoster(templates: UnitTemplate[]): void {
    isReplacementPending = true;
    saveRoster(templates);
  }

  return { loadRoster, saveRoster, replaceRoster };
}
