import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ANALYSIS_SAMPLE_RATE } from '@/dsp/cry/frames';

const AUDIO_FILE_PATTERN = /^[^.].*\.(aiff?|caf|flac|m4a|mp3|ogg|opus|wav)$/i;
/** Longer recordings are cut to this length. */
export const MAXIMUM_CLIP_SECONDS = 30;

function decodeClip(filePath: string): Float32Array {
  const outputOptions = `-t ${MAXIMUM_CLIP_SECONDS} -ac 1 -ar ${ANALYSIS_SAMPLE_RATE} -f f32le`;
  const { error, stdout, stderr } = spawnSync('ffmpeg', [
    ...['-v', 'error', '-i', path.resolve(filePath)],
    ...outputOptions.split(' '),
    'pipe:1',
  ]);
  if (error) throw new Error(`ffmpeg is required to decode recordings: ${error.message}`);
  if (stdout.length === 0) throw new Error(`${filePath} holds no audio. ${stderr}`.trim());
  return new Float32Array(Uint8Array.from(stdout).buffer);
}

/** Decodes each audio file in `directory` to mono at `ANALYSIS_SAMPLE_RATE`. */
export function loadClips(directory: string): Float32Array[] {
  const fileNames = readdirSync(directory).filter((name) => AUDIO_FILE_PATTERN.test(name));
  if (fileNames.length === 0) throw new Error(`${directory} has no audio files`);
  return fileNames.sort().map((name) => decodeClip(path.join(directory, name)));
}
