import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconNote } from '@/components/ui/IconNote';
import { hasVolumeCap } from '@/domain/nursery';
import { useAccessEndMs, useTrialEndMs } from '@/hooks/useEntitlement';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

/** How Dawn rings, and what limits it. */
export function DawnNotes(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatPercent } = useFormatters();
  const trialEndMs = useTrialEndMs();
  const accessEndMs = useAccessEndMs();
  const isOnce = useAppStore('dawn', (alarm) => alarm.days.length === 0);
  const volumeCap = useAppStore('nursery', (nursery) => nursery.volumeCap);

  return (
    <View style={styles.notes}>
      {isOnce && (
        <IconNote icon="today-outline" iconColor={colors.warm} message={t('dawn.onceNote')} />
      )}
      {trialEndMs !== null && (
        <IconNote
          icon="hourglass-outline"
          iconColor={colors.warm}
          message={t('dawn.trialNote', {
            date: formatDate(trialEndMs),
            time: formatTime(trialEndMs),
            lastDate: formatDate(accessEndMs),
          })}
        />
      )}
      {hasVolumeCap({ volumeCap }) && (
        <IconNote
          icon="volume-low-outline"
          iconColor={colors.warm}
          message={t('dawn.capNote', { percent: formatPercent(volumeCap) })}
        />
      )}
      <IconNote icon="sunny-outline" iconColor={colors.warm} message={t('dawn.howItWorks')} />
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: spacing.md, paddingVertical: spacing.md } });
