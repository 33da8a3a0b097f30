import { getFreeSelection } from '@/data/freeTier';
import { hasRunningAccess } from '@/domain/entitlement';
import { createEmitter, type Subscribe } from '@/domain/events';
import { PAUSE_FADE_MS, PLAY_FADE_MS } from '@/domain/gain';
import { clamp } from '@/domain/math';
import type { Selection } from '@/domain/mix';
import { hasPreviewEnded, type Preview } from '@/domain/preview';
import { HOUR_MS } from '@/domain/time';
import type { AudioEvent } from '@/services/audio';
import type { PlayerState } from '@/stores/playerStore';
import { selectIsLocked } from '@/stores/selectors';

import type { ControllerContext, TimeDriven } from './context';
import { createTransition } from './gainTransition';

/** The blocks of a finished preview that are still queued stay silent for this long. */
const RETURN_DELAY_MS = 300;
const RETURN_FADE_MS = 1500;
/** No transition is longer, so one that ends later was made before the clock was set back. */
const MAXIMUM_TRANSITION_MS = 10_000;

/** The system never reports the end of some interruptions, such as another app's playback. */
const INTERRUPTION_TIMEOUT_MS = 2 * HOUR_MS;

/** Every command is idempotent. */
export interface PlaybackController extends TimeDriven {
  /** Plays the session, as a preview when it is locked. */
  play(): void;
  /** Plays the session in full, reduced to its free layers when it is locked. */
  playUnlocked(): void;
  /** Plays a sound, scene or saved mix. A locked one is previewed, and the session is kept. */
  playSelection(selection: Selection): void;
  /** Starts the device without an entitlement check, for Dawn's birdsong. */
  playAlarm(): void;
  /** Also abandons a preview, and cancels the resume after a call. */
  pause(): void;
  /** Ends a preview early and returns to the session. */
  stopPreview(): void;
  /** `volume` is linear gain. */
  setMasterVolume(volume: number): void;
  handleAudioEvent(event: AudioEvent): void;
  /** Fires when a preview has run to its end in the foreground. */
  subscribeToPreviewEnd: Subscribe<void>;
}

export function createPlaybackController(context: ControllerContext): PlaybackController {
  const { services, stores, notices } = context;
  const { player, session } = stores;
  const previewEnds = createEmitter<void>();
  let interruptedAtMs = 0;

  function startPlayback(preview: Preview | null): void {
    const { status, preview: currentPreview } = player.getState();
    if (status === 'playing' && preview === currentPreview) return;
    notices.dismissNotice('audioFailed');
    notices.dismissNotice('outputDisconnected');
    const transition = createTransition(context, PLAY_FADE_MS);
    player.setState({ status: 'playing', preview, transition });
  }

  function playSelection({ layers, sourceId }: Selection): void {
    if (!selectIsLocked(stores, { layers, sourceId })) {
      session.setState({ layers, sourceId });
      return startPlayback(null);
    }
    const { status, preview } = player.getState();
    const wasPlaying = preview?.wasPlaying ?? status === 'playing';
    startPlayback({ layers, sourceId, wasPlaying, startedAtMs: services.clock.getNowMs() });
  }

  function play(): void {
    const { status, preview } = player.getState();
    if (status === 'paused') playSelection(session.getState());
    else startPlayback(preview);
  }

  /** Whether the session is playing, or will resume by itself after a call or a preview. */
  function isSessionRunning(): boolean {
    const { status, preview } = player.getState();
    return preview?.wasPlaying ?? status !== 'paused';
  }

  function playUnlocked(): void {
    if (!isSessionRunning()) reduceSessionToFreeLayers();
    startPlayback(null);
  }

  function reduceSessionToFreeLayers(): void {
    const selection = session.getState();
    if (selectIsLocked(stores, selection)) session.setState(getFreeSelection(selection));
  }

  function pause(): void {
    if (player.getState().status === 'paused') return;
    const transition = createTransition(context, PAUSE_FADE_MS);
    player.setState({ status: 'paused', preview: null, transition });
  }

  function stopPreview(): void {
    const { preview } = player.getState();
    if (preview === null) return;
    if (!preview.wasPlaying) return pause();
    const transition = createTransition(context, RETURN_FADE_MS, RETURN_DELAY_MS);
    player.setState({ preview: null, transition });
  }

  function muteImmediately(change: Partial<PlayerState>): void {
    player.setState({ ...change, transition: null });
  }

  function handleAudioEvent(event: AudioEvent): void {
    const { status } = player.getState();
    switch (event.type) {
      case 'remotePlay':
        return playUnlocked();
      case 'remotePause':
        return pause();
      case 'interruptionBegan':
        interruptedAtMs = services.clock.getNowMs();
        return muteImmediately({ status: status === 'paused' ? 'paused' : 'interrupted' });
      case 'interruptionEnded':
        if (status !== 'interrupted') return;
        return event.shouldResume ? play() : pause();
      case 'outputDisconnected':
        if (status !== 'paused') notices.showNotice('outputDisconnected');
        return muteImmediately({ status: 'paused', preview: null });
    }
  }

  /** Keeps a preview that has become unlocked, and removes Pro layers once access has ended. */
  function enforceEntitlement(): void {
    const { preview } = player.getState();
    if (preview !== null && !selectIsLocked(stores, preview)) {
      session.setState({ layers: preview.layers, sourceId: preview.sourceId });
      player.setState({ preview: null, transition: createTransition(context, PLAY_FADE_MS) });
    }
    if (isSessionRunning() && !hasRunningAccess(stores.entitlement.getState())) {
      reduceSessionToFreeLayers();
    }
  }

  function advanceTime(nowMs: number): void {
    const { status, preview, transition } = player.getState();
    if (status === 'interrupted' && nowMs - interruptedAtMs >= INTERRUPTION_TIMEOUT_MS) {
      return muteImmediately({ status: 'paused', preview: null });
    }
    if (transition !== null) {
      const remainingMs = transition.endMs - nowMs;
      if (remainingMs <= 0 || remainingMs > MAXIMUM_TRANSITION_MS) {
        player.setState({ transition: null });
      }
    }
    if (preview !== null && hasPreviewEnded(preview, nowMs)) {
      stopPreview();
      if (stores.device.getState().isForeground) previewEnds.emit();
    }
  }

  stores.entitlement.subscribe(enforceEntitlement);

  return {
    play,
    playUnlocked,
    playSelection,
    playAlarm: () => startPlayback(null),
    pause,
    stopPreview,
    setMasterVolume: (volume) => session.setState({ masterVolume: clamp(volume, 0, 1) }),
    handleAudioEvent,
    advanceTime,
    subscribeToPreviewEnd: previewEnds.subscribe,
  };
}
