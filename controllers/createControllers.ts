import type { CommandParameters } from '@/domain/command';
import { SECOND_MS } from '@/domain/time';
import type { Mixer } from '@/dsp/createMixer';

import { type BedsideController, createBedsideController } from './bedsideController';
import type { ControllerContext, TimeDriven } from './context';
import { createCryController } from './cryController';
import { createAlarmScheduler } from './dawn/alarmScheduler';
import {
  createDawnSettingsController,
  type DawnSettingsController,
} from './dawn/dawnSettingsController';
import { createRiseController } from './dawn/riseController';
import { createWakeController, type WakeController } from './dawn/wakeController';
import { createEntitlementController, type EntitlementController } from './entitlementController';
import { createLibraryController, type LibraryController } from './libraryController';
import { createMixerController, type MixerController } from './mixerController';
import type { NoticeController } from './noticeController';
import { createNurseryController, type NurseryController } from './nurseryController';
import { createOutputController, type OutputController } from './output/outputController';
import { createPlaybackController, type PlaybackController } from './playbackController';
import { runCommand } from './runCommand';
import { createSettingsController, type SettingsController } from './settingsController';
import { startSurfacesController } from './surfacesController';
import { createTimerController, type TimerController } from './timerController';
import { createWatchController, type WatchController } from './watchController';

export interface Controllers {
  bedside: BedsideController;
  dawn: DawnSettingsController;
  entitlement: EntitlementController;
  library: LibraryController;
  mixer: MixerController;
  notices: NoticeController;
  nursery: NurseryController;
  output: OutputController;
  playback: PlaybackController;
  settings: SettingsController;
  timer: TimerController;
  wake: WakeController;
  watch: WatchController;
  runCommand(parameters: CommandParameters): void;
}

/**
 * Creates the controllers and connects them to the device's events. Android stops JavaScript
 * timers when the screen locks, so every rule that depends on time runs from one `advanceTime`:
 * on audio events, on notification events, and each second while timers run.
 */
export function createControllers(
  context: ControllerContext,
  storage: TimeDriven,
  createMixer: () => Mixer,
): Controllers {
  const { services, stores, notices } = context;
  // First, so that it starts the sound before any other store listener runs.
  const output = createOutputController(context, createMixer);
  const playback = createPlaybackController(context);
  const entitlement = createEntitlementController(context);
  const timer = createTimerController(context, playback);
  const watch = createWatchController(context);
  const cry = createCryController(context);
  const dawn = createDawnSettingsController(context);
  const rise = createRiseController(context);
  const wake = createWakeController(context, playback, rise);
  const alarms = createAlarmScheduler(context);

  // Playback and the timer precede Dawn: sound that has ended can no longer rise.
  const timeDriven = [
    playback,
    timer,
    wake,
    entitlement,
    rise,
    alarms,
    watch,
    cry,
    output,
    storage,
  ];
  const launchTimeZone = stores.device.getState().locale.timeZone;

  function advanceTime(): void {
    const nowMs = services.clock.getNowMs();
    timeDriven.forEach((controller) => controller.advanceTime(nowMs));
  }

  function handleForegroundChange(isForeground: boolean): void {
    const locale = services.deviceLocale.getPreferences();
    stores.device.setState({ isForeground, locale });
    advanceTime();
    entitlement.refreshEntitlement();
    if (!isForeground) return;

    // Hermes caches the UTC offset, so local times stay in the old zone until it restarts.
    if (locale.timeZone !== launchTimeZone) notices.showNotice('timeZoneChanged');
    dawn.refreshPermission();
    alarms.rescheduleAlarms();
    watch.refreshPairing();
    cry.refreshListening();
  }

  const controllers: Controllers = {
    bedside: createBedsideController(context),
    dawn,
    entitlement,
    library: createLibraryController(context),
    mixer: createMixerController(context, playback),
    notices,
    nursery: createNurseryController(context),
    output,
    playback,
    settings: createSettingsController(context),
    timer,
    wake,
    watch,
    runCommand(parameters) {
      advanceTime();
      runCommand(context, { playback, timer, wake }, parameters);
    },
  };

  handleForegroundChange(services.lifecycle.isForeground());
  startSurfacesController(context);
  services.lifecycle.subscribe(handleForegroundChange);
  services.clock.startInterval(() => {
    advanceTime();
    output.checkProgress();
  }, SECOND_MS);
  services.audio.subscribe((event) => {
    if (event.type === 'blockEnded') output.handleBlockEnded(event.blockId);
    advanceTime();
    playback.handleAudioEvent(event);
  });
  services.notifications.subscribe((event) => {
    advanceTime();
    wake.handleAlarmEvent(event);
  });
  return controllers;
}
