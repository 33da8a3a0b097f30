import {
  createTimeDraft,
  normalizeTimeDraft,
  parseTimeDraft,
  stepHour,
  stepMinute,
} from './timeDraft';

test.each(['00:00', '00:30', '06:45', '12:00', '19:05', '23:59'])(
  '%s survives a round trip through both clock styles',
  (time) => {
    expect(parseTimeDraft(createTimeDraft(time, true))).toBe(time);
    expect(parseTimeDraft(createTimeDraft(time, false))).toBe(time);
  },
);

test('Arabic-Indic and full-width digits are parsed', () => {
  expect(parseTimeDraft({ hourText: '٦', minuteText: '４５', period: 'pm' })).toBe('18:45');
});

test.each([
  ['24', '00'],
  ['', '00'],
  ['7', '60'],
  ['7', '-1'],
  ['x', '30'],
])('hour "%s" with minute "%s" is invalid', (hourText, minuteText) => {
  expect(parseTimeDraft({ hourText, minuteText, period: null })).toBeNull();
});

test('a 24-hour value typed on a 12-hour clock is converted', () => {
  const draft = normalizeTimeDraft({ hourText: '19', minuteText: '5', period: 'am' });
  expect(draft).toEqual({ hourText: '7', minuteText: '05', period: 'pm' });
});

test.each([
  ['11:30', 1, '12:30'],
  ['23:30', 1, '00:30'],
  ['00:30', -1, '23:30'],
] as const)('stepping the hour of %s by %d gives %s', (time, direction, expected) => {
  expect(parseTimeDraft(stepHour(createTimeDraft(time, false), direction))).toBe(expected);
});

test.each([
  ['06:42', 1, '06:45'],
  ['06:42', -1, '06:40'],
  ['06:55', 1, '06:00'],
  ['06:00', -1, '06:55'],
] as const)('stepping the minute of %s by %d gives %s', (time, direction, expected) => {
  expect(parseTimeDraft(stepMinute(createTimeDraft(time, true), direction))).toBe(expected);
});
