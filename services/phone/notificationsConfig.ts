import { SNOOZE_MIN } from '@/domain/dawnAlarm';
import { MINUTE_MS } from '@/domain/time';

/** The Android raw resource that app.config.ts bundles from assets/sounds. */
export const ALARM_SOUND_NAME = 'dawn_birdsong';
export const ALARM_SOUND_FILE_NAME = `${ALARM_SOUND_NAME}.wav`;

export const SNOOZE_DURATION_MS = SNOOZE_MIN * MINUTE_MS;
export const RING_DURATION_MS = 15 * MINUTE_MS;
