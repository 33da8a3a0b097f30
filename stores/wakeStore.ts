import type { BirdsongMode } from '@/domain/dawnRise';
import type { Ramp } from '@/domain/ramp';
import type { AlarmPermission } from '@/services/notifications';

/** What Dawn is doing now. Its settings are in the Dawn store. */
export interface WakeState {
  permission: AlarmPermission;
  /** Replaces the master volume and its multipliers: the rise, or a constant during a test. */
  rise: Ramp | null;
  birdsong: BirdsongMode;
  /** The wake screen shows while this is set. */
  ringingSinceMs: number | null;
  alarmTest: { endsAtMs: number; wasPlaying: boolean } | null;
}

export const INITIAL_WAKE: WakeState = {
  permission: 'undetermined',
  rise: null,
  birdsong: 'off',
  ringingSinceMs: null,
  alarmTest: null,
};
