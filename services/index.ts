import type { AppIcon } from './appIcon';
import type { Audio } from './audio';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DeviceLocale } from './deviceLocale';
import type { Display } from './display';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { Log } from './log';
import type { Mic } from './mic';
import type { Notifications } from './notifications';
import type { Storage } from './storage';
import type { Surfaces } from './surfaces';
import type { Watch } from './watch';

/** Every device capability that the app uses. An entry point chooses the implementations. */
export interface Services {
  appIcon: AppIcon;
  audio: Audio;
  billing: Billing;
  clock: Clock;
  deviceLocale: DeviceLocale;
  display: Display;
  haptics: Haptics;
  lifecycle: Lifecycle;
  log: Log;
  mic: Mic;
  notifications: Notifications;
  storage: Storage;
  surfaces: Surfaces;
  watch: Watch;
}
