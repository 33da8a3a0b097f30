import { findScene } from '@/data/catalog';
import { CONSTANT_SAMPLE, createConstantMixer } from '@/dev/constantMixer';
import { launchSimulatedPhone, type SimulatedPhone } from '@/dev/simulatedPhone';
import { createLayer } from '@/domain/sound';

/** A Monday evening. */
const EVENING = '2027-01-11T22:00:00';

export function parseLocalTime(localTime) {
  return new Date(localTime).getTime();
}

let latestMixer = createConstantMixer();

/** A phone whose mixer renders a constant, so that `getOutputLevel` reads the gain from the PCM. */
export function launchPhone({ time = EVENING, ...options } = {}) {
  return launchSimulatedPhone({
    startMs: parseLocalTime(time),
    createMixer: () => (latestMixer = createConstantMixer()),
    ...options,
  });
}

export function launchProPhone({ simulation = {}, ...options } = {}) {
  return launchPhone({ simulation: { ownership: 'owned', ...simulation }, ...options });
}

export async function startPlaying(phone: SimulatedPhone) {
  phone.controllers.playback.play();
  await phone.run(1000);
  return phone;
}

/** The gain at the end of the last block that reached the speaker. */
export function getOutputLevel(phone: SimulatedPhone) {
  return phone.audio.readOutput().at(-1) / CONSTANT_SAMPLE;
}

/** Plays for `durationMs`, and returns the level after each block. */
export async function recordLevels(phone: SimulatedPhone, durationMs) {
  const levels = [getOutputLevel(phone)];
  await phone.run(durationMs, () => levels.push(getOutputLevel(phone)));
  return levels;
}

export function getLargestStep(levels) {
  return Math.max(...levels.slice(1).map((level, index) => Math.abs(level - levels[index])));
}

/** The sounds that the mixer was last told to render. */
export function getRenderedSoundIds() {
  return latestMixer.layers.map(({ soundId }) => soundId);
}

export function selectSounds(...soundIds) {
  return { layers: soundIds.map(createLayer), sourceId: null };
}

export function selectScene(sceneId) {
  return { layers: findScene(sceneId).layers, sourceId: sceneId };
}

export function lockScreen(phone: SimulatedPhone) {
  phone.lifecycle.setForeground(false);
}

/** Moves the clock while the app is in the background, then returns to it. */
export async function returnAfter(phone: SimulatedPhone, durationMs) {
  phone.lifecycle.setForeground(false);
  phone.clock.nowMs += durationMs;
  phone.lifecycle.setForeground(true);
  await phone.settle();
}

export function getStatus(phone: SimulatedPhone) {
  return phone.stores.player.getState().status;
}

export function getNotices(phone: SimulatedPhone) {
  return phone.stores.notice.getState().notices;
}
