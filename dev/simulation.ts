import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WatchPairing } from '@/domain/watch';
import type { MicPermission } from '@/services/mic';
import type { AlarmPermission } from '@/services/notifications';

export const BILLING_OUTCOMES = ['succeed', 'slow', 'pending', 'cancelled', 'unavailable'] as const;

/** The state of the simulated phone and store, which decides how the stand-ins behave. */
export interface SimulationState {
  billingOutcome: (typeof BILLING_OUTCOMES)[number];
  ownership: 'notOwned' | 'pending' | 'owned';
  receiptDatesMs: number[];
  /** How the user answers a permission prompt. */
  promptAnswer: 'allow' | 'deny';
  alarmPermission: AlarmPermission;
  micPermission: MicPermission;
  watchPairing: WatchPairing;
  isStorageFailing: boolean;
  /** A storage key whose reads fail. */
  unreadableKey: string | null;
  isIconFailing: boolean;
  isMicFailing: boolean;
}

export type Simulation = StoreApi<SimulationState>;

export function createSimulation(overrides: Partial<SimulationState> = {}): Simulation {
  return createStore<SimulationState>(() => ({
    billingOutcome: 'succeed',
    ownership: 'notOwned',
    receiptDatesMs: [],
    promptAnswer: 'allow',
    alarmPermission: 'undetermined',
    micPermission: 'undetermined',
    watchPairing: 'none',
    isStorageFailing: false,
    unreadableKey: null,
    isIconFailing: false,
    isMicFailing: false,
    ...overrides,
  }));
}
