import { hasRunningAccess } from '@/domain/entitlement';
import { advanceWindDown, applyReading, IDLE_WIND_DOWN } from '@/domain/watch';
import { selectIsUnlocked } from '@/stores/selectors';

import type { ControllerContext, TimeDriven } from './context';
import { applyWithTransition } from './gainTransition';
import { observeStores } from './observeStores';

const RESTORE_DURATION_MS = 5000;

export interface WatchController extends TimeDriven {
  /** Takes effect at once, with or without a timer. Returns null when it was set. */
  setWindDownEnabled(isEnabled: boolean): 'proRequired' | 'noWatch' | null;
  refreshPairing(): void;
}

export function createWatchController(context: ControllerContext): WatchController {
  const { services, stores } = context;
  const { watch } = stores;

  function isActive(): boolean {
    return (
      stores.timer.getState().watchWindDown &&
      stores.player.getState().status !== 'paused' &&
      hasRunningAccess(stores.entitlement.getState())
    );
  }

  function resetWhenInactive(): void {
    if (watch.getState().windDown === IDLE_WIND_DOWN || isActive()) return;
    applyWithTransition(context, RESTORE_DURATION_MS, () =>
      watch.setState({ windDown: IDLE_WIND_DOWN }),
    );
  }

  services.watch.subscribe((reading) => {
    if (!isActive()) return;
    const nowMs = services.clock.getNowMs();
    watch.setState({ windDown: applyReading(watch.getState().windDown, reading, nowMs) });
  });
  observeStores(stores, ['timer', 'player', 'entitlement'], resetWhenInactive);

  return {
    setWindDownEnabled(isEnabled) {
      if (isEnabled && !selectIsUnlocked(stores)) return 'proRequired';
      if (isEnabled && watch.getState().pairing === 'none') return 'noWatch';
      stores.timer.setState({ watchWindDown: isEnabled });
      return null;
    },

    refreshPairing() {
      services.watch.getPairing().then(
        (pairing) => watch.setState({ pairing }),
        (cause: unknown) => services.log.logError('Watch.getPairing failed', cause),
      );
    },

    advanceTime(nowMs) {
      const { windDown } = watch.getState();
      const advanced = advanceWindDown(windDown, nowMs);
      if (advanced !== windDown) watch.setState({ windDown: advanced });
    },
  };
}
