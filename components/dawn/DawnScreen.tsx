import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowGroup } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Switch } from '@/components/ui/Switch';
import { useLayout } from '@/components/ui/useLayout';
import { RISE_RANGE_MIN, TARGET_VOLUME_RANGE } from '@/domain/dawnAlarm';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

import { AlarmSlider } from './AlarmSlider';
import { AlarmTestButton } from './AlarmTestButton';
import { DawnNotes } from './DawnNotes';
import { DawnSky } from './DawnSky';
import { DawnWarnings } from './DawnWarnings';
import { DayPicker } from './DayPicker';
import { NextRing } from './NextRing';
import { useUpdateAlarm } from './useUpdateAlarm';
import { WakeTime } from './WakeTime';

const TALL_MIN_HEIGHT = 700;
const SHORE_OFFSETS = { tall: 80, compact: -70 };
/** The header and everything below the shore, at offset 0. It puts the days on the shore. */
const HEIGHT_OUTSIDE_PICTURE = 334;
const DIMMING = { on: 0, off: 0.45, behindText: 0.6 };

export function DawnScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { height, isShort, isLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const updateAlarm = useUpdateAlarm();
  const isEnabled = useAppStore('dawn', (alarm) => alarm.enabled);
  const days = useAppStore('dawn', (alarm) => alarm.days);
  const shoreOffset = SHORE_OFFSETS[height >= TALL_MIN_HEIGHT ? 'tall' : 'compact'];
  const pictureHeight = height - HEIGHT_OUTSIDE_PICTURE - shoreOffset;
  // In these layouts the text reaches down to the bright horizon.
  const isTextOverHorizon = isShort || isLargeText;
  const dimming = isTextOverHorizon ? DIMMING.behindText : DIMMING[isEnabled ? 'on' : 'off'];

  return (
    <Screen
      title={t('dawn.title')}
      headerAccessory={
        <Switch
          label={t('dawn.switchLabel')}
          isOn={isEnabled}
          onChange={(enabled) => updateAlarm({ enabled })}
        />
      }
      background={<DawnSky dimming={dimming} shoreOffset={shoreOffset - insets.top} />}
    >
      <View style={[styles.picture, { minHeight: pictureHeight }]}>
        <View>
          <WakeTime />
          <NextRing />
        </View>
        <DawnWarnings />
      </View>
      <DayPicker days={days} onChange={(newDays) => updateAlarm({ days: newDays })} />
      <RowGroup style={styles.panel}>
        <AlarmSlider
          field="riseMin"
          label={t('dawn.rise')}
          range={RISE_RANGE_MIN}
          step={1}
          formatValue={(minutes) => t('time.minutes', { minutes })}
        />
        <AlarmSlider
          field="targetVolume"
          label={t('dawn.targetVolume')}
          range={TARGET_VOLUME_RANGE}
          step={0.05}
          formatValue={formatPercent}
        />
        <AlarmTestButton />
        <DawnNotes />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, gap: spacing.md },
  // Opaque, because it scrolls over the landscape.
  panel: { backgroundColor: colors.surface },
});
