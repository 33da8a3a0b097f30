import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { MINUTE_MS } from '@/domain/time';
import { DURATION_OPTIONS_MIN } from '@/domain/timer';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { CustomDurationDialog } from './CustomDurationDialog';

interface DurationPickerProps {
  durationMin: number;
  onChange: (durationMin: number) => void;
}

export function DurationPicker({ durationMin, onChange }: DurationPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function submitCustomDuration(customMin: number): void {
    setIsDialogOpen(false);
    onChange(customMin);
  }

  return (
    <View style={styles.section}>
      <SectionLabel label={t('timer.duration')} value={formatDuration(durationMin * MINUTE_MS)} />
      <View role="radiogroup" aria-label={t('timer.duration')} style={styles.chips}>
        {DURATION_OPTIONS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            label={String(minutes)}
            accessibilityLabel={t('time.minutes', { minutes })}
            isSelected={minutes === durationMin}
            onPress={() => onChange(minutes)}
            style={styles.numberChip}
          />
        ))}
        <Chip
          label={t('timer.custom')}
          isSelected={!DURATION_OPTIONS_MIN.includes(durationMin)}
          onPress={() => setIsDialogOpen(true)}
          style={styles.customChip}
        />
      </View>
      {isDialogOpen && (
        <CustomDurationDialog
          initialDurationMin={durationMin}
          onSubmit={submitCustomDuration}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - spacing.xxs },
  numberChip: { flexGrow: 1, paddingHorizontal: spacing.sm },
  customChip: { flexGrow: 3, paddingHorizontal: spacing.md },
});
