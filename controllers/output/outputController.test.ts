import {
  getLargestStep,
  getNotices,
  getOutputLevel,
  getStatus,
  launchPhone,
  lockScreen,
  recordLevels,
  selectScene,
  selectSounds,
  startPlaying,
} from '@/controllers/testing/testPhone';
import { MINUTE_MS } from '@/domain/time';
import { createConstantMixer } from '@/dev/constantMixer';
import { createMixer } from '@/dsp/createMixer';
import { SAMPLE_RATE } from '@/dsp/format';

const createRealMixer = () => createMixer({ sampleRate: SAMPLE_RATE, seed: 7 });

async function startSteadyPlayback(options = {}) {
  const phone = await startPlaying(await launchPhone(options));
  await phone.run(3000);
  return phone;
}

describe('queue length', () => {
  test('is 1 s in the foreground', async () => {
    const phone = await startSteadyPlayback();
    expect(phone.audio.getQueueLength()).toBe(10);
  });

  test('grows by one block a callback to 3 s in the background', async () => {
    const phone = await startSteadyPlayback();
    lockScreen(phone);
    await phone.run(500);
    expect(phone.audio.getQueueLength()).toBe(15);
    await phone.run(5000);
    expect(phone.audio.getQueueLength()).toBe(30);
  });

  test('is 300 ms while the Mixer is open', async () => {
    const phone = await startSteadyPlayback();
    phone.controllers.mixer.setMixerOpen(true);
    await phone.run(1000);
    expect(phone.audio.getQueueLength()).toBe(3);
  });
});

describe('layer changes', () => {
  test('a slider change is heard within 400 ms, even from a full queue', async () => {
    const phone = await startSteadyPlayback({ createMixer: createRealMixer });
    phone.controllers.mixer.adjustLayer('white', 'volume', 0);
    await phone.run(400);
    expect(Math.max(...phone.audio.readOutput())).toBeLessThan(0.001);
  });

  test('replacing queued blocks leaves no click in a smooth waveform', async () => {
    const phone = await launchPhone({ createMixer: createRealMixer });
    phone.controllers.playback.playSelection(selectSounds('brown'));
    phone.controllers.mixer.adjustLayer('brown', 'intensity', 0);
    const steadySamples = [];
    await phone.run(5000, () => steadySamples.push(getLargestStep([...phone.audio.readOutput()])));

    const edgeSteps = [];
    for (const volume of [0.79, 0.78, 0.77, 0.76, 0.75]) {
      phone.controllers.mixer.adjustLayer('brown', 'volume', volume);
      let lastSample = phone.audio.readOutput().at(-1);
      await phone.run(2000, () => {
        const samples = phone.audio.readOutput();
        edgeSteps.push(Math.abs(samples[0] - lastSample));
        lastSample = samples.at(-1);
      });
    }
    expect(Math.max(...edgeSteps)).toBeLessThanOrEqual(Math.max(...steadySamples));
  });

  test('a new mix crossfades over 1.5 s', async () => {
    const mixer = createConstantMixer();
    const phone = await startSteadyPlayback({ createMixer: () => mixer });
    const setLayers = jest.spyOn(mixer, 'setLayers');
    phone.controllers.playback.playSelection(selectSounds('rain'));
    expect(setLayers.mock.calls).toEqual([[selectSounds('rain').layers, 1.5]]);
  });

  test('a preview that has faded out is not heard again as the mix returns', async () => {
    const phone = await launchPhone({ createMixer: createRealMixer });
    phone.controllers.mixer.adjustLayer('white', 'volume', 0);
    phone.controllers.mixer.endAdjustment();
    await startPlaying(phone);
    phone.controllers.playback.playSelection(selectSounds('stream'));
    await phone.run(33_000);
    let peak = 0;
    await phone.run(3000, () => (peak = Math.max(peak, ...phone.audio.readOutput())));
    expect(peak).toBeLessThan(0.001);
  });

  test('a new scene survives a 500 ms stall while its sky is drawn', async () => {
    const phone = await startSteadyPlayback();
    phone.controllers.playback.playSelection(selectScene('steadyRain'));
    phone.stall(500);
    await phone.run(1000);
    expect(phone.audio.underrunCount).toBe(0);
  });

  test('a sound event is reported when its block starts to play', async () => {
    const event = {
      kind: 'wave',
      delaySeconds: 0,
      attackSeconds: 1,
      durationSeconds: 2,
      strength: 1,
    };
    let blockIndex = -1;
    const createEventMixer = () => ({
      setLayers() {},
      renderBlock: () => ((blockIndex += 1) === 20 ? [event] : []),
    });
    const phone = await launchPhone({ createMixer: createEventMixer });
    const reportTimesMs = [];
    const startMs = phone.clock.nowMs;
    phone.controllers.output.subscribeToSoundEvents(() =>
      reportTimesMs.push(phone.clock.nowMs - startMs),
    );
    phone.controllers.playback.play();
    await phone.run(3000);
    expect(reportTimesMs).toEqual([2000]);
  });
});

describe('faults', () => {
  test('a 500 ms stall in the foreground causes no underrun', async () => {
    const phone = await startSteadyPlayback();
    phone.stall(500);
    await phone.run(1000);
    expect(phone.audio.underrunCount).toBe(0);
  });

  test('a 2 s stall in the background causes no underrun', async () => {
    const phone = await startSteadyPlayback();
    lockScreen(phone);
    await phone.run(3000);
    phone.stall(2000);
    await phone.run(1000);
    expect(phone.audio.underrunCount).toBe(0);
  });

  test('sound returns after a stall that empties the queue', async () => {
    const phone = await startSteadyPlayback();
    lockScreen(phone);
    phone.stall(10_000);
    await phone.run(200);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });

  test.each([
    [
      'throws',
      () => {
        throw new Error('Generator fault');
      },
    ],
    [
      'renders NaN',
      (leftSamples) => {
        leftSamples.fill(NaN);
        return [];
      },
    ],
  ])('a mixer that %s is replaced without a gap', async (_, renderFaultyBlock) => {
    const mixers = [];
    const createRecordedMixer = () => mixers[mixers.push(createConstantMixer()) - 1];
    const phone = await startSteadyPlayback({ createMixer: createRecordedMixer });
    mixers[0].renderBlock = renderFaultyBlock;
    expect(Math.min(...(await recordLevels(phone, 3000)))).toBeCloseTo(0.5);
  });

  test('a failed enqueue reopens the device', async () => {
    const phone = await startSteadyPlayback();
    phone.audio.enqueueFailureCount = 1;
    await phone.run(1000);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });

  test('a failed start is retried', async () => {
    const phone = await launchPhone();
    phone.audio.startFailureCount = 2;
    await startPlaying(phone);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });

  test('a start that takes 5 s is not treated as a stall', async () => {
    const phone = await launchPhone();
    jest.spyOn(phone.audio, 'start').mockReturnValue(new Promise(() => {}));
    phone.controllers.playback.play();
    await phone.run(5000);
    expect(phone.loggedErrors).toEqual([]);
  });

  test('a device that keeps failing shows paused and says why', async () => {
    const phone = await launchPhone();
    phone.audio.startFailureCount = Infinity;
    await startPlaying(phone);
    expect(getStatus(phone)).toBe('paused');
    expect(getNotices(phone)).toEqual(['audioFailed']);
  });

  test('a device that stops without an event is reopened', async () => {
    const phone = await startSteadyPlayback();
    phone.audio.isRunning = false;
    await phone.run(4000);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });

  test('failures that are minutes apart do not add up to a pause', async () => {
    const phone = await startSteadyPlayback();
    for (let failure = 0; failure < 5; failure += 1) {
      phone.audio.enqueueFailureCount = 1;
      await phone.run(MINUTE_MS);
    }
    expect(getStatus(phone)).toBe('playing');
  });
});
