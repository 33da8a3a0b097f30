import type { Layer } from '@/domain/sound';
import type { Mixer } from '@/dsp/createMixer';

/** Well below the limiter's knee. */
export const CONSTANT_SAMPLE = 0.25;

export interface ConstantMixer extends Mixer {
  layers: Layer[];
}

/** Renders one constant value, so that each output sample shows the gain that was applied to it. */
export function createConstantMixer(): ConstantMixer {
  const mixer: ConstantMixer = {
    layers: [],
    setLayers(layers) {
      mixer.layers = layers;
    },
    renderBlock(leftSamples, rightSamples) {
      leftSamples.fill(CONSTANT_SAMPLE);
      rightSamples.fill(CONSTANT_SAMPLE);
      return [];
    },
  };
  return mixer;
}
