import * as z from 'zod';

import type { KeyValueStorage } from '@/services/types';

const STORAGE_VERSION = 1;

const envelopeSchema = z.looseObject({ version: z.int().min(1) });

type UnreadableStatus = 'corrupt' | 'newerVersion';

type ReadResult<Value> = { status: 'ready'; value: Value } | { status: 'missing' | UnreadableStatus };

/** Describes values that are stored as the JSON `{ version, [fieldName]: value }`. */
export interface ValueFormat<Value> {
  fieldName: string;
  /** Returns undefined when `json` is not a valid value. */
  parseValue: (json: unknown) => Value | undefined;
  /** A write rejects when the stored value has one of these statuses. */
  protectedStatuses: UnreadableStatus[];
}

interface VersionedStorage<Value> {
  /** Rejects only on a read error. */
  readValue: (key: string) => Promise<ReadResult<Value>>;
  writeValue: (key: string, value: Value) => Promise<void>;
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function parseStoredText<Value>(text: string | null, format: ValueFormat<Value>): ReadResult<Value> {
  if (text === null) return { status: 'missing' };
  const envelope = parseEnvelope(text);
  if (!envelope) return { status: 'corrupt' };
  if (envelope.version > STORAGE_VERSION) return { status: 'newerVersion' };
  const value = format.parseValue(envelope[format.fieldName]);
  return value === undefined ? { status: 'corrupt' } : { status: 'ready', value };
}

export function createVersionedStorage<Value>(
  storage: KeyValueStorage,
  format: ValueFormat<Value>,
): VersionedStorage<Value> {
  const writableKeys = new Set<string>();

  async function readValue(key: string): Promise<ReadResult<Value>> {
    const result = parseStoredText(await storage.getItem(key), format);
    if (format.protectedStatuses.some((status) => status === result.status)) writableKeys.delete(key);
    else writableKeys.add(key);
    return result;
  }

  async function writeValue(key: string, value: Value): Promise<void> {
    if (!writableKeys.has(key)) await readValue(key);
    if (!writableKeys.has(key)) throw new Error(`Refusing to overwrite the unreadable value of key "${key}"`);
    await storage.setItem(key, JSON.stringify({ version: STORAGE_VERSION, [format.fieldName]: value }));
  }

  return { readValue, writeValue };
}
