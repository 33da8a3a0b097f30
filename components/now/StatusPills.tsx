import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useNextDawnText } from '@/hooks/useNextDawnText';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, sizes, spacing } from '@/theme';

import { PILL_STYLE } from './pillStyle';

/** What runs through the night: the next Dawn, and cry detection. */
export function StatusPills(): ReactElement | null {
  const { t } = useTranslation();
  const dawnText = useNextDawnText();
  const micStatus = useAppStore('cry', (cry) => cry.micStatus);
  if (dawnText === null && micStatus === 'off') return null;
  return (
    <View style={styles.row}>
      {dawnText !== null && (
        <StatusPill icon="sunny-outline" text={dawnText} color={colors.warm} href="/dawn" />
      )}
      {micStatus === 'listening' && (
        <StatusPill
          icon="mic-outline"
          text={t('now.listening')}
          color={colors.selection}
          href="/nursery"
        />
      )}
      {micStatus === 'failed' && (
        <StatusPill
          icon="mic-off-outline"
          text={t('now.notListening')}
          color={colors.danger}
          href="/nursery"
        />
      )}
    </View>
  );
}

/** Says why the volume slider has stopped having an effect. */
export function CapNote(): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const volumeCap = useAppStore('nursery', (nursery) => nursery.volumeCap);
  const isLimiting = useAppStore('session', ({ masterVolume }) => masterVolume > volumeCap);
  if (!isLimiting) return null;
  const text = t('now.capLimiting', { percent: formatPercent(volumeCap) });
  return (
    <View style={styles.row}>
      <StatusPill
        icon="shield-checkmark-outline"
        text={text}
        color={colors.selection}
        href="/nursery"
      />
    </View>
  );
}

interface StatusPillProps {
  icon: IconName;
  text: string;
  color: string;
  href: '/dawn' | '/nursery';
}

function StatusPill({ icon, text, color, href }: StatusPillProps): ReactElement {
  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.target}>
      <View style={[PILL_STYLE, styles.pill]}>
        <Icon name={icon} size={15} color={color} />
        <Text preset="caption" color={color} maxFontSizeMultiplier={1.5} style={styles.text}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    // The touch targets are taller than the pills.
    marginVertical: -spacing.xs,
  },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 32,
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
});
