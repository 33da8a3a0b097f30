import { createGenerator } from './createGenerator';

const OPTIONS = { sampleRate: 32_000, seed: 1 };

it('rejects an unknown sound id', () => {
  expect(() => createGenerator('toString', OPTIONS)).toThrow('Unknown soundId "toString"');
});

it.each([0, NaN, 1_000_000])('rejects a sample rate of %d', (sampleRate) => {
  expect(() => createGenerator('rain', { ...OPTIONS, sampleRate })).toThrow(
    `sampleRate must be from 8000 to 192000, received ${sampleRate}`,
  );
});

it.each([-0.1, 1.1, NaN])('rejects an intensity of %d', (intensity) => {
  const generator = createGenerator('rain', OPTIONS);
  expect(() => generator.renderBlock(new Float32Array(8), new Float32Array(8), intensity)).toThrow(
    `intensity must be from 0 to 1, received ${intensity}`,
  );
});

it('rejects channels of different lengths', () => {
  const generator = createGenerator('rain', OPTIONS);
  expect(() => generator.renderBlock(new Float32Array(8), new Float32Array(9), 0.5)).toThrow(
    'leftSamples has 8 frames and rightSamples has 9',
  );
});

it('reports the same event times for any block length', () => {
  const collectBeatSeconds = (frameCount) => {
    const generator = createGenerator('heartbeat', OPTIONS);
    const [left, right] = [new Float32Array(frameCount), new Float32Array(frameCount)];
    return Array.from({ length: 96_000 / frameCount }, (_, block) =>
      generator
        .renderBlock(left, right, 0.5)
        .map((event) => (block * frameCount) / OPTIONS.sampleRate + event.delaySeconds),
    ).flat();
  };
  expect(collectBeatSeconds(500)).toEqual(
    collectBeatSeconds(96_000).map((seconds) => expect.closeTo(seconds, 6)),
  );
});
