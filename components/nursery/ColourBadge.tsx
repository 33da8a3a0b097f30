import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { ScheduleColour } from '@/domain/nursery';
import { applyOpacity, radii } from '@/theme';
import { scheduleColors } from '@/theme/night';

export const SCHEDULE_ICONS: Record<ScheduleColour, IconName> = {
  red: 'moon',
  yellow: 'book',
  green: 'sunny',
};

const SIZE = 36;

export function ColourBadge({ colour }: { colour: ScheduleColour }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(scheduleColors[colour], 0.18) }]}>
      <Icon name={SCHEDULE_ICONS[colour]} size={18} color={scheduleColors[colour]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
