import type { TFunction } from 'i18next';

import type { Layer, SoundId } from '@/domain/sound';

const SHORTENED_IDS = ['white', 'pink', 'brown', 'gray', 'green', 'train'] as const;

function getShortName(t: TFunction, soundId: SoundId): string {
  const shortenedId = SHORTENED_IDS.find((id) => id === soundId);
  return shortenedId ? t(`shortSoundNames.${shortenedId}`) : t(`sounds.${soundId}.name`);
}

/** "Brown · Pink", to fit on one line of a card. */
export function listShortSoundNames(t: TFunction, layers: Layer[]): string {
  return layers.map(({ soundId }) => getShortName(t, soundId)).join(' · ');
}
