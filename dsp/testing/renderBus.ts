import { SAMPLE_RATE } from '@/dsp/format';
import { advanceBus, createBus } from '@/dsp/primitives/bus';

/** `setUp` receives the bus, and may return a function to call for each quantum. */
export function renderBus(durationSeconds, setUp) {
  const bus = createBus(SAMPLE_RATE);
  const renderQuantum = setUp(bus);
  const left = new Float32Array(durationSeconds * SAMPLE_RATE);
  const right = left.slice();
  for (let index = 0; index < left.length; index += bus.frameCount) {
    renderQuantum?.();
    left.set(bus.left.subarray(0, bus.frameCount), index);
    right.set(bus.right.subarray(0, bus.frameCount), index);
    advanceBus(bus);
  }
  return { left, right };
}
