import type { Scene, Sound, SoundId } from '@/domain/sound';

import scenes from './scenes.json';
import sounds from './sounds.json';

// JSON imports widen literals to string. catalog.test.ts validates both files against these types.
export const SOUNDS = sounds as Sound[];
export const SCENES = scenes as Scene[];

const SOUNDS_BY_ID = Object.fromEntries(SOUNDS.map((sound) => [sound.id, sound]));

export function getSound(soundId: SoundId): Sound {
  return SOUNDS_BY_ID[soundId];
}

export function findScene(sceneId: string | null): Scene | undefined {
  return SCENES.find((scene) => scene.id === sceneId);
}
