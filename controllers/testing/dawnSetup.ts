import { launchProPhone } from './testPhone';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** A Pro phone on a Tuesday at 6:30 am, with Dawn on for 7:00 am after a rise of 20 min. */
export async function launchWithDawn({ alarm = {}, ...options } = {}) {
  const phone = await launchProPhone({ time: '2027-01-12T06:30', ...options });
  phone.controllers.playback.setMasterVolume(0.1);
  phone.controllers.dawn.updateAlarm({
    enabled: true,
    time: '07:00',
    days: EVERY_DAY,
    riseMin: 20,
    targetVolume: 0.8,
    ...alarm,
  });
  await phone.settle();
  return phone;
}

export function isRinging(phone) {
  return phone.stores.wake.getState().ringingSinceMs !== null;
}
