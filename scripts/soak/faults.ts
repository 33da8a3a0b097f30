import { launchSimulatedPhone, type SimulatedPhone } from '@/dev/simulatedPhone';
import { SECOND_MS } from '@/domain/time';
import { createMixer, type Mixer } from '@/dsp/createMixer';
import { BLOCK_DURATION_MS, SAMPLE_RATE } from '@/dsp/format';
import type { Figure } from '@/scripts/bench/figure';

const REPEAT_COUNT = 20;
const RECOVERY_MS = 6 * SECOND_MS;

interface Fault {
  name: string;
  isForeground: boolean;
  /** The longest silence allowed for one occurrence. */
  maximumSilenceMs: number;
  inject(phone: SimulatedPhone, mixer: Mixer, onBlock: () => void): void;
}

function createStall(durationMs: number, isForeground: boolean, maximumSilenceMs: number): Fault {
  return {
    name: `${durationMs} ms stall in the ${isForeground ? 'foreground' : 'background'}`,
    isForeground,
    maximumSilenceMs,
    inject: (phone, _mixer, onBlock) => phone.stall(durationMs, onBlock),
  };
}

const FAULTS: Fault[] = [
  createStall(500, true, 0),
  createStall(2000, false, 0),
  createStall(5000, true, 4000),
  createStall(5000, false, 2000),
  {
    name: 'a generator that throws',
    isForeground: false,
    maximumSilenceMs: 0,
    inject(_phone, mixer) {
      mixer.renderBlock = () => {
        throw new Error('Injected generator fault');
      };
    },
  },
  {
    name: 'a failed device call',
    isForeground: false,
    maximumSilenceMs: BLOCK_DURATION_MS,
    inject({ audio }) {
      audio.enqueueFailureCount = 1;
    },
  },
];

async function measureFault(fault: Fault): Promise<Figure> {
  let mixer: Mixer | undefined;
  const phone = await launchSimulatedPhone({
    startMs: Date.now(),
    createMixer: () => (mixer = createMixer({ sampleRate: SAMPLE_RATE, seed: 1 })),
  });
  phone.controllers.playback.play();
  phone.lifecycle.setForeground(fault.isForeground);
  await phone.run(RECOVERY_MS);

  let longestSilenceMs = 0;
  for (let repeat = 0; repeat < REPEAT_COUNT && mixer; repeat += 1) {
    let silenceMs = 0;
    const countSilence = (): void => {
      if (phone.audio.readOutput().every((sample) => sample === 0)) silenceMs += BLOCK_DURATION_MS;
    };
    fault.inject(phone, mixer, countSilence);
    await phone.run(RECOVERY_MS, countSilence);
    longestSilenceMs = Math.max(longestSilenceMs, silenceMs);
  }
  const name = `Silence after ${fault.name}`;
  return { name, value: longestSilenceMs, unit: 'ms', maximum: fault.maximumSilenceMs };
}

export function measureFaults(): Promise<Figure[]> {
  return Promise.all(FAULTS.map(measureFault));
}
