import type { Bus } from './bus';
import type { Random } from './random';
import { addResonance } from './resonance';

export interface Bubble {
  delaySeconds: number;
  /** The Minnaert resonance: about 3.3 kHz for a radius of 1 mm, and inversely proportional. */
  frequencyHz: number;
  amplitude: number;
}

/** Thermal and radiation losses of an air bubble in water, from van den Doel's liquid model. */
function getDecaySeconds(frequencyHz: number): number {
  return 1 / (frequencyHz * (0.043 + 0.0014 * Math.sqrt(frequencyHz)));
}

/** Adds a bubble at a random position. Its pitch rises as it nears the surface. */
export function addBubble(bus: Bus, random: Random, bubble: Bubble): void {
  const { delaySeconds, frequencyHz, amplitude } = bubble;
  const closenessToSurface = random.drawFraction();
  addResonance(bus, {
    delaySeconds,
    amplitude,
    pan: random.drawUniform(-0.9, 0.9),
    frequencyHz,
    decaySeconds: getDecaySeconds(frequencyHz),
    pitchRise: 0.35 * closenessToSurface * closenessToSurface,
  });
}
