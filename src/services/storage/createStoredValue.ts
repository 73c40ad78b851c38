import pLimit from 'p-limit';
import { z } from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';

const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  value: z.unknown(),
});

export class CorruptEntryError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Stored entry is corrupt: key=${key}`, { cause });
    this.name = 'CorruptEntryError';
  }
}

export interface StoredValue<Value> {
  /** Resolves to null if the key is absent. Rejects with `CorruptEntryError` if it is invalid. */
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  /** Reads and writes in one step. A corrupt entry is replaced; any other failure changes nothing. */
  update: (getNextValue: (current: Value | null) => Value) => Promise<Value>;
}

/** One validated, versioned JSON value under one key. Its operations run in call order. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const enqueue = pLimit(1);

  async function readValue(): Promise<Value | null> {
    const json = await storage.getItem(key);
    if (json === null) return null;
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
    } catch (error) {
      throw new CorruptEntryError(key, error);
    }
  }

  function writeValue(value: Value): Promise<void> {
    return storage.setItem(key, JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value }));
  }

  async function updateValue(getNextValue: (current: Value | null) => Value): Promise<Value> {
    const current = await readValue().catch((error: unknown) => {
      if (error instanceof CorruptEntryError) return null;
      throw error;
    });
    const value = getNextValue(current);
    await writeValue(value);
    return value;
  }

  return {
    read: () => enqueue(readValue),
    write: (value) => enqueue(writeValue, value),
    update: (getNextValue) => enqueue(updateValue, getNextValue),
  };
}
