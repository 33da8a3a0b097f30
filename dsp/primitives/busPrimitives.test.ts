import { SAMPLE_RATE } from '@/dsp/format';
import { renderBus } from '@/dsp/testing/renderBus';
import {
  convertGainToDecibels,
  measureCentroidHz,
  measureCorrelation,
  measurePeak,
  measureRms,
  sliceSeconds,
} from '@/dsp/testing/signalAnalysis';

import { addChirp } from './chirp';
import { createHarmonicTone } from './harmonicTone';
import { createNoiseBand } from './noiseBand';
import { createRandom } from './random';
import { addResonance } from './resonance';
import { createReverb } from './reverb';

const CENTRED_GRAIN = { delaySeconds: 0, amplitude: 1, pan: 0 };

describe('a noise band', () => {
  const renderBand = (parameters) =>
    renderBus(20, (bus) => {
      const band = createNoiseBand(bus, createRandom(1));
      return () => band.render({ level: 1, ...parameters });
    });

  it.each([
    { type: 'lowPass', frequencyHz: 120, q: 1.1 },
    { type: 'bandPass', frequencyHz: 4000, q: 14 },
    { type: 'highPass', frequencyHz: 6000 },
  ])('has the requested level as a $type', (design) => {
    expect(measureRms(renderBand(design).left)).toBeCloseTo(1, 1);
  });

  it('moves power between the channels when panned', () => {
    const { left, right } = renderBand({ type: 'bandPass', frequencyHz: 1000, pan: 0.5 });
    expect([measureRms(left) ** 2, measureRms(right) ** 2]).toEqual([
      expect.closeTo(0.5, 1),
      expect.closeTo(1.5, 1),
    ]);
  });
});

describe('a resonance', () => {
  const renderResonance = (frequencyHz) =>
    renderBus(0.5, (bus) =>
      addResonance(bus, { ...CENTRED_GRAIN, frequencyHz, decaySeconds: 0.05, pitchRise: 0 }),
    ).left;

  it('decays by its time constant across quanta', () => {
    const samples = renderResonance(1000);
    const ratio =
      measureRms(sliceSeconds(samples, 0.1, 0.15)) / measureRms(sliceSeconds(samples, 0.05, 0.1));
    expect(ratio).toBeCloseTo(Math.exp(-1), 2);
  });

  it('leaves nothing on the bus after it ends', () => {
    expect(measurePeak(sliceSeconds(renderResonance(1000), 0.21, 0.5))).toBe(0);
  });

  it('is omitted above the Nyquist limit', () => {
    expect(measurePeak(renderResonance(17_000))).toBe(0);
  });
});

describe('a chirp', () => {
  const { left, right } = renderBus(0.3, (bus) =>
    addChirp(bus, {
      ...CENTRED_GRAIN,
      durationSeconds: 0.256,
      getFrequencyHz: (fraction) => 3000 + 2000 * fraction,
      getLevel: (fraction) => Math.sin(Math.PI * fraction),
      harmonicRatio: 0,
      stereoPhaseRadians: Math.PI / 2,
    }),
  );

  it('follows its pitch contour', () => {
    expect(Math.abs(measureCentroidHz(left) - 4000)).toBeLessThan(20);
  });

  it('has uncorrelated channels at a quarter cycle of phase', () => {
    expect(measureCorrelation(left, right)).toBeCloseTo(0, 1);
  });
});

it('a harmonic tone is its cosine series on the left and its sine series on the right', () => {
  const harmonics = [1, 0.5, 0.4, 0.3, 0.2, 0.1];
  const { left, right } = renderBus(0.1, (bus) => {
    const tone = createHarmonicTone(bus);
    return () => tone.render({ frequencyHz: 87, level: 1, harmonics });
  });
  const index = 3001;
  const phase = (2 * Math.PI * 87 * index) / SAMPLE_RATE;
  const sumSeries = (wave) =>
    harmonics.reduce((sum, gain, harmonic) => sum + gain * wave((harmonic + 1) * phase), 0);
  expect([left[index], right[index]]).toEqual([
    expect.closeTo(sumSeries(Math.cos), 4),
    expect.closeTo(sumSeries(Math.sin), 4),
  ]);
});

it('a reverb falls by 30 dB in half of its decay time', () => {
  const { left } = renderBus(1.2, (bus) => {
    bus.left[0] = 1;
    return createReverb(bus, { sizeSeconds: 0.04, decaySeconds: 1, wetGain: 0.2 }).render;
  });
  const fallDb = convertGainToDecibels(
    measureRms(sliceSeconds(left, 0.2, 0.4)) / measureRms(sliceSeconds(left, 0.7, 0.9)),
  );
  expect(Math.abs(fallDb - 30)).toBeLessThan(3);
});
