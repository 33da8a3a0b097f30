import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { getNameLength, MAXIMUM_NAME_LENGTH, validateName } from '@/domain/mix';
import { colors } from '@/theme';

export interface NameAction {
  label: string;
  /** Called with a valid name only. */
  onSubmit: (name: string) => void;
}

interface MixNameDialogProps {
  title: string;
  /** Shown below the field, which must stay above the keyboard. */
  message?: string;
  initialName: string;
  /** The return key also runs this action. */
  primaryAction: NameAction;
  secondaryAction?: NameAction;
  onClose: () => void;
}

export function MixNameDialog({
  title,
  message,
  initialName,
  primaryAction,
  secondaryAction,
  onClose,
}: MixNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [wasRefused, setWasRefused] = useState(false);
  const refusal = validateName(name);
  // A long name is reported while it is typed, and an empty one only once it is submitted.
  const visibleRefusal = wasRefused || refusal === 'nameTooLong' ? refusal : null;

  function submitName({ onSubmit }: NameAction): void {
    if (refusal === null) onSubmit(name);
    else setWasRefused(true);
  }

  return (
    <Dialog title={title} hasUnsavedInput={name !== initialName} onClose={onClose}>
      <TextField
        label={t('mixForm.name')}
        value={name}
        note={t('mixForm.characterCount', {
          used: getNameLength(name),
          limit: MAXIMUM_NAME_LENGTH,
        })}
        error={
          visibleRefusal
            ? t(`mixForm.${visibleRefusal}`, { limit: MAXIMUM_NAME_LENGTH })
            : undefined
        }
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={() => submitName(primaryAction)}
      />
      {message !== undefined && (
        <Text preset="caption" color={colors.textSecondary}>
          {message}
        </Text>
      )}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        {secondaryAction && (
          <Button
            variant="secondary"
            label={secondaryAction.label}
            onPress={() => submitName(secondaryAction)}
          />
        )}
        <Button label={primaryAction.label} onPress={() => submitName(primaryAction)} />
      </ButtonRow>
    </Dialog>
  );
}
