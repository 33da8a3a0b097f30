import { memo, useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { STILL_CLOCK, type SkyClock } from './motion/clock';
import { computePose } from './motion/pose';
import { getSpriteSeed, type Sprite } from './picture/sprite';
import { computeSpriteLayout, getPoseStyle } from './picture/spriteLayout';
import type { Stage } from './picture/stage';
import { SpriteSvg } from './SpriteSvg';

interface SpriteViewProps {
  sprite: Sprite;
  stage: Stage;
  clock: SharedValue<SkyClock>;
  /** The opacity that the mix gives the sprite. */
  opacity: number;
}

function MovingSprite({ sprite, stage, clock, opacity }: SpriteViewProps): ReactElement {
  const layout = useMemo(() => computeSpriteLayout(sprite, stage), [sprite, stage]);
  const { motions = [] } = sprite;
  const seed = getSpriteSeed(sprite);
  // As a captured number, each new opacity would send the whole worklet to the UI thread again.
  const sharedOpacity = useSharedValue(opacity);
  useEffect(() => sharedOpacity.set(opacity), [sharedOpacity, opacity]);
  const poseStyle = useAnimatedStyle(() =>
    getPoseStyle(layout, computePose(motions, clock.get(), seed), sharedOpacity.get()),
  );
  return (
    <Animated.View
      testID={`sky-moving-${sprite.name}`}
      style={[styles.moving, layout.frame, poseStyle]}
    >
      <SpriteSvg sprite={sprite} stage={stage} />
    </Animated.View>
  );
}

function StillSprite({ sprite, stage, opacity }: SpriteViewProps): ReactElement {
  const layout = computeSpriteLayout(sprite, stage);
  const poseStyle = getPoseStyle(layout, computePose([], STILL_CLOCK, 0), opacity);
  return (
    <View style={[styles.still, layout.frame, poseStyle]}>
      <SpriteSvg sprite={sprite} stage={stage} />
    </View>
  );
}

export const SpriteView = memo(function SpriteView(props: SpriteViewProps): ReactElement {
  return props.sprite.motions ? <MovingSprite {...props} /> : <StillSprite {...props} />;
});

const styles = StyleSheet.create({
  still: { position: 'absolute' },
  // In a browser, willChange gives the view its own compositor layer. Native views ignore it.
  moving: { position: 'absolute', willChange: 'transform, opacity' },
});
