import type { i18n as I18n } from 'i18next';

import type { Services } from '@/services';
import type { Stores } from '@/stores';

import type { NoticeController } from './noticeController';

/** What every controller is given. */
export interface ControllerContext {
  services: Services;
  stores: Stores;
  i18n: I18n;
  notices: NoticeController;
}

/** A controller with rules that depend on time. See `createControllers` for when they run. */
export interface TimeDriven {
  advanceTime(nowMs: number): void;
}
