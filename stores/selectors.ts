import { requiresPro } from '@/data/freeTier';
import { getNextWakeMs } from '@/domain/dawnAlarm';
import { applyBirdsong } from '@/domain/dawnRise';
import { getAccessEndMs, isUnlocked } from '@/domain/entitlement';
import { getOutputGain } from '@/domain/gain';
import { type Language, resolveLanguage } from '@/domain/language';
import type { Selection } from '@/domain/mix';
import type { Layer } from '@/domain/sound';

import type { Stores } from './index';

/** The preview while there is one, else the session. */
export function selectActiveSelection({ player, session }: Stores): Selection {
  return player.getState().preview ?? session.getState();
}

export function selectAudibleLayers(stores: Stores): Layer[] {
  return applyBirdsong(selectActiveSelection(stores).layers, stores.wake.getState().birdsong);
}

export function selectIsUnlocked({ entitlement }: Stores): boolean {
  return isUnlocked(entitlement.getState());
}

/** Whether the user may only preview `selection`. */
export function selectIsLocked(stores: Stores, selection: Selection): boolean {
  return !selectIsUnlocked(stores) && requiresPro(selection);
}

export function selectOutputGain(stores: Stores, nowMs: number): number {
  const { status, preview, transition } = stores.player.getState();
  return getOutputGain(
    {
      isPlaying: status === 'playing',
      masterVolume: stores.session.getState().masterVolume,
      volumeCap: stores.nursery.getState().volumeCap,
      timer: stores.timer.getState(),
      watchRamp: stores.watch.getState().windDown.ramp,
      cryRamp: stores.cry.getState().response.ramp,
      dawnRise: stores.wake.getState().rise,
      preview,
      transition,
    },
    nowMs,
  );
}

export function selectLanguage({ settings, device }: Stores): Language {
  return resolveLanguage(settings.getState().language, device.getState().locale.languageTags);
}

/** The next wake time that Dawn will ring at, else null. */
export function selectNextWakeMs({ dawn, entitlement }: Stores): number | null {
  return getNextWakeMs(dawn.getState(), getAccessEndMs(entitlement.getState()));
}

export function selectDawnTargetGain({ dawn, nursery }: Stores): number {
  return Math.min(dawn.getState().targetVolume, nursery.getState().volumeCap);
}
