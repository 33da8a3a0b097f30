import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LabeledSlider } from '@/components/ui/LabeledSlider';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';
import { nightColors } from '@/theme/night';

import { useUpdateAlarm } from './useUpdateAlarm';

const COMMIT_DELAY_MS = 150;

interface AlarmSliderProps {
  field: 'riseMin' | 'targetVolume';
  label: string;
  range: { minimum: number; maximum: number };
  step: number;
  formatValue: (value: number) => string;
}

/** Edits one number of the alarm. Changes are debounced, because each one is written to storage. */
export function AlarmSlider({
  field,
  label,
  range,
  step,
  formatValue,
}: AlarmSliderProps): ReactElement {
  const isUnlocked = useIsUnlocked();
  const updateAlarm = useUpdateAlarm();
  const storedValue = useAppStore('dawn', (alarm) => alarm[field]);
  const [value, setValue] = useState(storedValue);

  useEffect(() => {
    if (value === storedValue) return;
    const timeoutId = setTimeout(() => updateAlarm({ [field]: value }), COMMIT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [field, storedValue, updateAlarm, value]);

  return (
    <LabeledSlider
      label={label}
      value={value}
      valueText={formatValue(value)}
      {...range}
      step={step}
      color={colors.warm}
      thumbColor={nightColors.warmThumb}
      isDisabled={!isUnlocked}
      onChange={setValue}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { paddingTop: spacing.md } });
