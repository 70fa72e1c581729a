import type { KeyValueStorage } from '@/services/types';

/** In UTF-16 code units. Each takes at most 3 UTF-8 bytes, so a row stays well under Android's 2 MB. */
export const MAX_ROW_LENGTH = 500_000;

const POINTER_PATTERN = /^parts:(\d+):(\d+)$/;
const PART_KEY_PATTERN = /^part:(\d+):\d+:(.+)$/s;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Storage for JSON objects of any length. Calls must not overlap. */
export interface SplitStorage extends KeyValueStorage {
  /** Removes the parts that an interrupted write left, except those of keys for which `isKeyBusy` holds. */
  removeOrphanedParts: (isKeyBusy: (key: string) => boolean) => Promise<void>;
}

interface Part {
  partKey: string;
  ownerKey: string;
  generation: number;
}

function getPartKey(ownerKey: string, generation: number, partIndex: number): string {
  return `part:${generation}:${partIndex}:${ownerKey}`;
}

function parsePointer(row: string | null): { generation: number; partCount: number } | null {
  const match = row?.match(POINTER_PATTERN);
  return match ? { generation: Number(match[1]), partCount: Number(match[2]) } : null;
}

function splitValue(value: string): string[] {
  const rows: string[] = [];
  let start = 0;
  while (start < value.length) {
    const maxEnd = start + MAX_ROW_LENGTH;
    const splitsSurrogatePair = (value.codePointAt(maxEnd - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
    const end = splitsSurrogatePair ? maxEnd - 1 : maxEnd;
    rows.push(value.slice(start, end));
    start = end;
  }
  return rows;
}

/**
 * Stores a long value as a new generation of parts, then replaces the key's row with a pointer to them.
 * That one write commits the value, so an interruption leaves either the previous or the new value.
 */
export function createSplitStorage(storage: KeyValueStorage): SplitStorage {
  async function listParts(): Promise<Part[]> {
    return (await storage.getAllKeys()).flatMap((partKey) => {
      const match = partKey.match(PART_KEY_PATTERN);
      return match ? [{ partKey, generation: Number(match[1]), ownerKey: match[2] }] : [];
    });
  }

  async function listPartsOf(key: string): Promise<Part[]> {
    return (await listParts()).filter((part) => part.ownerKey === key);
  }

  async function removeParts(parts: Part[]): Promise<void> {
    for (const { partKey } of parts) await storage.removeItem(partKey);
  }

  /** Resolves to the pointer to the written parts. A failure releases the space that they took. */
  async function writeParts(key: string, value: string, generation: number): Promise<string> {
    const rows = splitValue(value);
    try {
      for (const [partIndex, row] of rows.entries()) {
        await storage.setItem(getPartKey(key, generation, partIndex), row);
      }
    } catch (error) {
      await removeParts((await listPartsOf(key)).filter((part) => part.generation === generation));
      throw error;
    }
    return `parts:${generation}:${rows.length}`;
  }

  async function setItem(key: string, value: string): Promise<void> {
    const previousParts = await listPartsOf(key);
    const generation = Math.max(0, ...previousParts.map((part) => part.generation)) + 1;
    const row = value.length > MAX_ROW_LENGTH ? await writeParts(key, value, generation) : value;
    // On iOS a rejected write can still take effect, so a failure here must keep both generations.
    await storage.setItem(key, row);
    await removeParts(previousParts);
  }

  /** A value ends at its first missing part, so the caller finds truncated JSON and not a read error. */
  async function getItem(key: string): Promise<string | null> {
    const row = await storage.getItem(key);
    const pointer = parsePointer(row);
    if (!pointer) return row;

    const rows: string[] = [];
    for (let partIndex = 0; partIndex < pointer.partCount; partIndex += 1) {
      const partRow = await storage.getItem(getPartKey(key, pointer.generation, partIndex));
      if (partRow === null) break;
      rows.push(partRow);
    }
    return rows.join('');
  }

  async function removeItem(key: string): Promise<void> {
    await storage.removeItem(key);
    await removeParts(await listPartsOf(key));
  }

  async function removeOrphanedParts(isKeyBusy: (key: string) => boolean): Promise<void> {
    const parts = await listParts();
    for (const key of new Set(parts.map((part) => part.ownerKey))) {
      if (isKeyBusy(key)) continue;
      const row = await storage.getItem(key);
      const pointer = parsePointer(row);
      const hasCorruptPointer = row !== null && !pointer && !row.startsWith('{');
      if (hasCorruptPointer) continue;
      await removeParts(
        parts.filter((part) => part.ownerKey === key && part.generation !== pointer?.generation),
      );
    }
  }

  return { getItem, setItem, removeItem, getAllKeys: () => storage.getAllKeys(), removeOrphanedParts };
}
