import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const FULL_SCALE = 32_767;

/** Writes samples from −1 to 1 as 16-bit PCM, and creates the directory if it is missing. */
export function writeWav(filePath: string, channels: Float32Array[], sampleRate: number): void {
  const wav = new WaveFile();
  wav.fromScratch(
    channels.length,
    sampleRate,
    '16',
    channels.map((samples) =>
      Int16Array.from(samples, (sample) => Math.round(sample * FULL_SCALE)),
    ),
  );
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, wav.toBuffer());
}
