import type { CommandRefusal } from '@/domain/command';

/** Something that the user must be told. Each has a text under `notices` in the translations. */
export type Notice =
  | CommandRefusal
  | 'saveFailed'
  | 'loadFailed'
  | 'dataUnreadable'
  | 'nurseryUnreadable'
  | 'audioFailed'
  | 'outputDisconnected'
  | 'controlsFailed'
  | 'alarmFailed'
  | 'surfaceFailed'
  | 'displayFailed'
  | 'iconFailed'
  | 'settingsFailed'
  | 'timeZoneChanged'
  | 'micRevoked';

export interface NoticeState {
  /** Oldest first, without repeats. */
  notices: Notice[];
}

export const INITIAL_NOTICES: NoticeState = { notices: [] };
