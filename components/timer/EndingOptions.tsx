import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabeledSlider } from '@/components/ui/LabeledSlider';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FADE_OPTIONS_MIN, FLOOR_LEVEL_RANGE, type TimerSettings } from '@/domain/timer';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, spacing } from '@/theme';
import { nightColors } from '@/theme/night';

interface EndingOptionsProps {
  settings: TimerSettings;
  onChange: (change: Partial<TimerSettings>) => void;
}

/** How the timer ends: the mode, the floor level and the length of the fade. */
export function EndingOptions({ settings, onChange }: EndingOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <View style={styles.options}>
      <SectionLabel label={t('timer.endMode')} />
      <SegmentedControl
        label={t('timer.endMode')}
        options={[
          { value: 'fade', label: t('timer.fadeOut') },
          { value: 'floor', label: t('timer.settleToFloor') },
        ]}
        value={settings.endMode}
        onChange={(endMode) => onChange({ endMode })}
      />
      {settings.endMode === 'floor' && (
        <LabeledSlider
          label={t('timer.floorLevel')}
          value={settings.floorLevel}
          valueText={formatPercent(settings.floorLevel)}
          {...FLOOR_LEVEL_RANGE}
          color={colors.warm}
          thumbColor={nightColors.warmThumb}
          onChange={(floorLevel) => onChange({ floorLevel })}
          style={styles.floorSlider}
        />
      )}
      <View style={styles.fadeLabel}>
        <SectionLabel label={t('timer.fadeLength')} />
      </View>
      <SegmentedControl
        label={t('timer.fadeLength')}
        options={FADE_OPTIONS_MIN.map((minutes) => ({
          value: minutes,
          label: t('time.minutes', { minutes }),
        }))}
        value={settings.fadeMin}
        onChange={(fadeMin) => onChange({ fadeMin })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  floorSlider: { marginTop: spacing.sm, marginBottom: -spacing.lg },
  fadeLabel: { marginTop: spacing.xs, pointerEvents: 'none' },
});
