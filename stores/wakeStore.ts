import type { BirdsongMode } from '@/domain/dawnRise';
import type { Ramp } from '@/domain/ramp';
import type { AlarmPermission } from '@/services/notifications';

/** What Dawn is doing now. Its settings are in the Dawn store. */
export interface WakeState {
  permission: AlarmPermission;
  /** While set, it replaces the master volume and its multipliers. */
  rise: Ramp | null;
  birdsong: BirdsongMode;
  /** The wake screen shows while this is set. */
  ringingSinceMs: number | null;
  test: { endsAtMs: number; wasPlaying: boolean } | null;
}

export const INITIAL_WAKE: WakeState = {
  permission: 'undetermined',
  rise: null,
  birdsong: 'off',
  ringingSinceMs: null,
  test: null,
};
