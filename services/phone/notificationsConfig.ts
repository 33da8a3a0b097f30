/** The Android raw resource that app.config.ts bundles from assets/sounds. */
export const ALARM_SOUND_NAME = 'dawn_birdsong';
export const ALARM_SOUND_FILE_NAME = `${ALARM_SOUND_NAME}.wav`;
