import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useIsUnlocked } from '@/hooks/useEntitlement';

interface ProGateProps {
  /** Admits a user without Pro, who must still be able to undo a setting. */
  isExempt: boolean;
  children: ReactNode;
}

/** Redirects to the Pro sheet. It decides on mount, so an open screen is never taken away. */
export function ProGate({ isExempt, children }: ProGateProps): ReactNode {
  const isUnlocked = useIsUnlocked();
  const [isAdmitted] = useState(isUnlocked || isExempt);
  return isAdmitted ? children : <Redirect href="/pro" />;
}
