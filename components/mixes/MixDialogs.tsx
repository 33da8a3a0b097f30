import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import type { Mix } from '@/domain/mix';
import { openProSheet } from '@/hooks/useProNavigation';
import { useControllers } from '@/hooks/useRuntime';

import { MixNameDialog } from './MixNameDialog';

interface MixDialogProps {
  mix: Mix;
  onClose: () => void;
}

export function RenameMixDialog({ mix, onClose }: MixDialogProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useControllers();

  function renameMix(name: string): void {
    onClose();
    if (library.renameMix(mix.id, name) === 'proRequired') openProSheet();
  }

  return (
    <MixNameDialog
      title={t('mixForm.renameTitle')}
      initialName={mix.name}
      primaryAction={{ label: t('common.save'), onSubmit: renameMix }}
      onClose={onClose}
    />
  );
}

export function DeleteMixDialog({ mix, onClose }: MixDialogProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useControllers();

  function deleteMix(): void {
    onClose();
    if (library.deleteMix(mix.id) === 'proRequired') openProSheet();
  }

  return (
    <Dialog
      title={t('mixes.deleteTitle')}
      message={t('mixes.deleteMessage', { name: mix.name })}
      onClose={onClose}
    >
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={deleteMix}
        />
      </ButtonRow>
    </Dialog>
  );
}
