import { convertDecibelsToGain, interpolateGeometrically } from '@/domain/math';
import { createDrift } from '@/dsp/primitives/drift';
import { createHarmonicTone } from '@/dsp/primitives/harmonicTone';
import { createNoiseBand } from '@/dsp/primitives/noiseBand';
import type { ModelContext, RenderQuantum } from '@/dsp/soundModel';

const BLADE_COUNT = 5;
/** At the middle setting. */
const REVOLUTIONS_PER_SECOND = 17.5;
/** One pressure pulse for each blade that passes a strut. */
const BLADE_TONE = { level: 0.076, harmonics: [1, 0.85, 0.28, 0.17, 0.14, 0.14] };
/** The motor's core vibrates at twice the mains frequency, whatever the speed. */
const MOTOR_HUM = { level: 0.016, frequencyHz: 120, harmonics: [1, 0.35, 0.25, 0.08, 0.05, 0.03] };
/** The turbulent wake of the blades. */
const AIR = { level: 0.039, frequencyHz: 150, q: 0.55 };
/** The blades are not perfectly matched, so the air noise pulses once a revolution. */
const IMBALANCE_DEPTH = 0.08;

/** Low to high. */
export function createBoxFan({ output, random }: ModelContext): RenderQuantum {
  const { quantumSeconds } = output;
  const bladeTone = createHarmonicTone(output);
  const motorHum = createHarmonicTone(output);
  const air = createNoiseBand(output, random);
  const voltage = createDrift(random, 60, quantumSeconds);
  const wobble = createDrift(random, 0.9, quantumSeconds);
  // Uneven inflow makes each harmonic wax and wane by itself, the higher ones faster and further.
  const inflows = BLADE_TONE.harmonics.map((_, index) =>
    createDrift(random, 2.4 / (index + 1), quantumSeconds),
  );
  let revolutionFraction = random.drawFraction();

  return (intensity) => {
    const speed = interpolateGeometrically(0.77, 1.3, intensity);
    const revolutionsPerSecond =
      REVOLUTIONS_PER_SECOND * speed * (1 + 0.008 * voltage.advance() + 0.003 * wobble.advance());
    revolutionFraction = (revolutionFraction + revolutionsPerSecond * quantumSeconds) % 1;
    const imbalanceGain = 1 + IMBALANCE_DEPTH * Math.sin(2 * Math.PI * revolutionFraction);

    air.render({
      type: 'bandPass',
      frequencyHz: AIR.frequencyHz * speed * speed,
      q: AIR.q,
      level: AIR.level * speed * imbalanceGain,
    });
    motorHum.render(MOTOR_HUM);
    bladeTone.render({
      frequencyHz: BLADE_COUNT * revolutionsPerSecond,
      level: BLADE_TONE.level * Math.sqrt(speed),
      harmonics: BLADE_TONE.harmonics.map(
        (amplitude, index) =>
          amplitude * convertDecibelsToGain((1.5 + index / 2) * inflows[index].advance()),
      ),
    });
  };
}
