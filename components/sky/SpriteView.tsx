import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { STILL_CLOCK, type SkyClock } from './motion/clock';
import { computePose, type Motion } from './motion/pose';
import { getSpriteSeed, type Sprite } from './picture/sprite';
import { computeSpriteLayout, getPoseStyle } from './picture/spriteLayout';
import type { Stage } from './picture/stage';
import { SpriteSvg } from './SpriteSvg';

interface SpriteProps {
  sprite: Sprite;
  stage: Stage;
  clock: SharedValue<SkyClock>;
}

const MovingSprite = memo(function MovingSprite({
  sprite,
  stage,
  clock,
  motions,
}: SpriteProps & { motions: Motion[] }): ReactElement {
  const layout = computeSpriteLayout(sprite, stage);
  const seed = getSpriteSeed(sprite);
  const poseStyle = useAnimatedStyle(() =>
    getPoseStyle(layout, computePose(motions, clock.get(), seed)),
  );
  return (
    <Animated.View testID="sky-motion" style={[styles.sprite, layout.frame, poseStyle]}>
      <SpriteSvg sprite={sprite} stage={stage} />
    </Animated.View>
  );
});

function StillSprite({ sprite, stage }: Omit<SpriteProps, 'clock'>): ReactElement {
  const layout = computeSpriteLayout(sprite, stage);
  const poseStyle = getPoseStyle(layout, computePose([], STILL_CLOCK, 0));
  return (
    <View style={[styles.sprite, layout.frame, poseStyle]}>
      <SpriteSvg sprite={sprite} stage={stage} />
    </View>
  );
}

/** The outer view carries the layer's opacity, and the inner one the motion. */
export const SpriteView = memo(function SpriteView({
  sprite,
  stage,
  clock,
  opacity,
}: SpriteProps & { opacity: number }): ReactElement {
  return (
    // If the view were flattened at opacity 1, a slider drag would remount its native children.
    <View collapsable={false} style={[StyleSheet.absoluteFill, { opacity }]}>
      {sprite.motions ? (
        <MovingSprite sprite={sprite} stage={stage} clock={clock} motions={sprite.motions} />
      ) : (
        <StillSprite sprite={sprite} stage={stage} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sprite: { position: 'absolute' },
});
