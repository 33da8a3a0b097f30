import type { SoundEvent } from '@/domain/sound';

import type { Bus } from './primitives/bus';
import type { Random } from './primitives/random';

export interface ModelContext {
  output: Bus;
  random: Random;
  /** `event.delaySeconds` counts from the start of the current quantum. */
  reportEvent(event: SoundEvent): void;
}

/** Adds one quantum of sound to the context's output. `intensity` is already smoothed. */
export type RenderQuantum = (intensity: number) => void;

export type CreateSoundModel = (context: ModelContext) => RenderQuantum;
