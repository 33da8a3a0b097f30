import { convertDecibelsToGain, interpolateGeometrically } from '@/domain/math';
import { createDrift } from '@/dsp/primitives/drift';
import { createHarmonicTone } from '@/dsp/primitives/harmonicTone';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

const BLADE_COUNT = 5;
const SLOWEST_REVOLUTIONS_PER_SECOND = 13.5;
const FASTEST_REVOLUTIONS_PER_SECOND = 22.5;
/** One pressure pulse for each blade that passes a strut. */
const BLADE_TONE = { level: 0.05, harmonics: [1, 0.85, 0.3, 0.2, 0.16, 0.14] };
/** The motor's core vibrates at twice the mains frequency, whatever the speed. */
const MOTOR_HUM = { level: 0.012, frequencyHz: 120, harmonics: [1, 0.35, 0.2, 0.06, 0.04, 0.02] };
/** The wake of the blades. */
const WAKE = { level: 0.058, frequencyHz: 220, q: 0.55 };
/** Air that passes the grille. */
const GRILLE = { level: 0.017, frequencyHz: 1300, q: 0.35 };
/** The blades are not perfectly matched, so the air noise pulses once a revolution. */
const IMBALANCE_DEPTH = 0.07;

/** Low to high. */
export function createBoxFan({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const bladeTone = createHarmonicTone(output);
  const motorHum = createHarmonicTone(output);
  const wake = createNoiseBand(output, random.drawSeed());
  const grille = createNoiseBand(output, random.drawSeed());
  const voltage = createDrift(random, 60, quantumSeconds);
  const wobble = createDrift(random, 0.9, quantumSeconds);
  // Uneven inflow makes each harmonic wax and wane by itself.
  const inflows = BLADE_TONE.harmonics.map((_, index) =>
    createDrift(random, 2.4 / (index + 1), quantumSeconds),
  );
  let revolutionFraction = 0;

  return (intensity) => {
    const revolutionsPerSecond =
      interpolateGeometrically(
        SLOWEST_REVOLUTIONS_PER_SECOND,
        FASTEST_REVOLUTIONS_PER_SECOND,
        intensity,
      ) *
      (1 + 0.008 * voltage.advance() + 0.003 * wobble.advance());
    revolutionFraction = (revolutionFraction + revolutionsPerSecond * quantumSeconds) % 1;
    const imbalanceGain = 1 + IMBALANCE_DEPTH * Math.sin(2 * Math.PI * revolutionFraction);
    const speed = interpolateGeometrically(0.75, 1.33, intensity);

    bladeTone.render({
      frequencyHz: BLADE_COUNT * revolutionsPerSecond,
      level: BLADE_TONE.level * speed,
      harmonics: BLADE_TONE.harmonics.map(
        (amplitude, index) =>
          amplitude * convertDecibelsToGain((1.5 + index / 2) * inflows[index].advance()),
      ),
    });
    motorHum.render(MOTOR_HUM);
    wake.render({
      type: 'bandPass',
      frequencyHz: WAKE.frequencyHz * speed,
      q: WAKE.q,
      level: WAKE.level * speed * imbalanceGain,
    });
    grille.render({
      type: 'bandPass',
      frequencyHz: GRILLE.frequencyHz * speed,
      q: GRILLE.q,
      level: GRILLE.level * speed * speed * imbalanceGain,
    });
  };
}
