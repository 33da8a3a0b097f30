import { BLOCK_FRAME_COUNT } from '@/dsp/format';
import { limitSample } from '@/dsp/limiter';

import { createAudioPlatform, type PlatformName } from './testing/audioPlatform';

function setUp(platformName: PlatformName = 'ios') {
  const platform = createAudioPlatform(platformName);
  const events = [];
  platform.audio.subscribe((event) => events.push(event));

  function enqueueLevel(level) {
    const samples = new Float32Array(BLOCK_FRAME_COUNT).fill(level);
    return platform.audio.enqueueBlock(samples, samples);
  }

  async function playLevels(...levels) {
    const blockIds = levels.map(enqueueLevel);
    platform.audio.rampGain(1, 0);
    await platform.settle(platform.audio.start());
    return blockIds;
  }

  /** The mean level of each of the next blocks. */
  function renderLevels(blockCount) {
    return Array.from({ length: blockCount }, () => {
      const { left } = platform.renderFrames(BLOCK_FRAME_COUNT);
      return Number((left.reduce((sum, sample) => sum + sample) / left.length).toFixed(4));
    });
  }

  return { ...platform, events, enqueueLevel, playLevels, renderLevels };
}

function getLargestStep(samples) {
  return Math.max(...samples.slice(1).map((sample, index) => Math.abs(sample - samples[index])));
}

afterEach(() => jest.restoreAllMocks());

describe('queue', () => {
  test('plays consecutive blocks with no gap, each channel on its own side', async () => {
    const { audio, settle, renderFrames } = setUp();
    const signal = Float32Array.from({ length: 3 * BLOCK_FRAME_COUNT }, (_, n) => Math.sin(n) / 2);
    for (let offset = 0; offset < signal.length; offset += BLOCK_FRAME_COUNT) {
      const leftSamples = signal.subarray(offset, offset + BLOCK_FRAME_COUNT);
      audio.enqueueBlock(
        leftSamples,
        leftSamples.map((sample) => -sample),
      );
    }
    audio.rampGain(1, 0);
    await settle(audio.start());

    const { left, right } = renderFrames(signal.length);

    const errors = signal.map((sample, n) => Math.hypot(left[n] - sample, right[n] + sample));
    expect(Math.max(...errors)).toBeLessThan(1e-6);
  });

  test('plays nothing before start', () => {
    const { audio, enqueueLevel, renderLevels } = setUp();
    enqueueLevel(0.5);
    audio.rampGain(1, 0);
    expect(renderLevels(1)).toEqual([0]);
  });

  test('reports the end of each block by its id', async () => {
    const { events, playLevels, renderLevels, flush } = setUp();
    const blockIds = await playLevels(0.1, 0.2);
    renderLevels(2);
    await flush();
    expect(events).toEqual(blockIds.map((blockId) => ({ type: 'blockEnded', blockId })));
  });

  test('skips a dequeued block', async () => {
    const { audio, playLevels, renderLevels } = setUp();
    const [, secondBlockId] = await playLevels(0.1, 0.2, 0.3);
    audio.dequeueBlock(secondBlockId);
    expect(renderLevels(3)).toEqual([0.1, 0.3, 0]);
  });

  test('continues when a block is enqueued after an underrun', async () => {
    const { enqueueLevel, playLevels, renderLevels } = setUp();
    await playLevels(0.1);
    renderLevels(2);
    enqueueLevel(0.2);
    expect(renderLevels(1)).toEqual([0.2]);
  });

  test('logs the exception of a listener and still calls the next listener', async () => {
    const { audio, playLevels, renderLevels, flush } = setUp();
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const error = new Error('listener failure');
    const nextListener = jest.fn();
    audio.subscribe(() => {
      throw error;
    });
    audio.subscribe(nextListener);
    await playLevels(0.1);
    renderLevels(1);
    await flush();
    expect(logError).toHaveBeenCalledWith(expect.any(String), error);
    expect(nextListener).toHaveBeenCalledTimes(1);
  });
});

describe('gain', () => {
  test('starts at zero', async () => {
    const { audio, settle, enqueueLevel, renderLevels } = setUp();
    enqueueLevel(0.5);
    await settle(audio.start());
    expect(renderLevels(1)).toEqual([0]);
  });

  test('ramps from the present time, not from the previous event', async () => {
    const { audio, playLevels, renderLevels } = setUp();
    await playLevels(0.4, 0.4, 0.4, 0.4, 0.4);
    renderLevels(2);
    audio.rampGain(0, 200);
    expect(renderLevels(3)).toEqual([0.3, 0.1, 0].map((level) => expect.closeTo(level, 3)));
  });

  test('does not jump when a ramp replaces one in progress', async () => {
    const { audio, playLevels, renderFrames } = setUp();
    await playLevels(0.5, 0.5);
    audio.rampGain(0, 200);
    const before = renderFrames(BLOCK_FRAME_COUNT).left;
    audio.rampGain(1, 100);
    const after = renderFrames(BLOCK_FRAME_COUNT).left;
    expect(getLargestStep([...before, ...after])).toBeLessThan(1e-4);
  });

  test('applies the last of many ramps that were made while suspended', async () => {
    const { audio, settle, enqueueLevel, renderLevels } = setUp();
    for (let index = 1; index <= 200; index++) audio.rampGain(index / 400, 100);
    [1, 1].forEach(enqueueLevel);
    await settle(audio.start());
    expect(renderLevels(2)[1]).toBe(0.5);
  });

  test('limits a sum above full scale softly', async () => {
    const { playLevels, renderLevels } = setUp();
    await playLevels(0.9, 1.2);
    expect(renderLevels(2)).toEqual(
      [0.9, 1.2].map((level) => expect.closeTo(limitSample(level), 3)),
    );
  });

  test('applies the gain before the limiter', async () => {
    const { audio, playLevels, renderLevels } = setUp();
    await playLevels(2);
    audio.rampGain(0.25, 0);
    expect(renderLevels(1)).toEqual([0.5]);
  });
});

describe('start and stop', () => {
  test('stop silences the output before the device is suspended', async () => {
    const { audio, settle, playLevels, renderLevels } = setUp();
    await playLevels(0.5, 0.5);
    const stopping = audio.stop();
    expect(renderLevels(1)).toEqual([0]);
    await settle(stopping);
  });

  test('stop suspends the device', async () => {
    const { audio, state, settle, playLevels } = setUp();
    await playLevels(0.5);
    await settle(audio.stop());
    expect(state.contexts[0].state).toBe('suspended');
  });

  test('stop drops the events of blocks that ended just before it', async () => {
    const { audio, events, settle, playLevels, renderLevels } = setUp();
    await playLevels(0.5);
    renderLevels(1);
    await settle(audio.stop());
    expect(events).toEqual([]);
  });

  test('a start right after a stop plays the new queue only', async () => {
    const { audio, playLevels, renderLevels } = setUp();
    await playLevels(0.1, 0.1);
    audio.stop();
    await playLevels(0.2);
    expect(renderLevels(2)).toEqual([0.2, 0]);
  });

  test.each([
    ['start stop', 'suspended'],
    ['start stop start', 'running'],
    ['stop start stop', 'suspended'],
    ['stop start', 'running'],
  ])('the overlapping calls "%s" leave the device %s', async (calls, expectedState) => {
    const { audio, state, settle, playLevels } = setUp();
    await playLevels(0.1);
    const promises = [];
    for (const method of calls.split(' ')) {
      promises.push(audio[method]());
      await new Promise((resolve) => setImmediate(resolve));
    }
    await settle(Promise.all(promises));
    expect(state.contexts[0].state).toBe(expectedState);
  });

  test('a second start does not rewind the playing block', async () => {
    const { audio, settle, playLevels, renderFrames, renderLevels } = setUp();
    await playLevels(0.4);
    renderFrames(BLOCK_FRAME_COUNT / 2);
    await settle(audio.start());
    expect(renderLevels(1)).toEqual([0.2]);
  });

  test('start rejects when the device is unavailable', async () => {
    const { state, playLevels } = setUp();
    state.isDeviceAvailable = false;
    await expect(playLevels(0.1)).rejects.toThrow('Failed to resume');
  });

  test('a start after a failed start plays', async () => {
    const { audio, state, settle, playLevels, renderLevels } = setUp();
    state.isDeviceAvailable = false;
    await expect(playLevels(0.1)).rejects.toThrow();
    state.isDeviceAvailable = true;
    await settle(audio.start());
    expect(renderLevels(1)).toEqual([0.1]);
  });

  test('a start right after a reset plays on a new device', async () => {
    const { audio, state, playLevels, renderLevels } = setUp();
    await playLevels(0.1);
    audio.reset();
    await playLevels(0.2);
    expect(state.contexts.map((context) => context.state)).toEqual(['closed', 'running']);
    expect(renderLevels(1)).toEqual([0.2]);
  });
});
