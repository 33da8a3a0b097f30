import type { ScreenState } from '@/e2e/screenshots/screenState';
import { createTrial } from '@/e2e/support/listening';
import { DAWN_ON, ENDED_TRIAL } from '@/e2e/support/nightData';

import { clickButton, launchAsPro, NURSERY } from './setup';

export const DAWN_STATES: ScreenState[] = [
  { name: 'dawn-off', launch: launchAsPro('/dawn') },
  { name: 'dawn-on', launch: launchAsPro('/dawn', { data: { dawn: DAWN_ON } }) },
  {
    name: 'dawn-time-editor',
    launch: launchAsPro('/dawn', { data: { dawn: DAWN_ON } }),
    prepare: (page, t) => clickButton(page, t('dawn.wakeTimeLabel', { time: '' }).trim()),
  },
  {
    name: 'dawn-time-invalid',
    launch: launchAsPro('/dawn'),
    async prepare(page, t) {
      await clickButton(page, t('dawn.wakeTimeLabel', { time: '' }).trim());
      await page.getByRole('textbox').last().fill('75');
    },
  },
  {
    name: 'dawn-notifications-denied',
    launch: launchAsPro('/dawn', {
      data: { dawn: DAWN_ON },
      simulation: { alarmPermission: 'notificationsDenied' },
    }),
  },
  {
    name: 'dawn-exact-alarms-denied',
    launch: launchAsPro('/dawn', {
      data: { dawn: DAWN_ON },
      simulation: { alarmPermission: 'exactAlarmsDenied' },
    }),
  },
  {
    name: 'dawn-trial-once-capped-testing',
    launch: {
      path: '/dawn',
      data: { dawn: { ...DAWN_ON, days: [] }, entitlement: createTrial(2), nursery: NURSERY },
    },
    async prepare(page, t) {
      await clickButton(page, t('dawn.startTest'));
      await page.getByText(t('dawn.howItWorks')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'dawn-trial-ended',
    launch: { path: '/dawn', data: { dawn: DAWN_ON, entitlement: ENDED_TRIAL } },
  },
  {
    name: 'dawn-grace-period',
    launch: {
      path: '/dawn',
      data: {
        dawn: DAWN_ON,
        entitlement: { ...ENDED_TRIAL, graceEndsAt: '2027-01-12T17:00:00.000Z' },
      },
    },
  },
  {
    name: 'dawn-snoozed',
    launch: launchAsPro('/dawn', {
      time: '2027-01-12T06:46:00-05:00',
      data: {
        dawn: { ...DAWN_ON, pendingDate: '2027-01-13', snoozedUntil: '2027-01-12T11:54:00.000Z' },
      },
    }),
  },
  {
    name: 'wake',
    launch: launchAsPro('/', { time: '2027-01-12T06:45:05-05:00', data: { dawn: DAWN_ON } }),
  },
];
