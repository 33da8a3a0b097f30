import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BedsideSettings } from '@/domain/bedside';
import type { DawnAlarm } from '@/domain/dawnAlarm';
import type { Entitlement } from '@/domain/entitlement';
import type { NurserySettings } from '@/domain/nursery';
import type { TimerState } from '@/domain/timer';

import { INITIAL_BEDSIDE } from './bedsideStore';
import { INITIAL_CRY, type CryState } from './cryStore';
import { INITIAL_DAWN } from './dawnStore';
import { INITIAL_DEVICE, type DeviceState } from './deviceStore';
import { INITIAL_ENTITLEMENT } from './entitlementStore';
import { INITIAL_LIBRARY, type LibraryState } from './libraryStore';
import { INITIAL_NOTICES, type NoticeState } from './noticeStore';
import { INITIAL_NURSERY } from './nurseryStore';
import { INITIAL_PLAYER, type PlayerState } from './playerStore';
import { INITIAL_PURCHASE, type PurchaseState } from './purchaseStore';
import { INITIAL_SESSION, type LastSession } from './sessionStore';
import { INITIAL_SETTINGS, type Settings } from './settingsStore';
import { INITIAL_TIMER } from './timerStore';
import { INITIAL_WAKE, type WakeState } from './wakeStore';
import { INITIAL_WATCH, type WatchState } from './watchStore';

export interface States {
  bedside: BedsideSettings;
  cry: CryState;
  dawn: DawnAlarm;
  device: DeviceState;
  entitlement: Entitlement;
  library: LibraryState;
  notice: NoticeState;
  nursery: NurserySettings;
  player: PlayerState;
  purchase: PurchaseState;
  session: LastSession;
  settings: Settings;
  timer: TimerState;
  wake: WakeState;
  watch: WatchState;
}

/** One store for each domain. Controllers write them, and hooks read them. */
export type Stores = { [Name in keyof States]: StoreApi<States[Name]> };

export function createStores(): Stores {
  return {
    bedside: createStore(() => INITIAL_BEDSIDE),
    cry: createStore(() => INITIAL_CRY),
    dawn: createStore(() => INITIAL_DAWN),
    device: createStore(() => INITIAL_DEVICE),
    entitlement: createStore(() => INITIAL_ENTITLEMENT),
    library: createStore(() => INITIAL_LIBRARY),
    notice: createStore(() => INITIAL_NOTICES),
    nursery: createStore(() => INITIAL_NURSERY),
    player: createStore(() => INITIAL_PLAYER),
    purchase: createStore(() => INITIAL_PURCHASE),
    session: createStore(() => INITIAL_SESSION),
    settings: createStore(() => INITIAL_SETTINGS),
    timer: createStore(() => INITIAL_TIMER),
    wake: createStore(() => INITIAL_WAKE),
    watch: createStore(() => INITIAL_WATCH),
  };
}
