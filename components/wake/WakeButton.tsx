import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/theme';

const VARIANTS = {
  solid: { content: colors.onSelection, fill: colors.warm, border: colors.warm },
  outlined: { content: colors.text, fill: colors.surfaceRaised, border: colors.border },
};

interface WakeButtonProps {
  label: string;
  icon: IconName;
  variant: keyof typeof VARIANTS;
  onPress: () => void;
}

/** A button large enough to hit with the eyes half closed. */
export function WakeButton({ label, icon, variant, onPress }: WakeButtonProps): ReactElement {
  const { content, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon} size={26} color={content} />
      <Text preset="heading" color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 280,
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
