import type { Stores } from '@/stores';

/** Calls `listener` after each change of any of the named stores. */
export function observeStores(stores: Stores, names: (keyof Stores)[], listener: () => void): void {
  names.forEach((name) => stores[name].subscribe(listener));
}

/** Calls `listener` each time playback becomes paused. An interruption is not a pause. */
export function observePause({ player }: Stores, listener: () => void): void {
  player.subscribe(({ status }, previous) => {
    if (status === 'paused' && previous.status !== 'paused') listener();
  });
}
