import { createEmitter } from '@/domain/events';
import type { Alarm, AlarmEvent, Notifications } from '@/services/notifications';

import type { Simulation } from './simulation';

export interface FakeNotifications extends Notifications {
  pendingAlarms: Alarm[];
  /** Every alarm that has rung, dismissed or not. */
  rungAlarms: Alarm[];
  /** Rings the alarms that are due, as the system would, and returns them. */
  ringDueAlarms(nowMs: number): Alarm[];
  emit(event: AlarmEvent): void;
}

export function createFakeNotifications(simulation: Simulation): FakeNotifications {
  const notifications: FakeNotifications = {
    ...createEmitter<AlarmEvent>(),
    pendingAlarms: [],
    rungAlarms: [],
    getPermission: async () => simulation.getState().alarmPermission,
    async requestPermission() {
      const { alarmPermission, promptAnswer } = simulation.getState();
      if (alarmPermission === 'undetermined') {
        const answer = promptAnswer === 'allow' ? 'granted' : 'notificationsDenied';
        simulation.setState({ alarmPermission: answer });
      }
      return simulation.getState().alarmPermission;
    },
    openPermissionSettings: async () => simulation.setState({ alarmPermission: 'granted' }),
    async replaceAlarms(alarms) {
      notifications.pendingAlarms = [...alarms].sort((a, b) => a.ringsAtMs - b.ringsAtMs);
    },
    dismissDeliveredAlarms: async () => undefined,
    ringDueAlarms(nowMs) {
      const dueAlarms = notifications.pendingAlarms.filter(({ ringsAtMs }) => ringsAtMs <= nowMs);
      if (dueAlarms.length === 0) return dueAlarms;
      notifications.pendingAlarms = notifications.pendingAlarms.slice(dueAlarms.length);
      notifications.rungAlarms.push(...dueAlarms);
      return dueAlarms;
    },
  };
  return notifications;
}
