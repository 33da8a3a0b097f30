import type { z } from 'zod/v3';

/** How one store is kept under one storage key. */
export interface StoredFormat<State> {
  key: string;
  /** Raise it, and add a migration to `decodeValue`, whenever the shape of `State` changes. */
  version: number;
  schema: z.ZodType<State>;
  /** What to use when stored data cannot be read. Without it the store keeps its initial state. */
  recover?: (data: unknown) => State;
  /** The least time between two writes. Set for a state that a slider changes. */
  writeIntervalMs?: number;
}

export type DecodeResult<State> = { state: State } | { error: unknown; data: unknown };

export const SLIDER_WRITE_INTERVAL_MS = 1000;

/** Throws when `state` does not match the schema, so that invalid data is never written. */
export function encodeValue<State>(format: StoredFormat<State>, state: State): string {
  return JSON.stringify({ version: format.version, data: format.schema.parse(state) });
}

export function decodeValue<State>(format: StoredFormat<State>, text: string): DecodeResult<State> {
  let data: unknown;
  try {
    const envelope = JSON.parse(text);
    data = envelope.data;
    if (envelope.version !== format.version) {
      throw new Error(`Expected version ${format.version}, received ${envelope.version}`);
    }
    return { state: format.schema.parse(data) };
  } catch (error) {
    return { error, data };
  }
}
