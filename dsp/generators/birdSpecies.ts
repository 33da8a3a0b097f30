import type { Random } from '@/dsp/primitives/random';

/** One note. Its pitch follows the parabola through three frequencies. */
export interface Syllable {
  startHz: number;
  middleHz: number;
  endHz: number;
  durationSeconds: number;
  /** Silence before the next note. */
  gapSeconds: number;
  level: number;
  /** Depth of a fast vibrato, as a fraction of the frequency. */
  buzzDepth: number;
}

/** Composes a song for one bird, which repeats it with variations. */
type ComposeSong = (random: Random) => Syllable[];

/** `contour` holds the start, middle and end pitch, as ratios of `pitchHz`. */
function createSyllable(
  pitchHz: number,
  contour: number[],
  durationSeconds: number,
  gapSeconds: number,
): Syllable {
  const [startHz, middleHz, endHz] = contour.map((ratio) => ratio * pitchHz);
  return { startHz, middleHz, endHz, durationSeconds, gapSeconds, level: 1, buzzDepth: 0 };
}

function drawContour(random: Random, range: number): number[] {
  return [0, 1, 2].map(() => random.drawLogUniform(1 / range, range));
}

/** Repeats a motif, growing louder, and moving in pitch by `pitchRatio` each time. */
function repeatMotif(motif: Syllable[], count: number, pitchRatio: number): Syllable[] {
  return Array.from({ length: count }, (_, index) =>
    motif.map((syllable) => ({
      ...syllable,
      startHz: syllable.startHz * pitchRatio ** index,
      middleHz: syllable.middleHz * pitchRatio ** index,
      endHz: syllable.endHz * pitchRatio ** index,
      level: syllable.level * Math.min(1, 0.5 + 0.2 * index),
    })),
  ).flat();
}

/** Low, fluted, unhurried notes, and a quiet high twitter to finish. */
const composeCarol: ComposeSong = (random) => {
  const notes = Array.from({ length: random.drawInteger(4, 7) }, () => ({
    ...createSyllable(
      random.drawLogUniform(1900, 3000),
      drawContour(random, 1.2),
      random.drawUniform(0.1, 0.26),
      random.drawUniform(0.03, 0.11),
    ),
    level: random.drawUniform(0.6, 1),
    buzzDepth: random.drawFraction() < 0.3 ? 0.05 : 0,
  }));
  const twitter = { ...createSyllable(5000, drawContour(random, 1.3), 0.05, 0.03), level: 0.4 };
  return [...notes, ...repeatMotif([twitter], random.drawInteger(2, 4), 1.03)];
};

/** A high and a low note in alternation. */
const composeSeesaw: ComposeSong = (random) => {
  const pitchHz = random.drawUniform(3000, 3700);
  const motif = [
    createSyllable(pitchHz, [1.55, 1.3, 1.33], random.drawUniform(0.06, 0.1), 0.04),
    createSyllable(pitchHz, [1.05, 0.97, 0.94], random.drawUniform(0.1, 0.14), 0.09),
  ];
  return repeatMotif(motif, random.drawInteger(3, 6), 1);
};

/** Two descending trills and a flourish. */
const composeCascade: ComposeSong = (random) => {
  const pitchHz = random.drawUniform(3800, 4600);
  const highNote = createSyllable(pitchHz, [1.4, 1.05, 0.9], random.drawUniform(0.04, 0.06), 0.05);
  const lowNote = createSyllable(0.75 * pitchHz, [0.8, 1.2, 0.85], 0.05, 0.035);
  return [
    ...repeatMotif([highNote], random.drawInteger(4, 7), 0.98),
    ...repeatMotif([lowNote], random.drawInteger(4, 7), 0.985),
    { ...createSyllable(pitchHz, [0.75, 1.15, 0.65], 0.18, 0), buzzDepth: 0.06 },
  ];
};

/** Long downward slurs, then quick rising notes. */
const composeSlurs: ComposeSong = (random) => {
  const pitchHz = random.drawUniform(2500, 3100);
  const slur = createSyllable(pitchHz, [1.55, 1, 0.76], random.drawUniform(0.18, 0.26), 0.17);
  const risingNote = createSyllable(pitchHz, [0.72, 0.9, 1.4], 0.07, 0.08);
  return [
    ...repeatMotif([slur], random.drawInteger(2, 3), 1),
    ...repeatMotif([risingNote], random.drawInteger(3, 6), 1),
  ];
};

/** A quick, rambling run of varied notes. */
const composeWarble: ComposeSong = (random) =>
  Array.from({ length: random.drawInteger(4, 6) }, () => {
    const note = createSyllable(
      random.drawLogUniform(2800, 5400),
      drawContour(random, 1.3),
      random.drawLogUniform(0.04, 0.14),
      random.drawUniform(0.025, 0.07),
    );
    const buzzDepth = random.drawFraction() < 0.25 ? 0.07 : 0;
    return repeatMotif([{ ...note, buzzDepth }], random.drawInteger(1, 4), 0.99);
  }).flat();

/** Five invented species. */
export const BIRD_SPECIES = [
  composeCarol,
  composeSeesaw,
  composeCascade,
  composeSlurs,
  composeWarble,
];
