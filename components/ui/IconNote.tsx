import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, spacing } from '@/theme';

interface IconNoteProps {
  icon: IconName;
  message: string;
  iconColor?: string;
  textColor?: string;
}

/** A caption behind a small icon. Unlike a banner, it is not announced. */
export function IconNote({
  icon,
  message,
  iconColor = colors.selection,
  textColor = colors.textSecondary,
}: IconNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={17} color={iconColor} />
      <Text preset="caption" color={textColor} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  message: { flex: 1 },
});
