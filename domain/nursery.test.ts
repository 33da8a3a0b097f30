import { getActiveEntry, putScheduleEntry, removeScheduleEntry } from './nursery';

const GREEN = { time: '07:00', colour: 'green' };
const RED = { time: '19:00', colour: 'red' };

test.each([
  ['03:00', 'red'],
  ['06:59', 'red'],
  ['07:00', 'green'],
  ['19:00', 'red'],
])('at %s the colour is %s', (time, colour) => {
  expect(getActiveEntry([GREEN, RED], Date.parse(`2027-01-11T${time}`))?.colour).toBe(colour);
});

test('an empty schedule has no colour', () => {
  expect(getActiveEntry([], 0)).toBeNull();
});

test('the first entry brings red at 19:00 with it', () => {
  expect(putScheduleEntry([], GREEN)).toEqual({ schedule: [GREEN, RED] });
});

test('a first entry that is red comes alone', () => {
  const entry = { ...RED, time: '20:00' };
  expect(putScheduleEntry([], entry)).toEqual({ schedule: [entry] });
});

test('a duplicate time is refused', () => {
  expect(putScheduleEntry([GREEN, RED], { ...GREEN, colour: 'yellow' })).toEqual({
    refusal: 'duplicateTime',
  });
});

test('an edited entry may keep its time', () => {
  const entry = { ...GREEN, colour: 'yellow' };
  expect(putScheduleEntry([GREEN, RED], entry, GREEN.time)).toEqual({ schedule: [entry, RED] });
});

test('the only red entry cannot be removed while others remain', () => {
  expect(removeScheduleEntry([GREEN, RED], RED.time)).toEqual({ refusal: 'redRequired' });
});

test('the last entry can be removed', () => {
  expect(removeScheduleEntry([RED], RED.time)).toEqual({ schedule: [] });
});
