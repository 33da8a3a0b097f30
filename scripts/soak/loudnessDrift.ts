import { SOUND_IDS, type SoundId } from '@/domain/sound';
import { createGenerator } from '@/dsp/createGenerator';
import { SAMPLE_RATE } from '@/dsp/format';
import { measureLufs } from '@/scripts/audio/loudness';
import { renderBlocks } from '@/scripts/audio/renderPcm';
import type { Figure } from '@/scripts/bench/figure';

const SEED = 1010;
const INTENSITY = 0.5;
const NIGHT_MINUTE_COUNT = 10 * 60;
const HOUR_MINUTE_COUNT = 60;
/** One minute holds only a few waves, rolls or trains, so its loudness varies by chance. */
const MAXIMUM_DRIFT_LU = 3;

/** The median loudness of the minutes of hour 10, minus the loudness of minute 1. */
function measureDriftLu(soundId: SoundId): number {
  const generator = createGenerator(soundId, { sampleRate: SAMPLE_RATE, seed: SEED });
  const renderMinute = (): ReturnType<typeof renderBlocks> =>
    renderBlocks((left, right) => generator.renderBlock(left, right, INTENSITY), 60);

  const firstMinuteLufs = measureLufs(renderMinute());
  for (let minute = 1; minute < NIGHT_MINUTE_COUNT - HOUR_MINUTE_COUNT; minute += 1) renderMinute();
  const lastHourLufs = Array.from({ length: HOUR_MINUTE_COUNT }, () => measureLufs(renderMinute()));
  return lastHourLufs.sort((a, b) => a - b)[HOUR_MINUTE_COUNT / 2] - firstMinuteLufs;
}

export async function measureLoudnessDrift(): Promise<Figure[]> {
  return SOUND_IDS.map((soundId) => ({
    name: `Loudness of hour 10 against minute 1: ${soundId}`,
    value: measureDriftLu(soundId),
    unit: 'LU',
    minimum: -MAXIMUM_DRIFT_LU,
    maximum: MAXIMUM_DRIFT_LU,
  }));
}
