import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: {
    icon: 'information-circle-outline',
    accent: colors.selection,
    fill: colors.selectionTint,
  },
  warning: { icon: 'warning-outline', accent: colors.warm, fill: colors.warmTint },
  error: { icon: 'alert-circle-outline', accent: colors.danger, fill: colors.dangerTint },
  success: { icon: 'checkmark-circle-outline', accent: colors.success, fill: colors.successTint },
} as const;

export type BannerTone = keyof typeof TONES;

interface BannerProps {
  message: string;
  tone?: BannerTone;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A message that a screen reader announces. It is opaque, so it can sit on a picture. */
export function Banner({ message, tone = 'info', action, onDismiss }: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { icon, accent, fill } = TONES[tone];
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.banner}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: fill }]} />
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={accent} />
      </View>
      <View style={styles.body}>
        <Text preset="caption" style={[styles.message, action && styles.messageAboveAction]}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text preset="label" color={accent}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" variant="plain" label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  icon: { padding: spacing.md },
  body: { flex: 1, paddingEnd: spacing.md },
  message: { paddingVertical: spacing.md + 1 },
  messageAboveAction: { paddingBottom: 0 },
  action: { minHeight: sizes.touchTarget, alignSelf: 'flex-start', justifyContent: 'center' },
});
