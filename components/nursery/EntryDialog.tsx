import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconNote } from '@/components/ui/IconNote';
import { TimeEditor } from '@/components/clock/TimeEditor';
import { useTimeForm } from '@/components/clock/useTimeForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import type { NurseryRefusal } from '@/controllers/nurseryController';
import { putScheduleEntry, type ScheduleEntry } from '@/domain/nursery';
import { useFormatters } from '@/hooks/useFormatters';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { spacing } from '@/theme';
import { scheduleColors } from '@/theme/night';

import { ColourPicker } from './ColourPicker';

interface EntryDialogProps {
  initialEntry: ScheduleEntry;
  /** False when `initialEntry` is in the schedule, and is replaced or deleted. */
  isNew: boolean;
  onClose: () => void;
}

/** The red entry that `entry` brings with it as the first of a schedule, if any. */
function findImpliedEntry(entry: ScheduleEntry): ScheduleEntry | undefined {
  const result = putScheduleEntry([], entry);
  return 'schedule' in result ? result.schedule.find(({ time }) => time !== entry.time) : undefined;
}

export function EntryDialog({ initialEntry, isNew, onClose }: EntryDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { nursery } = useControllers();
  const isScheduleEmpty = useAppStore('nursery', ({ schedule }) => schedule.length === 0);
  const [colour, setColour] = useState(initialEntry.colour);
  const [refused, setRefused] = useState<{ formKey: string; message: string } | null>(null);
  const { time, editorProps, submitTime } = useTimeForm(initialEntry.time, (validTime) =>
    handleResult(
      nursery.putScheduleEntry({ time: validTime, colour }, isNew ? undefined : initialEntry.time),
      t('nursery.redRequired'),
    ),
  );
  /** A refusal is shown only until the input that it refers to changes. */
  const formKey = `${colour} ${time}`;
  const impliedEntry =
    isScheduleEmpty && time !== null ? findImpliedEntry({ time, colour }) : undefined;

  function handleResult(refusal: NurseryRefusal | null, redRequiredMessage: string): void {
    if (refusal === 'duplicateTime') setRefused({ formKey, message: t('nursery.duplicateTime') });
    else if (refusal === 'redRequired') setRefused({ formKey, message: redRequiredMessage });
    else onClose();
    if (refusal === 'proRequired') openProSheet();
  }

  function deleteEntry(): void {
    handleResult(nursery.removeScheduleEntry(initialEntry.time), t('nursery.redDeletedLast'));
  }

  return (
    <Dialog
      title={isNew ? t('nursery.addEntry') : t('nursery.editEntry')}
      hasUnsavedInput={time !== initialEntry.time || colour !== initialEntry.colour}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <TimeEditor {...editorProps} />
        <ColourPicker value={colour} onChange={setColour} />
      </View>
      {impliedEntry && (
        <IconNote
          icon="moon"
          iconColor={scheduleColors.red}
          message={t('nursery.redAdded', { time: formatTime(impliedEntry.time) })}
        />
      )}
      <View style={styles.group}>
        {refused?.formKey === formKey && <Banner tone="error" message={refused.message} />}
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('common.save')} onPress={submitTime} />
        </ButtonRow>
        {!isNew && (
          <Button
            variant="danger"
            isCompact
            icon="trash-outline"
            label={t('common.delete')}
            onPress={deleteEntry}
          />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg }, group: { gap: spacing.sm } });
