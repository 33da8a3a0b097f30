import { type PlaybackControlName, PlaybackNotificationManager } from 'react-native-audio-api';

import type { Audio, NowPlaying } from '@/services/audio';

import { createSerialQueue } from './serialQueue';

/** Android starts with no control enabled. iOS starts with all of these enabled. */
const CONTROL_STATES: [control: PlaybackControlName, isEnabled: boolean][] = [
  ['play', true],
  ['pause', true],
  ['nextTrack', false],
  ['previousTrack', false],
  ['skipForward', false],
  ['skipBackward', false],
  ['seekTo', false],
];

/**
 * The notification is never hidden: it holds Android's foreground service, which a paused app
 * needs in order to resume from the lock screen or after a call.
 */
export function createNowPlayingControls(): Pick<Audio, 'showNowPlaying'> {
  // iOS runs these calls on a concurrent queue, so an older state could overwrite a newer one.
  const runSerially = createSerialQueue();
  let hasConfiguredControls = false;

  async function showNowPlaying({ title, subtitle, isPlaying }: NowPlaying): Promise<void> {
    await PlaybackNotificationManager.show({
      title,
      artist: subtitle,
      state: isPlaying ? 'playing' : 'paused',
      // The iOS implementation ignores `state`, and passes `speed` on as the playback rate.
      speed: isPlaying ? 1 : 0,
    });
    if (hasConfiguredControls) return;
    for (const [control, isEnabled] of CONTROL_STATES) {
      await PlaybackNotificationManager.enableControl(control, isEnabled);
    }
    hasConfiguredControls = true;
  }

  return { showNowPlaying: (nowPlaying) => runSerially(() => showNowPlaying(nowPlaying)) };
}
