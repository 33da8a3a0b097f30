import type { HapticEffect } from '@/services/haptics';

import { useControllers } from './useRuntime';

/** Returns a function that plays an effect, unless haptics are switched off. */
export function useHaptics(): (effect: HapticEffect) => void {
  return useControllers().settings.playHaptic;
}
