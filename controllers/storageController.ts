import type { Services } from '@/services';
import type { Stores } from '@/stores';
import { BEDSIDE_FORMAT } from '@/stores/bedsideStore';
import { DAWN_FORMAT } from '@/stores/dawnStore';
import { ENTITLEMENT_FORMAT } from '@/stores/entitlementStore';
import { LIBRARY_FORMAT } from '@/stores/libraryStore';
import { NURSERY_FORMAT } from '@/stores/nurseryStore';
import {
  type PersistedStore,
  type PersistOptions,
  persistStore,
} from '@/stores/persistence/persistStore';
import { SESSION_FORMAT } from '@/stores/sessionStore';
import { SETTINGS_FORMAT } from '@/stores/settingsStore';
import { TIMER_FORMAT } from '@/stores/timerStore';

import type { TimeDriven } from './context';
import type { NoticeController } from './noticeController';

/** Loads every stored value in parallel, and keeps storage up to date from then on. */
export async function createStorageController(
  { storage, clock, lifecycle, log }: Services,
  stores: Stores,
  notices: NoticeController,
): Promise<TimeDriven> {
  let persistedStores: PersistedStore[] = [];

  const options: PersistOptions = {
    storage,
    clock,
    onFailure(failure, key, cause) {
      log.logError(`${failure} for storage key "${key}"`, cause);
      if (failure === 'loadFailed') stores.device.setState({ hasLoadFailure: true });
      const hasOwnNotice = failure === 'dataUnreadable' && key === NURSERY_FORMAT.key;
      if (!hasOwnNotice) notices.showNotice(failure);
    },
    onRecovery() {
      if (!persistedStores.some((store) => store.isFailing())) notices.dismissNotice('saveFailed');
    },
  };

  persistedStores = await Promise.all([
    persistStore(stores.bedside, BEDSIDE_FORMAT, options),
    persistStore(stores.dawn, DAWN_FORMAT, options),
    persistStore(stores.entitlement, ENTITLEMENT_FORMAT, options),
    persistStore(stores.library, LIBRARY_FORMAT, options),
    persistStore(stores.nursery, NURSERY_FORMAT, options),
    persistStore(stores.session, SESSION_FORMAT, options),
    persistStore(stores.settings, SETTINGS_FORMAT, options),
    persistStore(stores.timer, TIMER_FORMAT, options),
  ]);
  if (stores.nursery.getState().needsReview) notices.showNotice('nurseryUnreadable');

  lifecycle.subscribe(() => persistedStores.forEach((store) => store.flush()));
  return { advanceTime: () => persistedStores.forEach((store) => store.writeIfDue()) };
}
