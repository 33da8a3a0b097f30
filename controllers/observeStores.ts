import type { Stores } from '@/stores';

/** Calls `listener` after each change of any of the named stores. */
export function observeStores(stores: Stores, names: (keyof Stores)[], listener: () => void): void {
  names.forEach((name) => stores[name].subscribe(listener));
}
