import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { launchSimulatedPhone } from '@/dev/simulatedPhone';
import { RuntimeContext } from '@/hooks/useRuntime';
import { colors } from '@/theme';

import { HoldToExit } from './HoldToExit';

test.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'accessibilityAction'],
])('a double tap in %s exits without a hold', async (_screenReader, eventName) => {
  const phone = await launchSimulatedPhone({ startMs: 0 });
  phone.stores.device.setState({ isBedsideActive: true });
  render(
    <RuntimeContext value={phone}>
      <I18nextProvider i18n={phone.i18n}>
        <HoldToExit color={colors.warm} />
      </I18nextProvider>
    </RuntimeContext>,
  );

  fireEvent(await screen.findByRole('button', { name: 'Exit bedside mode' }), eventName);

  expect(phone.stores.device.getState().isBedsideActive).toBe(false);
});
