import path from 'node:path';

import { reportFigures } from './bench/figure';
import { type Condition, listConditions } from './cry/conditions';
import { loadClips } from './cry/recordings';
import { countDetections } from './cry/signals';

const USAGE = `Usage: npx tsx scripts/evaluateCryDetector.ts DIRECTORY
DIRECTORY holds audio files in cry/ and non-cry/. Decoding them requires ffmpeg.`;

function measureDetectedPercent(clips: Float32Array[], condition: Condition): number {
  const detectedClips = clips.filter(
    (clip) => countDetections(condition.createTrial(clip), condition.sensitivity) > 0,
  );
  return (100 * detectedClips.length) / clips.length;
}

function evaluateDirectory(directory: string): void {
  const cries = loadClips(path.join(directory, 'cry'));
  const otherSounds = loadClips(path.join(directory, 'non-cry'));
  console.log(`${cries.length} cries, ${otherSounds.length} other sounds`);
  for (const condition of listConditions()) {
    reportFigures([
      {
        name: `Cries found: ${condition.name}`,
        value: measureDetectedPercent(cries, condition),
        unit: '%',
        minimum: condition.minimumFoundPercent,
      },
      {
        name: `False alarms: ${condition.name}`,
        value: measureDetectedPercent(otherSounds, condition),
        unit: '%',
        maximum: condition.maximumFalseAlarmPercent,
      },
    ]);
  }
}

try {
  const directories = process.argv.slice(2);
  if (directories.length !== 1)
    throw new Error(`Expected 1 argument, received ${directories.length}`);
  evaluateDirectory(directories[0]);
} catch (error) {
  console.error(`${error instanceof Error ? error.message : error}\n\n${USAGE}`);
  process.exitCode = 2;
}
