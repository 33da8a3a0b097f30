import { createRuntime, type Runtime } from '@/controllers/createRuntime';
import type { Mixer } from '@/dsp/createMixer';
import { BLOCK_DURATION_MS } from '@/dsp/format';
import type { BlockId } from '@/services/audio';

import { createFakeAudio, type FakeAudio } from './audio.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createStandIns, type StandIns } from './createStandIns';
import { createSimulation, type Simulation, type SimulationState } from './simulation';

/** More turns of the microtask queue than the longest chain of stand-in calls needs. */
const SETTLE_TURN_COUNT = 40;

export interface SimulatedPhoneOptions {
  startMs: number;
  createMixer?: () => Mixer;
  simulation?: Partial<SimulationState>;
  storedItems?: Map<string, string>;
}

/** The real runtime on stand-ins, in simulated time. For tests and the soak test. */
export interface SimulatedPhone extends Runtime, StandIns {
  audio: FakeAudio;
  clock: FakeClock;
  simulation: Simulation;
  storedItems: Map<string, string>;
  loggedErrors: string[];
  /** Lets pending promises finish. */
  settle(): Promise<void>;
  /** Plays for `durationMs`. In the background no JavaScript timer runs, as on Android. */
  run(durationMs: number, onBlock?: () => void): Promise<void>;
  /** The device plays on for `durationMs` while JavaScript is blocked. Its events arrive late. */
  stall(durationMs: number, onBlock?: () => void): void;
  /** Kills the process and launches again `afterMs` later. Storage remains. */
  relaunch(afterMs?: number): Promise<SimulatedPhone>;
}

async function settle(): Promise<void> {
  for (let turn = 0; turn < SETTLE_TURN_COUNT; turn += 1) await Promise.resolve();
}

export async function launchSimulatedPhone(
  options: SimulatedPhoneOptions,
): Promise<SimulatedPhone> {
  const simulation = createSimulation(options.simulation);
  const storedItems = new Map(options.storedItems);
  const loggedErrors: string[] = [];
  const audio = createFakeAudio();
  const clock = createFakeClock(options.startMs);
  const standIns = createStandIns(simulation, {
    getItem: (key) => storedItems.get(key) ?? null,
    setItem: (key, value) => storedItems.set(key, value),
  });
  const locale = { languageTags: ['en-US'], uses24HourClock: false, firstWeekday: 0 };
  const runtime = await createRuntime(
    {
      ...standIns,
      audio,
      clock,
      deviceLocale: {
        getPreferences: () => ({
          ...locale,
          timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        }),
      },
      log: { logError: (message, cause) => loggedErrors.push(`${message}: ${String(cause)}`) },
    },
    options.createMixer,
  );
  await settle();

  function playBlock(onBlock?: () => void): BlockId | null {
    const blockId = audio.playBlock();
    clock.nowMs += BLOCK_DURATION_MS;
    onBlock?.();
    return blockId;
  }

  function deliverEvents(blockIds: (BlockId | null)[]): void {
    const isForeground = standIns.lifecycle.isForeground();
    if (isForeground) clock.runIntervals(blockIds.length * BLOCK_DURATION_MS);
    for (const blockId of blockIds) {
      if (blockId !== null) audio.emit({ type: 'blockEnded', blockId });
    }
    for (const { id } of standIns.notifications.ringDueAlarms(clock.nowMs)) {
      if (isForeground) standIns.notifications.emit({ type: 'delivered', alarmId: id });
    }
  }

  return {
    ...runtime,
    ...standIns,
    audio,
    clock,
    simulation,
    storedItems,
    loggedErrors,
    settle,

    async run(durationMs, onBlock) {
      await settle();
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BLOCK_DURATION_MS) {
        deliverEvents([playBlock(onBlock)]);
        await Promise.resolve();
      }
      await settle();
    },

    stall(durationMs, onBlock) {
      const blockCount = Math.round(durationMs / BLOCK_DURATION_MS);
      deliverEvents(Array.from({ length: blockCount }, () => playBlock(onBlock)));
    },

    relaunch: (afterMs = 0) =>
      launchSimulatedPhone({
        ...options,
        startMs: clock.nowMs + afterMs,
        simulation: simulation.getState(),
        storedItems,
      }),
  };
}
