import type { GainTransition } from '@/domain/gain';
import { selectOutputGain } from '@/stores/selectors';

import type { ControllerContext } from './context';

/** A transition from the present gain. Create it before the change that it smooths. */
export function createTransition(
  { services, stores }: ControllerContext,
  durationMs: number,
  delayMs = 0,
): GainTransition {
  const nowMs = services.clock.getNowMs();
  const startMs = nowMs + delayMs;
  return { fromGain: selectOutputGain(stores, nowMs), startMs, endMs: startMs + durationMs };
}

/** Makes the gain glide through `applyChange`. A fade to silence is left as it is. */
export function applyWithTransition(
  context: ControllerContext,
  durationMs: number,
  applyChange: () => void,
  delayMs = 0,
): void {
  const { player } = context.stores;
  const transition = createTransition(context, durationMs, delayMs);
  applyChange();
  if (player.getState().status === 'playing') player.setState({ transition });
}
