import { Platform } from 'react-native';

import { requireAlarmClockModule } from '@/modules/alarm-clock';
import { requireAlarmKitModule } from '@/modules/alarm-kit';
import type { Notifications } from '@/services/notifications';

import { createAndroidNotifications } from './notificationsAndroid';
import { createIosNotifications } from './notificationsIos';

export function createPhoneNotifications(): Notifications {
  return Platform.OS === 'ios'
    ? createIosNotifications(requireAlarmKitModule())
    : createAndroidNotifications(requireAlarmClockModule());
}
