import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { AppIconId } from '@/domain/appIcon';

import { SoundThumbnail } from './Thumbnails';

const ICON_SOUNDS = {
  crescent: 'heartbeat',
  ocean: 'ocean',
  harvest: 'brown',
  aurora: 'green',
  campfire: 'fire',
} as const;

export function AppIconPreview({
  iconId,
  style,
}: {
  iconId: AppIconId;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return <SoundThumbnail soundId={ICON_SOUNDS[iconId]} style={style} />;
}
