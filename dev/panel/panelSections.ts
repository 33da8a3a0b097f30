import { router } from 'expo-router';

import type { BrowserPhone } from '@/dev/browserPhone';
import { BILLING_OUTCOMES, type SimulationState } from '@/dev/simulation';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { WatchReading } from '@/domain/watch';

interface PanelAction {
  label: string;
  run(): void;
  isSelected?: boolean;
}

export interface PanelSection {
  title: string;
  actions: PanelAction[];
}

const CLOCK_STEPS_MS = {
  '-1 d': -DAY_MS,
  '+30 s': 30 * SECOND_MS,
  '+5 min': 5 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 d': DAY_MS,
  '+7 d': 7 * DAY_MS,
};
const COMMANDS = ['play', 'scene?id=steadyRain', 'timer?minutes=20', 'stop', 'timer?minutes=2'];

export function listPanelSections(phone: BrowserPhone): PanelSection[] {
  const { audio, clock, lifecycle, mic, watch } = phone.services;

  function createChoice<Key extends keyof SimulationState>(
    key: Key,
    values: readonly SimulationState[Key][],
  ): PanelSection {
    return {
      title: key,
      actions: values.map((value) => ({
        label: String(value),
        isSelected: phone.simulation.getState()[key] === value,
        run() {
          // A setting of the phone changes while the app is in the background.
          lifecycle.setForeground(false);
          phone.simulation.setState({ [key]: value });
          lifecycle.setForeground(true);
        },
      })),
    };
  }

  function sendReadings(motion: WatchReading['motion'], minuteCount: number): void {
    for (let minute = 0; minute < minuteCount; minute += 1) {
      phone.advanceClock(MINUTE_MS);
      watch.emit({ motion, measuredAtMs: clock.getNowMs() });
    }
  }

  return [
    {
      title: 'Clock',
      actions: Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => ({
        label,
        run: () => phone.advanceClock(stepMs),
      })),
    },
    {
      title: 'Events',
      actions: [
        { label: 'call begins', run: () => audio.emit({ type: 'interruptionBegan' }) },
        {
          label: 'call ends',
          run: () => audio.emit({ type: 'interruptionEnded', shouldResume: true }),
        },
        { label: 'unplug', run: () => audio.emit({ type: 'outputDisconnected' }) },
        { label: 'cry', run: mic.simulateCry },
        { label: 'still for 5 min', run: () => sendReadings('still', 5) },
        { label: 'moving for 1 min', run: () => sendReadings('moving', 1) },
      ],
    },
    {
      title: 'Intents',
      actions: COMMANDS.map((command) => ({
        label: command,
        run: () => router.navigate(`/command/${command}`),
      })),
    },
    createChoice('billingOutcome', BILLING_OUTCOMES),
    createChoice('ownership', ['notOwned', 'pending', 'owned']),
    createChoice('promptAnswer', ['allow', 'deny']),
    createChoice('alarmPermission', [
      'undetermined',
      'granted',
      'notificationsDenied',
      'exactAlarmsDenied',
    ]),
    createChoice('micPermission', ['undetermined', 'granted', 'denied']),
    createChoice('watchPairing', ['none', 'appleWatch', 'wearOs']),
    createChoice('isStorageFailing', [false, true]),
  ];
}

/** The effective gain, and what each system surface would show. */
export function describePhone({ services }: BrowserPhone): string {
  const { gain, nowPlaying, underrunCount } = services.audio.getState();
  const { widget, countdown } = services.surfaces;
  const [nextAlarm] = services.notifications.pendingAlarms;
  return [
    `Time: ${new Date(services.clock.getNowMs()).toLocaleString()}`,
    `Gain: ${gain.toFixed(3)} (${underrunCount} underruns)`,
    `Lock screen: ${nowPlaying ? `${nowPlaying.title}, playing: ${nowPlaying.isPlaying}` : 'none'}`,
    `Widget: ${widget ? `${widget.title} (${widget.subtitle})` : 'none'}`,
    `Countdown: ${countdown?.subtitle ?? 'none'}`,
    `Next alarm: ${nextAlarm ? new Date(nextAlarm.ringsAtMs).toLocaleString() : 'none'}`,
    `Brightness: ${services.display.brightness ?? 'system'}, microphone: ${services.mic.isListening}`,
  ].join('\n');
}
