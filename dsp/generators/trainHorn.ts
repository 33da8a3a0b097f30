import { createHarmonicTone } from '@/dsp/primitives/harmonicTone';
import type { ModelContext } from '@/dsp/soundModel';

interface TrainHorn {
  /** Starts one blast, unless one is sounding. */
  startBlast(): void;
  render(): void;
}

/** Three chimes in a minor chord. Distance has taken most of their upper harmonics. */
const CHIME_FREQUENCIES_HZ = [311, 370, 466];
const HARMONICS = [1, 0.6, 0.3, 0.12, 0.05, 0.02];
const LEVEL = 0.016;
const ATTACK_SECONDS = 0.5;
const RELEASE_SECONDS = 1.6;
/** The pitch sags as the air pressure falls. */
const PITCH_SAG = 0.015;

export function createTrainHorn({ output, random }: ModelContext): TrainHorn {
  const chimes = CHIME_FREQUENCIES_HZ.map(() => createHarmonicTone(output));
  let elapsedSeconds = 0;
  let durationSeconds = 0;
  let pitch = 1;

  return {
    startBlast() {
      if (elapsedSeconds < durationSeconds) return;
      elapsedSeconds = 0;
      durationSeconds = random.drawUniform(2.8, 4);
      pitch = random.drawUniform(0.92, 1.05);
    },
    render() {
      if (elapsedSeconds >= durationSeconds) return;
      elapsedSeconds = Math.min(durationSeconds, elapsedSeconds + output.quantumSeconds);
      const envelope = Math.min(
        1,
        elapsedSeconds / ATTACK_SECONDS,
        (durationSeconds - elapsedSeconds) / RELEASE_SECONDS,
      );
      chimes.forEach((chime, index) =>
        chime.render({
          frequencyHz: CHIME_FREQUENCIES_HZ[index] * pitch * (1 - PITCH_SAG * (1 - envelope)),
          level: LEVEL * envelope * envelope,
          harmonics: HARMONICS,
        }),
      );
    },
  };
}
