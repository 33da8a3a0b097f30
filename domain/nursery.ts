import { getMinuteOfDay, getTimeOfDay, type TimeOfDay } from './time';

export const VOLUME_CAP_RANGE = { minimum: 0.2, maximum: 1 };

export const CRY_SENSITIVITIES = ['low', 'medium', 'high'] as const;
export type CrySensitivity = (typeof CRY_SENSITIVITIES)[number];

export const SCHEDULE_COLOURS = ['red', 'yellow', 'green'] as const;
export type ScheduleColour = (typeof SCHEDULE_COLOURS)[number];

export interface ScheduleEntry {
  time: TimeOfDay;
  colour: ScheduleColour;
}

export interface NurserySettings {
  volumeCap: number;
  cryDetection: boolean;
  sensitivity: CrySensitivity;
  /** Sorted by time. Empty, or with at least one red entry. */
  schedule: ScheduleEntry[];
  /** True after unreadable settings were replaced by the lowest cap, until the user edits them. */
  needsReview: boolean;
}

export type ScheduleRefusal = 'duplicateTime' | 'redRequired';
export type ScheduleResult = { schedule: ScheduleEntry[] } | { refusal: ScheduleRefusal };

const DEFAULT_RED_ENTRY: ScheduleEntry = { time: '19:00', colour: 'red' };

export function hasVolumeCap({ volumeCap }: Pick<NurserySettings, 'volumeCap'>): boolean {
  return volumeCap < VOLUME_CAP_RANGE.maximum;
}

/** The schedule is cyclic: before the day's first entry, the previous day's last one is active. */
export function getActiveEntry(schedule: ScheduleEntry[], nowMs: number): ScheduleEntry | null {
  const time = getTimeOfDay(nowMs);
  return schedule.filter((entry) => entry.time <= time).at(-1) ?? schedule.at(-1) ?? null;
}

/** Adds `entry`, in place of the entry at `replacedTime` when that is given. */
export function putScheduleEntry(
  schedule: ScheduleEntry[],
  entry: ScheduleEntry,
  replacedTime?: TimeOfDay,
): ScheduleResult {
  const isFirstWithoutRed = schedule.length === 0 && entry.colour !== 'red';
  const others = isFirstWithoutRed
    ? [DEFAULT_RED_ENTRY]
    : schedule.filter(({ time }) => time !== replacedTime);
  if (others.some(({ time }) => time === entry.time)) {
    return { refusal: isFirstWithoutRed ? 'redRequired' : 'duplicateTime' };
  }
  return validateSchedule([...others, entry]);
}

export function removeScheduleEntry(schedule: ScheduleEntry[], time: TimeOfDay): ScheduleResult {
  return validateSchedule(schedule.filter((entry) => entry.time !== time));
}

function validateSchedule(entries: ScheduleEntry[]): ScheduleResult {
  if (entries.length > 0 && !entries.some(({ colour }) => colour === 'red')) {
    return { refusal: 'redRequired' };
  }
  return { schedule: entries.sort((a, b) => getMinuteOfDay(a.time) - getMinuteOfDay(b.time)) };
}
