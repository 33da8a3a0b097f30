import { parseArgs } from 'node:util';

import { z } from 'zod';

import { findScene, SCENES } from '@/data/catalog';
import { type Layer, SOUND_IDS } from '@/domain/sound';

interface RenderRequest {
  layers: Layer[];
  durationSeconds: number;
  seed: number;
  outputPath: string;
}

export const USAGE = `Usage: npm run render -- (--sound ID | --scene ID) [options]
  --intensity N          0 to 1. Default: 0.5 for a sound, each layer's own for a scene
  --duration-seconds N   1 to 1800. Default: 30
  --seed N               Any integer. Default: 1
  --output FILE.wav      Default: renders/ID.wav`;

const DEFAULT_INTENSITY = 0.5;

function defineNumber(minimum: number, maximum: number): z.ZodType<number, string> {
  const error = `must be a number from ${minimum} to ${maximum}`;
  return z
    .string()
    .trim()
    .min(1, error)
    .pipe(z.coerce.number<string>(error).min(minimum, error).max(maximum, error));
}

function defineId<Id extends string>(ids: readonly Id[]): z.ZodType<Id> {
  return z.enum(ids, `must be one of ${ids.join(', ')}`);
}

const OPTIONS_SCHEMA = z.object({
  sound: defineId(SOUND_IDS).optional(),
  scene: defineId(SCENES.map((scene) => scene.id)).optional(),
  intensity: defineNumber(0, 1).optional(),
  'duration-seconds': defineNumber(1, 1800).default(30),
  seed: z
    .string()
    .regex(/^-?\d{1,15}$/, 'must be an integer of at most 15 digits')
    .transform(Number)
    .default(1),
  output: z
    .string()
    .regex(/\.wav$/i, 'must end in .wav')
    .optional(),
});

function selectLayers({ sound, scene, intensity }: z.infer<typeof OPTIONS_SCHEMA>): Layer[] {
  const sceneLayers = findScene(scene ?? null)?.layers;
  if (sound && !sceneLayers) {
    return [{ soundId: sound, volume: 1, intensity: intensity ?? DEFAULT_INTENSITY }];
  }
  if (sceneLayers && !sound) {
    return sceneLayers.map((layer) => ({ ...layer, intensity: intensity ?? layer.intensity }));
  }
  throw new Error('Pass exactly one of --sound and --scene');
}

/** Throws an error that names the option and its value when `args` is invalid. */
export function parseRenderArguments(args: string[]): RenderRequest {
  const { values } = parseArgs({
    args,
    options: Object.fromEntries(
      Object.keys(OPTIONS_SCHEMA.shape).map((name) => [name, { type: 'string' as const }]),
    ),
  });
  const { data: options, error } = OPTIONS_SCHEMA.safeParse(values);
  if (error) {
    const name = String(error.issues[0].path[0]);
    throw new Error(`--${name} ${error.issues[0].message}; received "${values[name]}"`);
  }
  return {
    layers: selectLayers(options),
    durationSeconds: options['duration-seconds'],
    seed: options.seed,
    outputPath: options.output ?? `renders/${options.sound ?? options.scene}.wav`,
  };
}
