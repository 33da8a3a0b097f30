import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Layer } from '@/domain/sound';

import { getBackdropColor } from './landscape/terrainColors';
import type { SkyClock } from './motion/clock';
import { getSkyTint } from './picture/blend';
import { getSpriteOpacity, type Picture, type PictureSprite } from './picture/composePicture';
import { SpriteView } from './SpriteView';

/** Mounting in steps leaves the JavaScript thread free for the audio queue in between. */
const SPRITES_PER_FRAME = 4;

interface PictureViewProps {
  picture: Picture;
  clock: SharedValue<SkyClock>;
  /** The mix under the user's finger during a slider drag. */
  adjustedLayers?: readonly Layer[];
  fadeInMs: number;
  onOpaque: () => void;
}

function useMountedCount(spriteCount: number): number {
  const [mountedCount, setMountedCount] = useState(0);
  useEffect(() => {
    if (mountedCount >= spriteCount) return;
    const request = requestAnimationFrame(() => setMountedCount(mountedCount + SPRITES_PER_FRAME));
    return () => cancelAnimationFrame(request);
  }, [mountedCount, spriteCount]);
  return mountedCount;
}

/** Mounts a picture unseen, then fades it in over whatever lies behind it. */
export function PictureView({
  picture,
  clock,
  adjustedLayers,
  onOpaque,
  ...props
}: PictureViewProps): ReactElement {
  const { sprites, environment } = picture;
  const [fadeInMs] = useState(props.fadeInMs);
  // The dragged volumes stay after release, until the next picture has covered this one.
  const [layers, setLayers] = useState(picture.layers);
  if (adjustedLayers && adjustedLayers !== layers) setLayers(adjustedLayers);

  const mountedCount = useMountedCount(sprites.length);
  const isMounted = mountedCount >= sprites.length;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    if (!isMounted) return;
    // A dissolve is not motion, and is gentler than a cut in a dark room.
    const timing = {
      duration: fadeInMs,
      easing: Easing.inOut(Easing.sin),
      reduceMotion: ReduceMotion.Never,
    };
    opacity.set(
      withTiming(1, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(onOpaque);
      }),
    );
  }, [isMounted, fadeInMs, opacity, onOpaque]);

  const renderSprite = (sprite: PictureSprite): ReactElement => (
    <SpriteView
      key={sprite.key}
      sprite={sprite}
      stage={environment.stage}
      clock={clock}
      opacity={getSpriteOpacity(sprite, layers)}
    />
  );
  const [skyGradient, ...otherSprites] = sprites.slice(0, mountedCount).map(renderSprite);
  return (
    <Animated.View
      testID="sky-picture"
      needsOffscreenAlphaCompositing
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: getBackdropColor(environment.palette) },
        fadeStyle,
      ]}
    >
      {skyGradient}
      <View
        testID="sky-tint"
        style={[StyleSheet.absoluteFill, getSkyTint(environment.palette, layers)]}
      />
      {otherSprites}
    </Animated.View>
  );
}
