import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/time';

import { createAlarmSubscribe, observeRecordedEvents } from './notificationsEvents';
import { createEventRecorder } from './testing/nativeAlarms';

function setUp() {
  const recorder = createEventRecorder();
  const subscribe = createAlarmSubscribe((emit) => observeRecordedEvents(recorder, emit));
  function collectEventTypes() {
    const types = [];
    subscribe(({ type }) => types.push(type));
    return types;
  }
  return { recorder, subscribe, collectEventTypes };
}

test('only the first listener receives the event recorded before launch', () => {
  const { recorder, collectEventTypes } = setUp();
  recorder.recordEvent('stop', MINUTE_MS);
  expect([collectEventTypes(), collectEventTypes()]).toEqual([['stop'], []]);
});

test('every listener receives a later event once', () => {
  const { recorder, collectEventTypes } = setUp();
  const received = [collectEventTypes(), collectEventTypes()];
  recorder.recordEvent('snooze');
  expect(received).toEqual([['snooze'], ['snooze']]);
});

test('an unsubscribed listener receives nothing', () => {
  const { recorder, subscribe } = setUp();
  const listener = jest.fn();
  subscribe(listener)();
  recorder.recordEvent('stop');
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['snooze', 10],
  ['stop', 16],
  ['opened', 16],
])('a %s recorded %i minutes before launch is dropped', (type, ageMin) => {
  const { recorder, collectEventTypes } = setUp();
  recorder.recordEvent(type, ageMin * MINUTE_MS);
  expect(collectEventTypes()).toEqual([]);
});

test.each([
  ['active', ['delivered']],
  ['background', []],
])('a delivery while the app is %s gives %j', (appState, expectedTypes) => {
  AppState.currentState = appState;
  const { recorder, collectEventTypes } = setUp();
  const types = collectEventTypes();
  recorder.recordEvent('delivered');
  expect(types).toEqual(expectedTypes);
});
