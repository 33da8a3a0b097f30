import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeEditor } from '@/components/clock/TimeEditor';
import { useTimeForm } from '@/components/clock/useTimeForm';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import type { TimeOfDay } from '@/domain/time';

interface WakeTimeDialogProps {
  initialTime: TimeOfDay;
  onSubmit: (time: TimeOfDay) => void;
  onClose: () => void;
}

export function WakeTimeDialog({
  initialTime,
  onSubmit,
  onClose,
}: WakeTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { time, editorProps, submitTime } = useTimeForm(initialTime, onSubmit);
  return (
    <Dialog title={t('dawn.wakeTime')} hasUnsavedInput={time !== initialTime} onClose={onClose}>
      <TimeEditor {...editorProps} />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('dawn.setAlarm')} onPress={submitTime} />
      </ButtonRow>
    </Dialog>
  );
}
