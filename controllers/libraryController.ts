import { nanoid } from 'nanoid/non-secure';

import { type Mix, type NameRefusal, validateName } from '@/domain/mix';
import { selectIsUnlocked } from '@/stores/selectors';

import type { ControllerContext } from './context';

export type LibraryRefusal = NameRefusal | 'proRequired' | 'mixNotFound';

/** Saved mixes. Each method returns null when it has made its change. */
export interface LibraryController {
  /** Saves the session's layers as a new mix. */
  saveMix(name: string): LibraryRefusal | null;
  /** Overwrites a saved mix with the session's layers and `name`. */
  updateMix(mixId: string, name: string): LibraryRefusal | null;
  renameMix(mixId: string, name: string): LibraryRefusal | null;
  /** A deleted mix keeps playing. */
  deleteMix(mixId: string): 'proRequired' | null;
}

export function createLibraryController({
  services,
  stores,
}: ControllerContext): LibraryController {
  const { library, session } = stores;

  function checkName(name: string): LibraryRefusal | null {
    return selectIsUnlocked(stores) ? validateName(name) : 'proRequired';
  }

  function getNowIso(): string {
    return new Date(services.clock.getNowMs()).toISOString();
  }

  function editMix(mixId: string, name: string, change: Partial<Mix>): LibraryRefusal | null {
    const { mixes } = library.getState();
    const refusal = mixes.some(({ id }) => id === mixId) ? checkName(name) : 'mixNotFound';
    if (refusal !== null) return refusal;

    const edit = { ...change, name: name.trim(), updatedAt: getNowIso() };
    library.setState({ mixes: mixes.map((mix) => (mix.id === mixId ? { ...mix, ...edit } : mix)) });
    return null;
  }

  return {
    saveMix(name) {
      const refusal = checkName(name);
      if (refusal !== null) return refusal;

      const createdAt = getNowIso();
      const { layers } = session.getState();
      const mix = { id: nanoid(), name: name.trim(), layers, createdAt, updatedAt: createdAt };
      library.setState({ mixes: [mix, ...library.getState().mixes] });
      session.setState({ sourceId: mix.id });
      return null;
    },

    updateMix: (mixId, name) => editMix(mixId, name, { layers: session.getState().layers }),
    renameMix: (mixId, name) => editMix(mixId, name, {}),

    deleteMix(mixId) {
      if (!selectIsUnlocked(stores)) return 'proRequired';
      library.setState({ mixes: library.getState().mixes.filter(({ id }) => id !== mixId) });
      if (session.getState().sourceId === mixId) session.setState({ sourceId: null });
      return null;
    },
  };
}
