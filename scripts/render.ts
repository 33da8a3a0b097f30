// Renders a sound or a scene to a WAV file, as the app plays it at full master volume.
import { measureLufs } from './audio/loudness';
import { parseRenderArguments, USAGE } from './audio/renderArguments';
import { renderLayers } from './audio/renderPcm';
import { writeWav } from './audio/writeWav';

function renderToFile(args: string[]): void {
  const { layers, durationSeconds, seed, outputPath } = parseRenderArguments(args);
  const pcm = renderLayers(layers, { durationSeconds, seed });
  writeWav(outputPath, [pcm.left, pcm.right], pcm.sampleRate);
  console.log(`${outputPath}: ${durationSeconds} s, ${measureLufs(pcm).toFixed(1)} LUFS`);
}

const args = process.argv.slice(2);
try {
  if (args.includes('--help')) console.log(USAGE);
  else renderToFile(args);
} catch (error) {
  console.error(`${error instanceof Error ? error.message : error}\n\n${USAGE}`);
  process.exitCode = 1;
}
