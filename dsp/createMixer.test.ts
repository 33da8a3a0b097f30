import { renderBlocks } from '@/scripts/audio/renderPcm';

import { createMixer } from './createMixer';
import { SAMPLE_RATE } from './format';
import {
  convertGainToDecibels,
  measureCorrelation,
  measureEnvelope,
  measurePeak,
  measureRms,
  sliceSeconds,
} from './testing/signalAnalysis';

function createLayers(volumes) {
  return Object.entries(volumes).map(([soundId, volume]) => ({ soundId, volume, intensity: 0.5 }));
}

function startMixer(volumes) {
  const mixer = createMixer({ sampleRate: SAMPLE_RATE, seed: 3 });
  mixer.setLayers(createLayers(volumes), 0);
  return mixer;
}

function renderLeft(mixer, durationSeconds) {
  return renderBlocks(mixer.renderBlock, durationSeconds).left;
}

/** Plays white noise through volume changes, and returns the gain that each sample received. */
function traceGain(steps) {
  const mixer = startMixer({ white: 1 });
  const samples = steps.flatMap(({ volumes, transitionSeconds, playSeconds }) => {
    mixer.setLayers(createLayers(volumes), transitionSeconds);
    return [...renderLeft(mixer, playSeconds)];
  });
  const reference = renderLeft(startMixer({ white: 1 }), samples.length / SAMPLE_RATE);
  return Float32Array.from(samples, (sample, index) => sample / reference[index]);
}

it('overwrites the block with silence when it has no layers', () => {
  const left = new Float32Array(64).fill(1);
  const right = left.slice();
  startMixer({}).renderBlock(left, right);
  expect([measurePeak(left), measurePeak(right)]).toEqual([0, 0]);
});

it('outputs the sum of each volume times its generator', () => {
  const rain = renderLeft(startMixer({ rain: 1, pink: 0 }), 0.2);
  const pink = renderLeft(startMixer({ rain: 0, pink: 1 }), 0.2);
  const mix = renderLeft(startMixer({ rain: 0.5, pink: 0.25 }), 0.2);
  const errors = mix.map((sample, index) => sample - 0.5 * rain[index] - 0.25 * pink[index]);
  expect(measurePeak(errors)).toBeLessThan(1e-6);
});

it('applies a transition of 0 s to the first sample', () => {
  const gains = traceGain([{ volumes: { white: 0.25 }, transitionSeconds: 0, playSeconds: 0.1 }]);
  expect(gains[0]).toBeCloseTo(0.25);
});

it('reaches the new volume at the end of the transition, inside a block', () => {
  const gains = traceGain([{ volumes: { white: 0.5 }, transitionSeconds: 0.25, playSeconds: 0.3 }]);
  expect(gains[0.2 * SAMPLE_RATE]).toBeGreaterThan(0.55);
  expect(gains[0.25 * SAMPLE_RATE]).toBeCloseTo(0.5, 4);
});

it('never steps when a transition is redirected', () => {
  const gains = traceGain([
    { volumes: {}, transitionSeconds: 1.5, playSeconds: 0.7 },
    { volumes: { white: 1 }, transitionSeconds: 0.2, playSeconds: 0.1 },
    { volumes: { white: 0.1 }, transitionSeconds: 0.2, playSeconds: 0.3 },
  ]);
  const steps = gains.slice(1).map((gain, index) => gain - gains[index]);
  expect(measurePeak(steps)).toBeLessThan(0.001);
});

it('does not restart a transition that leads to the same volume', () => {
  const gains = traceGain([
    { volumes: { white: 0.5 }, transitionSeconds: 0.4, playSeconds: 0.3 },
    { volumes: { white: 0.5 }, transitionSeconds: 5, playSeconds: 0.2 },
  ]);
  expect(gains.at(-1)).toBeCloseTo(0.5, 4);
});

it('keeps the total level through a crossfade', () => {
  const mixer = startMixer({ pink: 0.87 });
  const startLevel = measureRms(renderLeft(mixer, 1));
  mixer.setLayers(createLayers({ green: 1 }), 1.5);
  const changesDb = measureEnvelope(renderLeft(mixer, 1.5), 0.25).map((level) =>
    convertGainToDecibels(level / startLevel),
  );
  expect(measurePeak(changesDb)).toBeLessThan(1);
});

it('plays a shared layer unchanged through a crossfade', () => {
  const mixer = startMixer({ white: 1, rain: 0 });
  mixer.setLayers(createLayers({ white: 1, wind: 0 }), 1.5);
  const reference = renderLeft(startMixer({ white: 1 }), 2);
  expect(measurePeak(renderLeft(mixer, 2).map((sample, index) => sample - reference[index]))).toBe(
    0,
  );
});

it('is silent once a removed layer has faded', () => {
  const mixer = startMixer({ rain: 1 });
  mixer.setLayers([], 0.5);
  expect(measurePeak(sliceSeconds(renderLeft(mixer, 1), 0.5, 1))).toBe(0);
});

it('gives a sound a fresh seed when it returns', () => {
  const mixer = startMixer({ white: 1 });
  const firstRun = renderLeft(mixer, 0.5);
  mixer.setLayers([], 0);
  mixer.setLayers(createLayers({ white: 1 }), 0);
  expect(Math.abs(measureCorrelation(firstRun, renderLeft(mixer, 0.5)))).toBeLessThan(0.05);
});

it('applies a new intensity to a playing layer', () => {
  const mixer = startMixer({ wind: 1 });
  mixer.setLayers([{ soundId: 'wind', volume: 1, intensity: 1 }], 0.1);
  expect(measureRms(renderLeft(mixer, 2))).toBeGreaterThan(
    1.2 * measureRms(renderLeft(startMixer({ wind: 1 }), 2)),
  );
});

it('returns the events of every layer', () => {
  const { events } = renderBlocks(startMixer({ ocean: 1, thunder: 1 }).renderBlock, 0.1);
  expect(events.map((event) => event.kind)).toEqual(['wave', 'thunder']);
});

it('returns no events from a layer that is fading out', () => {
  const mixer = startMixer({ heartbeat: 1 });
  mixer.setLayers([], 3);
  expect(renderBlocks(mixer.renderBlock, 2).events).toEqual([]);
});
