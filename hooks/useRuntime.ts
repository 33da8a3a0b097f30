import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Controllers } from '@/controllers/createControllers';
import type { Runtime } from '@/controllers/createRuntime';
import type { States } from '@/stores';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useControllers(): Controllers {
  return useRuntime().controllers;
}

/** `selector` must return a primitive or a part of the state, never a new object. */
export function useAppStore<Name extends keyof States, Value>(
  name: Name,
  selector: (state: States[Name]) => Value,
): Value {
  return useStore(useRuntime().stores[name], selector as (state: unknown) => Value);
}
