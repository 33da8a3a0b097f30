import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock';
import type { Storage } from '@/services/storage';

import { decodeValue, encodeValue, type StoredFormat } from './storedFormat';

const RETRY_INTERVAL_MS = 10_000;

export type StorageFailure = 'loadFailed' | 'dataUnreadable' | 'saveFailed';

export interface PersistOptions {
  storage: Storage;
  clock: Clock;
  onFailure(failure: StorageFailure, key: string, cause: unknown): void;
  /** Called when a write succeeds after one that failed. */
  onRecovery(): void;
}

export interface PersistedStore {
  /** Writes an unsaved change once its write or retry interval has passed. */
  writeIfDue(): void;
  /** Writes an unsaved change without waiting for its interval. */
  flush(): void;
  isFailing(): boolean;
}

/** Loads `store` from storage, and from then on writes each change back. Never rejects. */
export async function persistStore<State>(
  store: StoreApi<State>,
  format: StoredFormat<State>,
  { storage, clock, onFailure, onRecovery }: PersistOptions,
): Promise<PersistedStore> {
  let isLoaded = false;
  /** Unreadable stored text, until a copy of it is safely written. */
  let textToBackUp: string | null = null;
  let hasUnsavedChange = false;
  let isWriting = false;
  let isFailing = false;
  let lastWriteAtMs = -Infinity;

  function recoverState(data: unknown): void {
    if (format.recover) store.setState(format.recover(data), true);
  }

  async function loadState(): Promise<void> {
    const text = await storage.getItem(format.key);
    isLoaded = true;
    if (text === null) return;

    const result = decodeValue(format, text);
    if ('state' in result) return store.setState(result.state, true);
    textToBackUp = text;
    hasUnsavedChange = true;
    recoverState(result.data);
    onFailure('dataUnreadable', format.key, result.error);
  }

  async function writeState(): Promise<void> {
    if (!isLoaded) throw new Error(`Key "${format.key}" did not load, so it is not overwritten`);
    if (textToBackUp !== null) {
      await storage.setItem(`${format.key}.backup.${clock.getNowMs()}`, textToBackUp);
      textToBackUp = null;
    }
    await storage.setItem(format.key, encodeValue(format, store.getState()));
  }

  function handleWriteSuccess(): void {
    const wasFailing = isFailing;
    isWriting = false;
    isFailing = false;
    if (wasFailing) onRecovery();
    writeIfDue();
  }

  function handleWriteFailure(cause: unknown): void {
    if (!isFailing) onFailure('saveFailed', format.key, cause);
    isWriting = false;
    isFailing = true;
    hasUnsavedChange = true;
  }

  function writeIfDue(): void {
    const intervalMs = isFailing ? RETRY_INTERVAL_MS : (format.writeIntervalMs ?? 0);
    const isDue = Math.abs(clock.getNowMs() - lastWriteAtMs) >= intervalMs;
    if (!hasUnsavedChange || isWriting || !isDue) return;
    hasUnsavedChange = false;
    isWriting = true;
    lastWriteAtMs = clock.getNowMs();
    writeState().then(handleWriteSuccess, handleWriteFailure);
  }

  function flush(): void {
    lastWriteAtMs = -Infinity;
    writeIfDue();
  }

  await loadState().catch((cause: unknown) => {
    recoverState(undefined);
    onFailure('loadFailed', format.key, cause);
  });
  store.subscribe(() => {
    hasUnsavedChange = true;
    writeIfDue();
  });
  writeIfDue();
  return { writeIfDue, flush, isFailing: () => isFailing };
}
