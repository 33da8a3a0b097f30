import { measureLufs, measurePhoneSpeakerLufs } from './loudness';

/** A stereo sine whose peak level in dBFS changes every 10 s. */
function createTone(frequencyHz, levelsDb, sampleRate = 32_000) {
  const samples = Float32Array.from({ length: 10 * levelsDb.length * sampleRate }, (_, index) => {
    const seconds = index / sampleRate;
    return (
      10 ** (levelsDb[Math.floor(seconds / 10)] / 20) *
      Math.sin(2 * Math.PI * frequencyHz * seconds)
    );
  });
  return { left: samples, right: samples, sampleRate };
}

it.each([32_000, 48_000])('reads a 1 kHz tone at −23 dBFS as −23 LUFS at %i Hz', (sampleRate) => {
  expect(Math.abs(measureLufs(createTone(1000, [-23], sampleRate)) + 23)).toBeLessThan(0.1);
});

it('gates out quiet passages', () => {
  expect(measureLufs(createTone(1000, [-23, -45]))).toBeCloseTo(-23, 0);
});

it('counts a phone speaker as 24 dB down an octave below its cutoff', () => {
  const tone = createTone(125, [-20]);
  expect(measureLufs(tone) - measurePhoneSpeakerLufs(tone)).toBeCloseTo(24, 0);
});
