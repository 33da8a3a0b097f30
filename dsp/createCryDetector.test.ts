import { createSyntheticCry, CRY_PATTERN, renderBursts } from '@/dev/syntheticCry';
import { CRY_SENSITIVITIES } from '@/domain/nursery';
import { createLayer } from '@/domain/sound';
import { capturePlayback, measureRms } from '@/scripts/cry/signals';

import { createCryDetector } from './createCryDetector';

const SAMPLE_RATE = 8_000;
const CRY = createSyntheticCry(SAMPLE_RATE);

function createDetector(options = {}) {
  return createCryDetector({ sampleRate: SAMPLE_RATE, sensitivity: 'medium', ...options });
}

function detectPattern(changes, sensitivity = 'medium') {
  const samples = renderBursts(SAMPLE_RATE, { ...CRY_PATTERN, ...changes });
  return createDetector({ sensitivity }).processSamples(samples);
}

function transposeCry(ratio) {
  return { getPitchHz: (seconds) => ratio * CRY_PATTERN.getPitchHz(seconds) };
}

/** The end time of each chunk that holds a detection. */
function listDetectionSeconds(samples, chunkLength, sampleRate = SAMPLE_RATE) {
  const detector = createDetector({ sampleRate });
  const detectionSeconds = [];
  for (let index = 0; index < samples.length; index += chunkLength) {
    if (detector.processSamples(samples.subarray(index, index + chunkLength))) {
      detectionSeconds.push((index + chunkLength) / sampleRate);
    }
  }
  return detectionSeconds;
}

describe('detects a cry', () => {
  test.each(CRY_SENSITIVITIES)('at %s sensitivity', (sensitivity) => {
    expect(createDetector({ sensitivity }).processSamples(CRY)).toBe(true);
  });

  test.each([11_025, 16_000, 44_100, 48_000])('at the same times at %i Hz', (sampleRate) => {
    const expected = listDetectionSeconds(CRY, 100).map((seconds) => expect.closeTo(seconds, 1));
    expect(listDetectionSeconds(createSyntheticCry(sampleRate), 101, sampleRate)).toEqual(expected);
  });

  test.each([1, 127, 333])('at the same times in chunks of %i samples', (chunkLength) => {
    const expected = listDetectionSeconds(CRY, 100).map((seconds) => expect.closeTo(seconds, 1));
    expect(listDetectionSeconds(CRY, chunkLength)).toEqual(expected);
  });

  test('at the end of each burst from the second on', () => {
    expect(listDetectionSeconds(CRY, 100)).toHaveLength(CRY_PATTERN.burstCount - 1);
  });

  test.each([0.01, 20])('at a gain of %d, clipped to full scale', (gain) => {
    const samples = CRY.map((sample) => Math.max(-1, Math.min(1, gain * sample)));
    expect(createDetector().processSamples(samples)).toBe(true);
  });

  test.each(['pink', 'green', 'rain'] as const)('under equally loud %s playback', (soundId) => {
    const playback = capturePlayback([createLayer(soundId)], 10, 1);
    const gain = measureRms(CRY) / measureRms(playback);
    const samples = CRY.map((sample, index) => sample + gain * playback[index]);
    expect(createDetector().processSamples(samples)).toBe(true);
  });

  test('over a louder steady hum with a pitch of its own', () => {
    const getHum = (index) => 0.3 * Math.sin((2 * Math.PI * 700 * index) / SAMPLE_RATE);
    const samples = CRY.map((sample, index) => sample + getHum(index));
    expect(createDetector().processSamples(samples)).toBe(true);
  });

  test('after digital silence', () => {
    const detector = createDetector();
    detector.processSamples(new Float32Array(30 * SAMPLE_RATE));
    expect(detector.processSamples(CRY)).toBe(true);
  });
});

describe('ignores', () => {
  test.each([
    ['a voice an octave lower', { ...transposeCry(0.5), harmonicAmplitudes: Array(12).fill(0.05) }],
    ['a meow above the cry band', transposeCry(1.8)],
    ['beeps of constant pitch', { getPitchHz: () => 440 }],
    ['bursts as short as barks', { burstSeconds: 0.09, burstCount: 12 }],
    ['bursts longer than a breath', { burstSeconds: 5 }],
    ['a single burst', { burstCount: 1 }],
    ['bursts too far apart to form a cadence', { pauseSeconds: 9 }],
    [
      'harmonics with no energy in the cry band',
      { harmonicAmplitudes: [0, 0, 0.1, 0.1, 0.1, 0.1] },
    ],
  ])('%s', (_description, changes) => {
    expect(detectPattern(changes)).toBe(false);
  });

  test('two cry bursts after seconds of a lower voice', () => {
    const detector = createDetector();
    detector.processSamples(renderBursts(SAMPLE_RATE, { ...CRY_PATTERN, ...transposeCry(0.5) }));
    const samples = renderBursts(SAMPLE_RATE, { ...CRY_PATTERN, burstCount: 2 });
    expect(detector.processSamples(samples)).toBe(false);
  });

  test('noise that pulses with the cadence of a cry', () => {
    const noise = capturePlayback([createLayer('green')], 30, 1);
    const samples = noise.map((sample, index) => (index % 10_000 > 3_000 ? sample : sample / 100));
    expect(createDetector().processSamples(samples)).toBe(false);
  });

  test('the quiet after a cry', () => {
    const detector = createDetector();
    detector.processSamples(CRY);
    expect(detector.processSamples(new Float32Array(SAMPLE_RATE))).toBe(false);
  });

  test('a cry above 4 kHz, which would alias into the cry band', () => {
    const aliasingCry = renderBursts(48_000, {
      ...CRY_PATTERN,
      getPitchHz: (seconds) => 8_000 + CRY_PATTERN.getPitchHz(seconds),
      harmonicAmplitudes: [0.05, 0.05],
    });
    expect(createDetector({ sampleRate: 48_000 }).processSamples(aliasingCry)).toBe(false);
  });
});

test('two bursts are enough at medium sensitivity and not at low', () => {
  expect(detectPattern({ burstCount: 2 }, 'medium')).toBe(true);
  expect(detectPattern({ burstCount: 2 }, 'low')).toBe(false);
});

test('high sensitivity tolerates more of another voice than medium', () => {
  const voice = renderBursts(SAMPLE_RATE, { ...CRY_PATTERN, ...transposeCry(0.5), burstCount: 2 });
  const cry = renderBursts(SAMPLE_RATE, { ...CRY_PATTERN, burstCount: 2 });
  const samples = Float32Array.from([...voice, ...cry]);
  expect(createDetector({ sensitivity: 'high' }).processSamples(samples)).toBe(true);
  expect(createDetector({ sensitivity: 'medium' }).processSamples(samples)).toBe(false);
});

test('does not modify its input', () => {
  const samples = createSyntheticCry(16_000);
  createDetector({ sampleRate: 16_000 }).processSamples(samples);
  expect(samples).toEqual(createSyntheticCry(16_000));
});

describe('invalid input', () => {
  test.each([4_000, NaN, Infinity])('refuses the sample rate %d', (sampleRate) => {
    expect(() => createDetector({ sampleRate })).toThrow(/sampleRate/);
  });

  test('refuses an unknown sensitivity', () => {
    expect(() => createDetector({ sensitivity: 'maximum' })).toThrow(/sensitivity.*"maximum"/);
  });

  test('refuses a chunk with NaN, and still detects afterwards', () => {
    const detector = createDetector({ sampleRate: 16_000 });
    expect(() => detector.processSamples(Float32Array.of(0, NaN))).toThrow(RangeError);
    expect(detector.processSamples(createSyntheticCry(16_000))).toBe(true);
  });

  test('accepts an empty chunk', () => {
    expect(createDetector({ sampleRate: 16_000 }).processSamples(new Float32Array(0))).toBe(false);
  });
});
