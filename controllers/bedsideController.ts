import { BRIGHTNESS_RANGE } from '@/domain/bedside';
import { hasRunningAccess } from '@/domain/entitlement';
import { clamp } from '@/domain/math';
import { selectIsUnlocked } from '@/stores/selectors';

import type { ControllerContext } from './context';
import { createSynchronizer } from './createSynchronizer';
import { observeStores } from './observeStores';

export interface BedsideController {
  /** Dims the screen and keeps it awake. Returns null when bedside mode has started. */
  enterBedside(): 'proRequired' | null;
  exitBedside(): void;
  setBrightness(brightness: number): void;
  setShowSeconds(showSeconds: boolean): void;
}

export function createBedsideController({
  services: { display },
  stores,
  notices,
}: ControllerContext): BedsideController {
  const { bedside, device } = stores;

  /** Null while the system's own brightness applies. */
  function getBrightness(): number | null {
    const { isBedsideActive, isForeground } = device.getState();
    return isBedsideActive && isForeground ? bedside.getState().brightness : null;
  }

  async function applyBrightness(brightness: number | null): Promise<void> {
    await Promise.all([
      brightness === null ? display.restoreBrightness() : display.setBrightness(brightness),
      display.setKeepAwake(brightness !== null),
    ]);
  }

  function exitBedside(): void {
    if (device.getState().isBedsideActive) device.setState({ isBedsideActive: false });
  }

  const { synchronize } = createSynchronizer(getBrightness, applyBrightness, (cause) =>
    notices.reportFailure('displayFailed', cause),
  );
  observeStores(stores, ['device', 'bedside'], synchronize);
  stores.entitlement.subscribe((entitlement) => {
    if (!hasRunningAccess(entitlement)) exitBedside();
  });

  return {
    enterBedside() {
      if (!selectIsUnlocked(stores)) return 'proRequired';
      device.setState({ isBedsideActive: true });
      return null;
    },
    exitBedside,
    setBrightness(brightness) {
      const { minimum, maximum } = BRIGHTNESS_RANGE;
      bedside.setState({ brightness: clamp(brightness, minimum, maximum) });
    },
    setShowSeconds: (showSeconds) => bedside.setState({ showSeconds }),
  };
}
