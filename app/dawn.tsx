import type { ReactElement } from 'react';

import { ProGate } from '@/components/navigation/ProGate';
import { DawnScreen } from '@/components/dawn/DawnScreen';
import { useAppStore } from '@/hooks/useRuntime';

export default function DawnRoute(): ReactElement {
  const isSet = useAppStore('dawn', (alarm) => alarm.enabled || alarm.snoozedUntil !== null);
  return (
    <ProGate isExempt={isSet}>
      <DawnScreen />
    </ProGate>
  );
}
