/**
 * Crossfades from `removedSamples` into `samples`, in place and at equal power. The removed block
 * continues the waveform of the block before it, which the new one does not.
 */
export function spliceBlock(removedSamples: Float32Array, samples: Float32Array): void {
  for (let index = 0; index < samples.length; index += 1) {
    const angle = (index / samples.length) * (Math.PI / 2);
    samples[index] = removedSamples[index] * Math.cos(angle) + samples[index] * Math.sin(angle);
  }
}
