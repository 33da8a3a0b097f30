import { getFreeSelection } from '@/data/freeTier';
import type { Selection } from '@/domain/mix';
import { blendPalette } from '@/domain/skyPalette';
import { getCountdownSchedule } from '@/domain/timer';
import { getSelectionName, listSoundNames } from '@/i18n/names';
import type { NowPlaying } from '@/services/audio';
import type { Countdown, WidgetSnapshot } from '@/services/surfaces';
import { selectActiveSelection, selectAudibleLayers, selectIsLocked } from '@/stores/selectors';

import type { ControllerContext } from './context';
import { createSynchronizer } from './createSynchronizer';
import { formatTime } from './formatTime';
import { observeStores } from './observeStores';

/** Keeps the lock-screen controls, the widget and the live countdown equal to the stores. */
export function startSurfacesController(context: ControllerContext): void {
  const { services, stores, i18n, notices } = context;
  const { audio, surfaces } = services;
  let hasPlayed = false;

  function describeSelection(selection: Selection): { title: string; subtitle: string } {
    return {
      title: getSelectionName(i18n.t, selection, stores.library.getState().mixes),
      subtitle: listSoundNames(i18n.t, selection.layers),
    };
  }

  /** Null until the first Play, so that a launch shows no controls. */
  function getNowPlaying(): NowPlaying | null {
    const isPlaying = stores.player.getState().status === 'playing';
    hasPlayed ||= isPlaying;
    if (!hasPlayed) return null;
    const isAlarm = stores.wake.getState().birdsong === 'alone';
    const selection = isAlarm
      ? { layers: selectAudibleLayers(stores), sourceId: null }
      : selectActiveSelection(stores);
    return { ...describeSelection(selection), isPlaying };
  }

  /** The widget shows what its Play button would play. */
  function getWidgetSnapshot(): WidgetSnapshot {
    const session = stores.session.getState();
    const selection = selectIsLocked(stores, session) ? getFreeSelection(session) : session;
    return {
      ...describeSelection(selection),
      playLabel: i18n.t('system.play'),
      palette: blendPalette(selection.layers),
    };
  }

  function getCountdown(): Countdown | null {
    const timer = stores.timer.getState();
    const schedule = getCountdownSchedule(timer);
    if (schedule === null) return null;
    const time = formatTime(context, schedule.endMs);
    return {
      startedAtMs: schedule.startMs,
      endsAtMs: schedule.endMs,
      title: i18n.t('system.timerTitle'),
      subtitle: i18n.t(timer.endMode === 'fade' ? 'system.timerFadesAt' : 'system.timerSettlesAt', {
        time,
      }),
    };
  }

  const reportSurfaceFailure = (cause: unknown): void =>
    notices.reportFailure('surfaceFailed', cause);
  const synchronizers = [
    createSynchronizer(
      getNowPlaying,
      async (nowPlaying) => (nowPlaying ? audio.showNowPlaying(nowPlaying) : undefined),
      (cause) => notices.reportFailure('controlsFailed', cause),
    ),
    createSynchronizer(
      getWidgetSnapshot,
      (snapshot) => surfaces.updateWidget(snapshot),
      reportSurfaceFailure,
    ),
    createSynchronizer(
      getCountdown,
      (countdown) => (countdown ? surfaces.startCountdown(countdown) : surfaces.endCountdown()),
      reportSurfaceFailure,
    ),
  ];

  function synchronizeAll(): void {
    if (stores.player.getState().isAdjusting) return;
    synchronizers.forEach(({ synchronize }) => synchronize());
  }

  observeStores(
    stores,
    ['player', 'library', 'entitlement', 'timer', 'device', 'wake'],
    synchronizeAll,
  );
  stores.session.subscribe((session, previous) => {
    if (session.masterVolume === previous.masterVolume) synchronizeAll();
  });
  i18n.on('languageChanged', synchronizeAll);
  synchronizeAll();
}
