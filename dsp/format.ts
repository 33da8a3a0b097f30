/** The PCM format of playback: stereo, 32 kHz, in blocks of 100 ms. */
export const SAMPLE_RATE = 32_000;
export const BLOCK_FRAME_COUNT = 3_200;
export const BLOCK_DURATION_MS = (1000 * BLOCK_FRAME_COUNT) / SAMPLE_RATE;
