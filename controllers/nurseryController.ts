import { clamp } from '@/domain/math';
import {
  type CrySensitivity,
  type NurserySettings,
  putScheduleEntry,
  removeScheduleEntry,
  type ScheduleEntry,
  type ScheduleRefusal,
  type ScheduleResult,
  VOLUME_CAP_RANGE,
} from '@/domain/nursery';
import type { TimeOfDay } from '@/domain/time';
import { selectIsUnlocked } from '@/stores/selectors';

import type { ControllerContext } from './context';

export type NurseryRefusal = ScheduleRefusal | 'proRequired';

/** A method that can be refused returns null when it has made its change. */
export interface NurseryController {
  /** Needs no entitlement: a cap stays editable after the trial. */
  setVolumeCap(volumeCap: number): void;
  /** Accepts the settings that replaced unreadable ones. */
  confirmReview(): void;
  putScheduleEntry(entry: ScheduleEntry, replacedTime?: TimeOfDay): NurseryRefusal | null;
  removeScheduleEntry(time: TimeOfDay): NurseryRefusal | null;
  setSensitivity(sensitivity: CrySensitivity): void;
  /** Asks for the microphone when enabling. Never rejects. */
  setCryDetection(isEnabled: boolean): Promise<'proRequired' | 'micDenied' | null>;
  openMicSettings(): void;
}

export function createNurseryController({
  services,
  stores,
  notices,
}: ControllerContext): NurseryController {
  const { nursery } = stores;

  function updateSettings(change: Partial<NurserySettings>): void {
    nursery.setState({ ...change, needsReview: false });
    notices.dismissNotice('nurseryUnreadable');
  }

  function applySchedule(result: ScheduleResult): NurseryRefusal | null {
    if (!selectIsUnlocked(stores)) return 'proRequired';
    if ('refusal' in result) return result.refusal;
    updateSettings(result);
    return null;
  }

  async function requestMic(): Promise<boolean> {
    try {
      return (await services.mic.requestPermission()) === 'granted';
    } catch (cause) {
      services.log.logError('Mic.requestPermission failed', cause);
      return false;
    }
  }

  return {
    setVolumeCap(volumeCap) {
      const { minimum, maximum } = VOLUME_CAP_RANGE;
      updateSettings({ volumeCap: clamp(volumeCap, minimum, maximum) });
    },
    confirmReview: () => updateSettings({}),
    putScheduleEntry: (entry, replacedTime) =>
      applySchedule(putScheduleEntry(nursery.getState().schedule, entry, replacedTime)),
    removeScheduleEntry: (time) =>
      applySchedule(removeScheduleEntry(nursery.getState().schedule, time)),
    setSensitivity: (sensitivity) => updateSettings({ sensitivity }),

    async setCryDetection(isEnabled) {
      if (isEnabled && !selectIsUnlocked(stores)) return 'proRequired';
      if (isEnabled && !(await requestMic())) return 'micDenied';
      notices.dismissNotice('micRevoked');
      updateSettings({ cryDetection: isEnabled });
      return null;
    },

    openMicSettings() {
      services.mic
        .openPermissionSettings()
        .catch((cause: unknown) => notices.reportFailure('settingsFailed', cause));
    },
  };
}
