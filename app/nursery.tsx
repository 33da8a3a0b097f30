import type { ReactElement } from 'react';

import { ProGate } from '@/components/navigation/ProGate';
import { NurseryScreen } from '@/components/nursery/NurseryScreen';
import { hasVolumeCap } from '@/domain/nursery';
import { useAppStore } from '@/hooks/useRuntime';

export default function NurseryRoute(): ReactElement {
  const isCapped = useAppStore('nursery', hasVolumeCap);
  return (
    <ProGate isExempt={isCapped}>
      <NurseryScreen />
    </ProGate>
  );
}
