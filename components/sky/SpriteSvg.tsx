import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { convertToSvgAttributes } from './geometry/svgAttributes';
import { drawSprite, getLayoutSize, type Sprite } from './picture/sprite';
import type { Stage } from './picture/stage';

interface SpriteSvgProps {
  sprite: Sprite;
  stage: Stage;
}

/** Generates the sprite's geometry and draws it once. No prop of it ever changes. */
export const SpriteSvg = memo(function SpriteSvg({ sprite, stage }: SpriteSvgProps): ReactElement {
  const { gradients, paths } = convertToSvgAttributes(drawSprite(sprite), useId());
  const { x, y, width, height } = sprite.box;
  return (
    <Svg
      {...getLayoutSize(sprite, stage)}
      viewBox={`${x} ${y} ${width} ${height}`}
      preserveAspectRatio="none"
    >
      <Defs>
        {gradients.map(({ kind, attributes, stops }) => {
          const Gradient = kind === 'linear' ? LinearGradient : RadialGradient;
          return (
            <Gradient key={attributes.id} {...attributes}>
              {stops.map((stop) => (
                <Stop key={stop.offset} {...stop} />
              ))}
            </Gradient>
          );
        })}
      </Defs>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
});
