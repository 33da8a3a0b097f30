import { SCENES } from '@/data/catalog';
import type { SimulatedPhone } from '@/dev/simulatedPhone';
import { createLayer, SOUND_IDS } from '@/domain/sound';
import { DAY_MS, getTimeOfDay, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Random } from '@/dsp/primitives/random';

export type Action = (phone: SimulatedPhone, random: Random) => unknown;

export function drawItem<Item>(items: readonly Item[], random: Random): Item {
  return items[random.drawInteger(0, items.length - 1)];
}

function drawBoolean(random: Random): boolean {
  return random.drawFraction() < 0.5;
}

function drawMixId({ stores }: SimulatedPhone, random: Random): string {
  return drawItem([...stores.library.getState().mixes.map(({ id }) => id), 'missing'], random);
}

/** What a user can do on the screens. */
export const USER_ACTIONS: Record<string, Action> = {
  play: ({ controllers }) => controllers.playback.play(),
  pause: ({ controllers }) => controllers.playback.pause(),
  playScene({ controllers }, random) {
    const { id, layers } = drawItem(SCENES, random);
    controllers.playback.playSelection({ layers, sourceId: id });
  },
  playSound({ controllers }, random) {
    const layers = [createLayer(drawItem(SOUND_IDS, random))];
    controllers.playback.playSelection({ layers, sourceId: null });
  },
  playMix({ controllers, stores }, random) {
    const mix = drawItem(stores.library.getState().mixes, random);
    if (mix) controllers.playback.playSelection({ layers: mix.layers, sourceId: mix.id });
  },
  stopPreview: ({ controllers }) => controllers.playback.stopPreview(),
  addLayer: ({ controllers }, random) => controllers.mixer.addLayer(drawItem(SOUND_IDS, random)),
  removeLayer: ({ controllers, stores }, random) =>
    controllers.mixer.removeLayer(drawItem(stores.session.getState().layers, random).soundId),
  adjustLayer({ controllers, stores }, random) {
    const { soundId } = drawItem(stores.session.getState().layers, random);
    controllers.mixer.adjustLayer(soundId, 'volume', random.drawFraction());
    controllers.mixer.endAdjustment();
  },
  toggleMixer: ({ controllers }, random) => controllers.mixer.setMixerOpen(drawBoolean(random)),
  setVolume: ({ controllers }, random) =>
    controllers.playback.setMasterVolume(random.drawFraction()),
  setCap: ({ controllers }, random) => controllers.nursery.setVolumeCap(random.drawFraction()),
  saveMix: ({ controllers }, random) => controllers.library.saveMix(drawItem(['Mix', ''], random)),
  renameMix: (phone, random) => phone.controllers.library.renameMix(drawMixId(phone, random), '🌧'),
  deleteMix: (phone, random) => phone.controllers.library.deleteMix(drawMixId(phone, random)),
  startTimer: ({ controllers }, random) =>
    controllers.timer.startTimer({
      durationMin: 5,
      fadeMin: 5,
      floorLevel: 0.1,
      endMode: drawItem(['fade', 'floor'] as const, random),
    }),
  cancelTimer: ({ controllers }) => controllers.timer.cancelTimer(),
  setDawn: ({ controllers, clock }, random) =>
    controllers.dawn.updateAlarm({
      enabled: random.drawFraction() < 0.8,
      days: drawItem([[], [0, 1, 2, 3, 4, 5, 6]], random),
      time: getTimeOfDay(clock.nowMs + random.drawInteger(1, 8) * MINUTE_MS),
    }),
  testAlarm: ({ controllers }) => controllers.wake.startTest(),
  stopAlarm: ({ controllers }) => controllers.wake.stopAlarm(),
  snoozeAlarm: ({ controllers }) => controllers.wake.snoozeAlarm(),
  setCryDetection: ({ controllers }, random) =>
    controllers.nursery.setCryDetection(drawBoolean(random)),
  setWindDown: ({ controllers }, random) =>
    controllers.watch.setWindDownEnabled(drawBoolean(random)),
  startTrial: ({ controllers }) => controllers.entitlement.startTrial(),
  purchase: ({ controllers }) => controllers.entitlement.purchasePro(),
  runCommand: ({ controllers }, random) =>
    controllers.runCommand({
      name: drawItem(['play', 'stop', 'scene', 'timer'], random),
      id: drawItem(SCENES, random).id,
      minutes: String(random.drawInteger(0, 10)),
    }),
};

/** What can happen to the app, in the foreground or not. */
export const SYSTEM_ACTIONS: Record<string, Action> = {
  lock: ({ lifecycle }) => lifecycle.setForeground(false),
  beginCall: ({ audio }) => audio.emit({ type: 'interruptionBegan' }),
  endCall: ({ audio }, random) =>
    audio.emit({ type: 'interruptionEnded', shouldResume: random.drawFraction() < 0.8 }),
  unplug: ({ audio }) => audio.emit({ type: 'outputDisconnected' }),
  remotePlay: ({ audio }) => audio.emit({ type: 'remotePlay' }),
  remotePause: ({ audio }) => audio.emit({ type: 'remotePause' }),
  cry: ({ mic }) => mic.simulateCry(),
  sendReading: ({ watch, clock }, random) =>
    watch.emit({ motion: drawBoolean(random) ? 'still' : 'moving', measuredAtMs: clock.nowMs }),
  wait: (phone, random) => phone.run(drawItem([5, 40, 130], random) * SECOND_MS),
  stall: (phone, random) => phone.stall(random.drawInteger(1, 50) * 100),
  changeClock({ clock }, random) {
    clock.nowMs += drawItem([-DAY_MS, -MINUTE_MS, 4 * MINUTE_MS, 9 * HOUR_MS, 7 * DAY_MS], random);
  },
  failAudio({ audio }, random) {
    const counter = drawBoolean(random) ? 'startFailureCount' : 'enqueueFailureCount';
    audio[counter] = random.drawInteger(1, 10);
  },
  toggleStorage: ({ simulation }, random) =>
    simulation.setState({ isStorageFailing: random.drawFraction() < 0.4 }),
  toggleStore: ({ simulation }, random) =>
    simulation.setState({ billingOutcome: drawBoolean(random) ? 'succeed' : 'unavailable' }),
};
