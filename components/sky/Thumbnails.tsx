import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { THUMBNAILS } from '@/assets/thumbnails';
import type { Layer, SoundId } from '@/domain/sound';

import { stackThumbnailImages } from './picture/thumbnailStack';

export interface ThumbnailProps {
  style?: StyleProp<ViewStyle>;
}

interface ImageStackProps extends ThumbnailProps {
  /** Keys of THUMBNAILS, back to front. */
  images: { name: string; opacity?: number }[];
}

/** Decorative pre-rendered images, cropped to cover the view. */
export function ImageStack({ images, style }: ImageStackProps): ReactElement {
  return (
    <View aria-hidden style={[styles.stack, style]}>
      {images.map(({ name, opacity }) => (
        <Image
          key={name}
          source={THUMBNAILS[name]}
          resizeMode="cover"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={[styles.image, { opacity }]}
        />
      ))}
    </View>
  );
}

export function SoundThumbnail({
  soundId,
  style,
}: ThumbnailProps & { soundId: SoundId }): ReactElement {
  return <ImageStack images={[{ name: `sound-${soundId}` }]} style={style} />;
}

export function SceneThumbnail({
  sceneId,
  style,
}: ThumbnailProps & { sceneId: string }): ReactElement {
  return <ImageStack images={[{ name: `scene-${sceneId}` }]} style={style} />;
}

export function MixThumbnail({
  layers,
  style,
}: ThumbnailProps & { layers: readonly Layer[] }): ReactElement {
  const images = stackThumbnailImages(layers).map(({ kind, soundId, opacity }) => ({
    name: `${kind}-${soundId}`,
    opacity,
  }));
  return <ImageStack images={images} style={style} />;
}

const styles = StyleSheet.create({
  stack: { overflow: 'hidden', pointerEvents: 'none' },
  // A bundled image takes its own size unless both dimensions are set.
  image: { position: 'absolute', width: '100%', height: '100%' },
});
