import { useCallback, useState, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Layer } from '@/domain/sound';

import type { SkyClock } from './motion/clock';
import { composePicture, type Picture } from './picture/composePicture';
import { createStage, type Size } from './picture/stage';
import { PictureView } from './PictureView';

const CROSSFADE_MS = 1200;
const FIRST_FADE_MS = 450;

interface CrossfadeProps {
  layers: readonly Layer[];
  /** Read once. Another size needs another `key`. */
  size: Size;
  clock: SharedValue<SkyClock>;
  isAdjusting: boolean;
  isVisible: boolean;
}

interface CrossfadeState {
  /** Opaque. */
  current?: Picture;
  /** Mounting or fading in over `current`. */
  incoming?: Picture;
}

function getMixKey(layers: readonly Layer[]): string {
  return layers.map(({ soundId, volume, intensity }) => `${soundId}:${volume}:${intensity}`).join();
}

/**
 * Draws a new picture whenever the mix settles on new values. A change during a crossfade waits
 * for its end, so at most two pictures are mounted.
 */
export function Crossfade({
  layers,
  size,
  clock,
  isAdjusting,
  isVisible,
}: CrossfadeProps): ReactElement[] {
  const [stage] = useState(() => createStage(size));
  const [{ current, incoming }, setState] = useState<CrossfadeState>({});
  const isOutdated = !current || (!isAdjusting && getMixKey(current.layers) !== getMixKey(layers));
  if (isOutdated && !incoming) {
    setState({ current, incoming: composePicture(layers, stage) });
  }
  const finishFade = useCallback(
    () => setState((state) => ({ current: state.incoming ?? state.current })),
    [],
  );

  const fadeInMs = current ? CROSSFADE_MS : FIRST_FADE_MS;
  return [current, incoming]
    .filter((picture) => picture !== undefined)
    .map((picture) => (
      <PictureView
        key={getMixKey(picture.layers)}
        picture={picture}
        clock={clock}
        adjustedLayers={isAdjusting ? layers : undefined}
        fadeInMs={isVisible ? fadeInMs : 0}
        onOpaque={finishFade}
      />
    ));
}
