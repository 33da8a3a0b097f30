import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Selection } from '@/domain/mix';
import { getSelectionName } from '@/i18n/names';

import { useAppStore } from './useRuntime';

/** The preview while there is one, else the session. It changes on each layer slider event. */
export function useActiveSelection(): Selection {
  const preview = useAppStore('player', (player) => player.preview);
  const layers = useAppStore('session', (session) => session.layers);
  const sourceId = useAppStore('session', (session) => session.sourceId);
  return useMemo(() => preview ?? { layers, sourceId }, [preview, layers, sourceId]);
}

export function useSelectionName(selection: Selection): string {
  const { t } = useTranslation();
  return useAppStore('library', ({ mixes }) => getSelectionName(t, selection, mixes));
}
