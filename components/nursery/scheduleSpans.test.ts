import type { ScheduleEntry } from '@/domain/nursery';

import { listScheduleSpans, suggestEntry } from './scheduleSpans';

const SCHEDULE: ScheduleEntry[] = [
  { time: '07:00', colour: 'green' },
  { time: '13:00', colour: 'red' },
  { time: '14:30', colour: 'green' },
  { time: '19:30', colour: 'red' },
];

test('the spans start with the night and not with the nap', () => {
  const times = listScheduleSpans(SCHEDULE).map(({ time }) => time);
  expect(times).toEqual(['19:30', '07:00', '13:00', '14:30']);
});

test('a span continues across midnight', () => {
  expect(listScheduleSpans(SCHEDULE)[0]).toMatchObject({ endTime: '07:00', durationMin: 690 });
});

test('a single entry lasts the whole day', () => {
  expect(listScheduleSpans([SCHEDULE[3]])[0].durationMin).toBe(1440);
});

test('the suggested entry has a colour that the schedule lacks', () => {
  expect(suggestEntry(SCHEDULE).colour).toBe('yellow');
});
