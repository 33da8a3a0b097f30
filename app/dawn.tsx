import type { ReactElement } from 'react';

import { DawnScreen } from '@/components/dawn/DawnScreen';
import { ProGate } from '@/components/navigation/ProGate';
import { isAlarmSet } from '@/domain/dawnAlarm';
import { useAppStore } from '@/hooks/useRuntime';

export default function DawnRoute(): ReactElement {
  const isSet = useAppStore('dawn', isAlarmSet);
  return (
    <ProGate isExempt={isSet}>
      <DawnScreen />
    </ProGate>
  );
}
