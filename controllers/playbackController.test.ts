import {
  getNotices,
  getOutputLevel,
  getRenderedSoundIds,
  getStatus,
  launchPhone,
  lockScreen,
  recordLevels,
  returnAfter,
  selectScene,
  selectSounds,
  startPlaying,
} from '@/controllers/testing/testPhone';
import { HOUR_MS } from '@/domain/time';

describe('play and pause', () => {
  test('a launch starts no sound and shows no lock-screen controls', async () => {
    const phone = await launchPhone();
    await phone.run(2000);
    expect(phone.audio).toMatchObject({ isRunning: false, nowPlaying: null });
  });

  test('Play is audible in the first block', async () => {
    const phone = await launchPhone();
    phone.controllers.playback.play();
    await phone.run(100);
    expect(getOutputLevel(phone)).toBeGreaterThan(0.05);
  });

  test('Play reaches the master volume within 1 s', async () => {
    const phone = await startPlaying(await launchPhone());
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });

  test('Pause fades to silence in 0.3 s', async () => {
    const phone = await startPlaying(await launchPhone());
    phone.controllers.playback.pause();
    const levels = await recordLevels(phone, 300);
    expect(levels.map((level) => level.toFixed(2))).toEqual(['0.50', '0.33', '0.17', '0.00']);
  });

  test('Pause from the lock screen stops the device without JavaScript timers', async () => {
    const phone = await startPlaying(await launchPhone());
    lockScreen(phone);
    phone.audio.emit({ type: 'remotePause' });
    await phone.run(500);
    expect(phone.audio.isRunning).toBe(false);
  });

  test('rapid taps end in the state of the last tap', async () => {
    const phone = await launchPhone();
    const { play, pause } = phone.controllers.playback;
    [play, play, pause, play, pause, pause, play].forEach((tap) => tap());
    await phone.run(1000);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });

  test('a relaunch restores the session without playing', async () => {
    const phone = await launchPhone();
    phone.controllers.playback.playSelection(selectScene('steadyRain'));
    await phone.settle();
    const relaunched = await phone.relaunch();
    expect(relaunched.stores.session.getState().sourceId).toBe('steadyRain');
    expect(getStatus(relaunched)).toBe('paused');
  });

  test('a clock set back during the fade-in does not hold the sound down', async () => {
    const phone = await launchPhone();
    phone.controllers.playback.play();
    phone.clock.nowMs -= HOUR_MS;
    await phone.run(1000);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });
});

describe('interruptions', () => {
  async function startCall() {
    const phone = await startPlaying(await launchPhone());
    lockScreen(phone);
    phone.audio.emit({ type: 'interruptionBegan' });
    return phone;
  }

  async function endCall(phone, shouldResume = true) {
    phone.audio.emit({ type: 'interruptionEnded', shouldResume });
    await phone.run(1000);
  }

  test('a call mutes at once', async () => {
    const phone = await startCall();
    expect(phone.audio.getGain()).toBe(0);
  });

  test('playback resumes after a call', async () => {
    const phone = await startCall();
    await endCall(phone);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });

  test('a pause during a call prevents the resume', async () => {
    const phone = await startCall();
    phone.controllers.playback.pause();
    await endCall(phone);
    expect(phone.audio.isRunning).toBe(false);
  });

  test('playback stays paused when the system forbids the resume', async () => {
    const phone = await startCall();
    await endCall(phone, false);
    expect(getStatus(phone)).toBe('paused');
  });

  test('an interruption that never ends becomes a pause', async () => {
    const phone = await startCall();
    await returnAfter(phone, 2 * HOUR_MS);
    expect(getStatus(phone)).toBe('paused');
  });

  test('the end of a call does not start sound that was not playing', async () => {
    const phone = await launchPhone();
    phone.audio.emit({ type: 'interruptionBegan' });
    await endCall(phone);
    expect(phone.audio.isRunning).toBe(false);
  });

  test('unplugged headphones mute at once, and the user is told why', async () => {
    const phone = await startPlaying(await launchPhone());
    phone.audio.emit({ type: 'outputDisconnected' });
    expect(phone.audio.getGain()).toBe(0);
    expect(getNotices(phone)).toEqual(['outputDisconnected']);
  });

  test('headphones unplugged during a call prevent the resume', async () => {
    const phone = await startCall();
    phone.audio.emit({ type: 'outputDisconnected' });
    await endCall(phone);
    expect(phone.audio.isRunning).toBe(false);
  });
});

describe('preview', () => {
  async function startPreview({ wasPlaying = false } = {}) {
    const phone = await launchPhone();
    if (wasPlaying) await startPlaying(phone);
    const onPreviewEnd = jest.fn();
    phone.controllers.playback.subscribeToPreviewEnd(onPreviewEnd);
    phone.controllers.playback.playSelection(selectSounds('thunder'));
    return { phone, onPreviewEnd };
  }

  test('it plays at full level until 30 s', async () => {
    const { phone } = await startPreview();
    await phone.run(29_900);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });

  test('it is silent at 33 s', async () => {
    const { phone } = await startPreview();
    await phone.run(33_000);
    expect(getOutputLevel(phone)).toBeLessThan(0.0001);
  });

  test('the previous mix resumes afterwards', async () => {
    const { phone } = await startPreview({ wasPlaying: true });
    await phone.run(36_000);
    expect(getRenderedSoundIds()).toEqual(['white']);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });

  test('a paused session stays paused afterwards', async () => {
    const { phone } = await startPreview();
    await phone.run(34_000);
    expect(phone.audio.isRunning).toBe(false);
  });

  test('its end is reported once in the foreground', async () => {
    const { phone, onPreviewEnd } = await startPreview();
    await phone.run(40_000);
    expect(onPreviewEnd).toHaveBeenCalledTimes(1);
  });

  test('it ends unreported while the screen is locked', async () => {
    const { phone, onPreviewEnd } = await startPreview();
    lockScreen(phone);
    await phone.run(34_000);
    expect(phone.audio.isRunning).toBe(false);
    expect(onPreviewEnd).not.toHaveBeenCalled();
  });

  test('it is never stored', async () => {
    const { phone } = await startPreview();
    await phone.run(5000);
    expect([...phone.storedItems.values()].join()).not.toContain('thunder');
  });

  test('unlocking during it keeps it playing', async () => {
    const { phone } = await startPreview();
    phone.controllers.entitlement.startTrial();
    await phone.run(40_000);
    expect(getRenderedSoundIds()).toEqual(['thunder']);
    expect(getOutputLevel(phone)).toBeCloseTo(0.5);
  });

  test('a Pro scene of two free sounds is still a preview', async () => {
    const phone = await launchPhone();
    phone.controllers.playback.playSelection(selectScene('roseAurora'));
    expect(phone.stores.player.getState().preview?.sourceId).toBe('roseAurora');
  });
});
