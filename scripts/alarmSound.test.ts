import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { measureLufs } from './audio/loudness';

const wav = new WaveFile(readFileSync('assets/sounds/dawn_birdsong.wav'));
const { sampleRate } = wav.fmt;
const samples = Float32Array.from(wav.getSamples(), (sample) => sample / 2 ** 15);

function measureSpanLufs(startSeconds, endSeconds) {
  const left = samples.slice(startSeconds * sampleRate, endSeconds * sampleRate);
  return measureLufs({ left, right: new Float32Array(left.length), sampleRate });
}

it('is mono 16-bit PCM', () => {
  expect(wav.fmt).toMatchObject({ audioFormat: 1, numChannels: 1, bitsPerSample: 16 });
});

it('is shorter than the 30 s that iOS allows', () => {
  expect(samples.length / sampleRate).toBeLessThan(30);
});

it('starts quietly', () => {
  expect(measureSpanLufs(0, 3)).toBeLessThan(-28);
});

it('ends loudly enough to wake someone', () => {
  expect(measureSpanLufs(18, 26)).toBeGreaterThan(-14);
});
