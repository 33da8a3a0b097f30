import type { Services } from '@/services';
import { createPhoneClock } from '@/services/phone/clock';
import { createPhoneLog } from '@/services/phone/log';

import { type BrowserAudio, createBrowserAudio } from './browserAudio';
import { createBrowserLocale } from './browserLocale';
import { createStandIns, type StandIns } from './createStandIns';
import { createSimulation, type Simulation, type SimulationState } from './simulation';

/** The simulation and the clock offset are kept under these keys, so that they survive a reload. */
const SIMULATION_KEY = 'dev.simulation';
const CLOCK_OFFSET_KEY = 'dev.clockOffsetMs';

/** A simulated phone in the browser. The dev panel and the browser tests control it. */
export interface BrowserPhone {
  services: Services & StandIns & { audio: BrowserAudio };
  simulation: Simulation;
  /** Moves the clock. The app notices on its next tick, as after a change of the system time. */
  advanceClock(durationMs: number): void;
}

export function createBrowserPhone(): BrowserPhone {
  const stored: Partial<SimulationState> = JSON.parse(localStorage.getItem(SIMULATION_KEY) ?? '{}');
  const simulation = createSimulation(stored);
  simulation.subscribe((state) => localStorage.setItem(SIMULATION_KEY, JSON.stringify(state)));

  let clockOffsetMs = Number(localStorage.getItem(CLOCK_OFFSET_KEY));
  const standIns = createStandIns(simulation, localStorage);
  document.addEventListener('visibilitychange', () =>
    standIns.lifecycle.setForeground(!document.hidden),
  );

  return {
    simulation,
    services: {
      ...standIns,
      audio: createBrowserAudio(),
      clock: { ...createPhoneClock(), getNowMs: () => Date.now() + clockOffsetMs },
      deviceLocale: createBrowserLocale(),
      log: createPhoneLog(),
    },
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
      localStorage.setItem(CLOCK_OFFSET_KEY, String(clockOffsetMs));
    },
  };
}
