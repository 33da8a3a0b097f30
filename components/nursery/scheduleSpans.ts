import { SCHEDULE_COLOURS, type ScheduleColour, type ScheduleEntry } from '@/domain/nursery';
import { getMinuteOfDay, MINUTES_PER_DAY, type TimeOfDay } from '@/domain/time';

const SUGGESTED_TIMES: Record<ScheduleColour, TimeOfDay> = {
  red: '19:00',
  yellow: '06:30',
  green: '07:00',
};

const NAP_ENTRY: ScheduleEntry = { colour: 'red', time: '13:00' };

export interface ScheduleSpan extends ScheduleEntry {
  endTime: TimeOfDay;
  durationMin: number;
}

/** The entries in the order of a night: the longest red one first, then round the clock. */
export function listScheduleSpans(schedule: ScheduleEntry[]): ScheduleSpan[] {
  const spans = schedule.map((entry, index) => {
    const endTime = schedule[(index + 1) % schedule.length].time;
    const differenceMin = getMinuteOfDay(endTime) - getMinuteOfDay(entry.time);
    return {
      ...entry,
      endTime,
      durationMin: differenceMin > 0 ? differenceMin : differenceMin + MINUTES_PER_DAY,
    };
  });
  const redDurationsMin = spans.map(({ colour, durationMin }) =>
    colour === 'red' ? durationMin : 0,
  );
  const firstIndex = redDurationsMin.indexOf(Math.max(...redDurationsMin));
  return [...spans.slice(firstIndex), ...spans.slice(0, firstIndex)];
}

/** The starting point for a new entry: the last colour that the schedule lacks, else a nap. */
export function suggestEntry(schedule: ScheduleEntry[]): ScheduleEntry {
  const missingColours = SCHEDULE_COLOURS.filter((colour) =>
    schedule.every((entry) => entry.colour !== colour),
  );
  const colour = missingColours.at(-1);
  return colour ? { colour, time: SUGGESTED_TIMES[colour] } : NAP_ENTRY;
}
