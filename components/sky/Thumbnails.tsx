import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { findScene } from '@/data/catalog';
import { blendPalette } from '@/domain/skyPalette';
import { createLayer, type Layer, type SoundId } from '@/domain/sound';

interface ThumbnailProps {
  style?: StyleProp<ViewStyle>;
}

export function MixThumbnail({
  layers,
  style,
}: ThumbnailProps & { layers: readonly Layer[] }): ReactElement {
  const { upperSky, horizon, zenith } = blendPalette(layers);
  return <LinearGradient aria-hidden colors={[upperSky, horizon, zenith]} style={style} />;
}

export function SoundThumbnail({
  soundId,
  style,
}: ThumbnailProps & { soundId: SoundId }): ReactElement {
  return <MixThumbnail layers={[createLayer(soundId)]} style={style} />;
}

export function SceneThumbnail({
  sceneId,
  style,
}: ThumbnailProps & { sceneId: string }): ReactElement {
  return <MixThumbnail layers={findScene(sceneId)?.layers ?? []} style={style} />;
}
