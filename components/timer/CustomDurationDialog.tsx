import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { MINUTE_MS } from '@/domain/time';
import { DURATION_RANGE_MIN, parseDurationMin } from '@/domain/timer';
import { useFormatters } from '@/hooks/useFormatters';

interface CustomDurationDialogProps {
  initialDurationMin: number;
  onSubmit: (durationMin: number) => void;
  onClose: () => void;
}

export function CustomDurationDialog({
  initialDurationMin,
  onSubmit,
  onClose,
}: CustomDurationDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [text, setText] = useState(String(initialDurationMin));
  const [wasRefused, setWasRefused] = useState(false);
  const durationMin = parseDurationMin(text);

  function submitDuration(): void {
    if (durationMin === null) setWasRefused(true);
    else onSubmit(durationMin);
  }

  return (
    <Dialog
      title={t('timer.customTitle')}
      hasUnsavedInput={durationMin !== initialDurationMin}
      onClose={onClose}
    >
      <TextField
        label={t('timer.customMinutes')}
        value={text}
        note={durationMin === null ? undefined : formatDuration(durationMin * MINUTE_MS)}
        error={
          wasRefused && durationMin === null
            ? t('timer.customRange', DURATION_RANGE_MIN)
            : undefined
        }
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitDuration}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('timer.customConfirm')} onPress={submitDuration} />
      </ButtonRow>
    </Dialog>
  );
}
