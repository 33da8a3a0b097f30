import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SCHEDULE_COLOURS, type ScheduleColour } from '@/domain/nursery';
import { applyOpacity, colors, radii, spacing } from '@/theme';
import { scheduleColors } from '@/theme/night';

import { ColourBadge } from './ColourBadge';
import { useIsStacked } from './useIsStacked';

interface ColourPickerProps {
  value: ScheduleColour;
  onChange: (colour: ScheduleColour) => void;
}

export function ColourPicker({ value, onChange }: ColourPickerProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <View
      role="radiogroup"
      aria-label={t('nursery.colour')}
      style={[styles.group, !isStacked && styles.row]}
    >
      {SCHEDULE_COLOURS.map((colour) => {
        const isSelected = colour === value;
        const accent = scheduleColors[colour];
        return (
          <Touchable
            key={colour}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(colour)}
            style={[
              styles.option,
              isStacked ? styles.line : styles.tile,
              isSelected && { borderColor: accent, backgroundColor: applyOpacity(accent, 0.1) },
            ]}
          >
            <ColourBadge colour={colour} />
            <Text
              preset={isStacked ? 'label' : 'small'}
              isCentered={!isStacked}
              style={styles.label}
            >
              {t(`nursery.colours.${colour}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  option: {
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.panel,
  },
  line: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  tile: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  label: { flexShrink: 1 },
});
