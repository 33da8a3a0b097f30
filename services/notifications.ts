import type { Subscribe } from '@/domain/events';

export type AlarmPermission =
  | 'granted'
  | 'undetermined'
  | 'notificationsDenied'
  /** Android only: notifications are allowed, but the system may deliver them late. */
  | 'exactAlarmsDenied';

export interface Alarm {
  /** Unique for each `ringsAtMs`. */
  id: string;
  ringsAtMs: number;
  title: string;
  body: string;
}

export interface AlarmLabels {
  /** Name of the Android notification channel. */
  channel: string;
  stop: string;
  snooze: string;
}

export interface AlarmEvent {
  /** `delivered` is reported in the foreground only. `opened` is a tap on the notification. */
  type: 'delivered' | 'opened' | 'stop' | 'snooze';
  alarmId: string;
  /** For a button that was pressed while the app was not running, the time of that press. */
  occurredAtMs?: number;
}

/** Alarms that the system rings with the birdsong sound, whether or not the app is running. */
export interface Notifications {
  getPermission(): Promise<AlarmPermission>;
  requestPermission(labels: AlarmLabels): Promise<AlarmPermission>;
  /** Opens the system page on which the user can grant the missing permission. */
  openPermissionSettings(): Promise<void>;
  /**
   * Makes `alarms` the complete set of pending alarms. It does not silence one that is ringing.
   * The caller waits for one call to settle before it makes the next.
   */
  replaceAlarms(alarms: Alarm[], labels: AlarmLabels): Promise<void>;
  /** Silences and removes the alarms that have already rung. */
  dismissDeliveredAlarms(): Promise<void>;
  /** The first listener also receives the event that launched the app, once. */
  subscribe: Subscribe<AlarmEvent>;
}
