import { registerRootComponent } from 'expo';

import { createAppRoot } from '@/AppRoot';
import { createPhoneAppIcon } from '@/services/phone/appIcon';
import { createPhoneAudio } from '@/services/phone/audio';
import { createPhoneBilling } from '@/services/phone/billing';
import { createPhoneClock } from '@/services/phone/clock';
import { createPhoneDeviceLocale } from '@/services/phone/deviceLocale';
import { createPhoneDisplay } from '@/services/phone/display';
import { createPhoneHaptics } from '@/services/phone/haptics';
import { createPhoneLifecycle } from '@/services/phone/lifecycle';
import { createPhoneLog } from '@/services/phone/log';
import { createPhoneMic } from '@/services/phone/mic';
import { createPhoneNotifications } from '@/services/phone/notifications';
import { createPhoneStorage } from '@/services/phone/storage';
import { createPhoneSurfaces } from '@/services/phone/surfaces';
import { createPhoneWatch } from '@/services/phone/watch';
import { registerWidgets } from '@/widgets/registerWidgets';

registerWidgets();
registerRootComponent(
  createAppRoot({
    appIcon: createPhoneAppIcon(),
    audio: createPhoneAudio(),
    billing: createPhoneBilling(),
    clock: createPhoneClock(),
    deviceLocale: createPhoneDeviceLocale(),
    display: createPhoneDisplay(),
    haptics: createPhoneHaptics(),
    lifecycle: createPhoneLifecycle(),
    log: createPhoneLog(),
    mic: createPhoneMic(),
    notifications: createPhoneNotifications(),
    storage: createPhoneStorage(),
    surfaces: createPhoneSurfaces(),
    watch: createPhoneWatch(),
  }),
);
