import { useMemo } from 'react';

import type { Selection } from '@/domain/mix';

import { useAppStore } from './useRuntime';

/** The preview while there is one, else the session. It changes on each layer slider event. */
export function useActiveSelection(): Selection {
  const preview = useAppStore('player', (player) => player.preview);
  const layers = useAppStore('session', (session) => session.layers);
  const sourceId = useAppStore('session', (session) => session.sourceId);
  return useMemo(() => preview ?? { layers, sourceId }, [preview, layers, sourceId]);
}
