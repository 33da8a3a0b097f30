import { AppState } from 'react-native';

import { createPhoneLifecycle } from './lifecycle';

test('reports each change of the foreground state once', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  createPhoneLifecycle().subscribe(listener);
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  for (const appState of ['inactive', 'background', 'active'] as const) {
    AppState.currentState = appState;
    onChange(appState);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
