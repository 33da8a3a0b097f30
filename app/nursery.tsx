import type { ReactElement } from 'react';

import { ProGate } from '@/components/navigation/ProGate';
import { NurseryScreen } from '@/components/nursery/NurseryScreen';
import { VOLUME_CAP_RANGE } from '@/domain/nursery';
import { useAppStore } from '@/hooks/useRuntime';

export default function NurseryRoute(): ReactElement {
  const isCapped = useAppStore('nursery', ({ volumeCap }) => volumeCap < VOLUME_CAP_RANGE.maximum);
  return (
    <ProGate isExempt={isCapped}>
      <NurseryScreen />
    </ProGate>
  );
}
