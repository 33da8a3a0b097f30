import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

import type { Listener } from '@/domain/events';
import { type AudioRouteModule, requireAudioRouteModule } from '@/modules/audio-route';
import type { Audio, AudioEvent } from '@/services/audio';

import { type AudioDevice, openAudioDevice } from './audioDevice';
import { createAudioEventChannel } from './audioEventChannel';
import { createNowPlayingControls } from './audioNowPlaying';

/** Registers listeners only. It neither activates the audio session nor takes the audio focus. */
function forwardSystemEvents(audioRoute: AudioRouteModule, emit: Listener<AudioEvent>): void {
  AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) =>
    emit(
      type === 'began'
        ? { type: 'interruptionBegan' }
        : { type: 'interruptionEnded', shouldResume },
    ),
  );
  // The library reports route changes on iOS only. The local module covers Android.
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') emit({ type: 'outputDisconnected' });
  });
  audioRoute.addListener('onBecomingNoisy', () => emit({ type: 'outputDisconnected' }));
  PlaybackNotificationManager.addEventListener('playbackNotificationPlay', () =>
    emit({ type: 'remotePlay' }),
  );
  PlaybackNotificationManager.addEventListener('playbackNotificationPause', () =>
    emit({ type: 'remotePause' }),
  );
}

/** Plays through react-native-audio-api. The device opens on first use. */
export function createPhoneAudio(): Audio {
  const audioRoute = requireAudioRouteModule();
  const { emit, subscribe } = createAudioEventChannel<AudioEvent>();
  let device: AudioDevice | null = null;

  function getDevice(): AudioDevice {
    return (device ??= openAudioDevice((blockId) => emit({ type: 'blockEnded', blockId })));
  }

  forwardSystemEvents(audioRoute, emit);

  return {
    enqueueBlock: (leftSamples, rightSamples) =>
      getDevice().enqueueBlock(leftSamples, rightSamples),
    dequeueBlock: (blockId) => device?.dequeueBlock(blockId),
    async start() {
      // On Android this call is the focus request. The focus is kept through `stop`, because
      // only its holder is told that a call has ended.
      AudioManager.observeAudioInterruptions(true);
      await getDevice().start();
    },
    async stop() {
      await device?.stop();
    },
    async reset() {
      const releasedDevice = device;
      device = null;
      await releasedDevice?.close();
    },
    rampGain: (targetGain, durationMs) => getDevice().rampGain(targetGain, durationMs),
    ...createNowPlayingControls(),
    getOutputRoute: () => audioRoute.getOutputRoute(),
    subscribe,
  };
}
