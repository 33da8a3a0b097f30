import type { Services } from '@/services';

import { createFakeBilling } from './billing.fake';
import { createFakeDevice, type FakeDevice } from './device.fake';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle.fake';
import { createFakeMic, type FakeMic } from './mic.fake';
import { createFakeNotifications, type FakeNotifications } from './notifications.fake';
import type { Simulation } from './simulation';
import { createFakeStorage, type StorageBackend } from './storage.fake';
import { createFakeSurfaces, type FakeSurfaces } from './surfaces.fake';
import { createFakeWatch, type FakeWatch } from './watch.fake';

export interface StandIns extends Omit<Services, 'audio' | 'clock' | 'deviceLocale' | 'log'> {
  appIcon: FakeDevice;
  display: FakeDevice;
  haptics: FakeDevice;
  lifecycle: FakeLifecycle;
  mic: FakeMic;
  notifications: FakeNotifications;
  surfaces: FakeSurfaces;
  watch: FakeWatch;
}

/** The stand-ins that the browser and the tests share. */
export function createStandIns(simulation: Simulation, storageBackend: StorageBackend): StandIns {
  const device = createFakeDevice(simulation);
  const lifecycle = createFakeLifecycle();
  return {
    appIcon: device,
    billing: createFakeBilling(simulation),
    display: device,
    haptics: device,
    lifecycle,
    mic: createFakeMic(simulation, lifecycle.isForeground),
    notifications: createFakeNotifications(simulation),
    storage: createFakeStorage(simulation, storageBackend),
    surfaces: createFakeSurfaces(),
    watch: createFakeWatch(simulation),
  };
}
