import type { Scene } from './sound';
import { parseDurationMin } from './timer';

/**
 * Widgets, voice intents and launcher shortcuts all open one of these links:
 *
 *     lullmere://command/play
 *     lullmere://command/scene?id=steadyRain
 *     lullmere://command/timer?minutes=30
 *     lullmere://command/stop
 */
export const PLAY_LINK = 'lullmere://command/play';

export type Command =
  | { type: 'play' }
  | { type: 'scene'; scene: Scene }
  | { type: 'timer'; durationMin: number }
  | { type: 'stop' };

export type CommandRefusal = 'unknownCommand' | 'unknownScene' | 'invalidMinutes';

/** The last path segment of a link as `name`, and its query. A repeated key gives an array. */
export type CommandParameters = Partial<Record<'name' | 'id' | 'minutes', string | string[]>>;

export function parseCommand(
  { name, id = '', minutes = '' }: CommandParameters,
  scenes: Scene[],
): Command | { refusal: CommandRefusal } {
  switch (String(name).toLowerCase()) {
    case 'play':
      return { type: 'play' };
    case 'stop':
      return { type: 'stop' };
    case 'scene': {
      const scene = scenes.find((candidate) => normalizeId(candidate.id) === normalizeId(id));
      return scene ? { type: 'scene', scene } : { refusal: 'unknownScene' };
    }
    case 'timer': {
      const durationMin = parseDurationMin(String(minutes));
      return durationMin === null ? { refusal: 'invalidMinutes' } : { type: 'timer', durationMin };
    }
    default:
      return { refusal: 'unknownCommand' };
  }
}

/** Makes "steadyRain", "steady-rain" and "Steady rain" equal. */
function normalizeId(id: string | string[]): string {
  return String(id)
    .replace(/[\s_-]/g, '')
    .toLowerCase();
}
