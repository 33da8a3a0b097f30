import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MixNameDialog, type NameAction } from '@/components/mixes/MixNameDialog';
import type { LibraryRefusal } from '@/controllers/libraryController';
import { useActiveSourceId } from '@/hooks/useActiveMix';
import { useHaptics } from '@/hooks/useHaptics';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore, useControllers } from '@/hooks/useRuntime';

interface SaveMixDialogProps {
  onSaved: (name: string) => void;
  onClose: () => void;
}

/** Asks for a name. When the mix was loaded from a saved one, it also offers to update that. */
export function SaveMixDialog({ onSaved, onClose }: SaveMixDialogProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useControllers();
  const playHaptic = useHaptics();
  const sourceId = useActiveSourceId();
  const sourceMix = useAppStore('library', ({ mixes }) => mixes.find(({ id }) => id === sourceId));

  function createAction(label: string, save: (name: string) => LibraryRefusal | null): NameAction {
    return {
      label,
      onSubmit(name) {
        const refusal = save(name);
        onClose();
        // The dialog has validated the name, so only the end of the trial can refuse it.
        if (refusal !== null) return openProSheet();
        playHaptic('success');
        onSaved(name.trim());
      },
    };
  }

  return (
    <MixNameDialog
      title={t('mixForm.saveTitle')}
      message={sourceMix && t('mixForm.updateMessage', { name: sourceMix.name })}
      initialName={sourceMix?.name ?? ''}
      primaryAction={
        sourceMix
          ? createAction(t('mixForm.update'), (name) => library.updateMix(sourceMix.id, name))
          : createAction(t('common.save'), library.saveMix)
      }
      secondaryAction={sourceMix && createAction(t('mixForm.saveNew'), library.saveMix)}
      onClose={onClose}
    />
  );
}
