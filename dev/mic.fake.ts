import { createEmitter } from '@/domain/events';
import { type Mic, MIC_SAMPLE_RATE, type MicEvent } from '@/services/mic';

import type { Simulation } from './simulation';
import { createSyntheticCry } from './syntheticCry';

export interface FakeMic extends Mic {
  isListening: boolean;
  /** Delivers a synthetic cry, if the microphone is listening. */
  simulateCry(): void;
  emit(event: MicEvent): void;
}

export function createFakeMic(simulation: Simulation, isForeground: () => boolean): FakeMic {
  const mic: FakeMic = {
    ...createEmitter<MicEvent>(),
    isListening: false,
    getPermission: async () => simulation.getState().micPermission,
    async requestPermission() {
      const { micPermission, promptAnswer } = simulation.getState();
      if (micPermission === 'undetermined') {
        simulation.setState({ micPermission: promptAnswer === 'allow' ? 'granted' : 'denied' });
      }
      return simulation.getState().micPermission;
    },
    openPermissionSettings: async () => simulation.setState({ micPermission: 'granted' }),
    async start() {
      if (!isForeground()) throw new Error('Recording cannot start in the background');
      if (simulation.getState().isMicFailing) throw new Error('Simulated microphone failure');
      mic.isListening = true;
    },
    async stop() {
      mic.isListening = false;
    },
    simulateCry() {
      if (mic.isListening)
        mic.emit({ type: 'samples', samples: createSyntheticCry(MIC_SAMPLE_RATE) });
    },
  };
  return mic;
}
