import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useActiveMixNames, useIsPlaying } from '@/hooks/useActiveMix';
import { useTimerEndMs } from '@/hooks/useCountdowns';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppStore } from '@/hooks/useRuntime';
import { useTimeLeft } from '@/hooks/useTimeLeft';

/** The mix's name, above the state of the timer or of playback, and the cap when it limits. */
export function PlaybackSummary({ color }: { color: string }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { name } = useActiveMixNames();
  const isAtFloor = useAppStore('timer', (timer) => timer.status === 'floor');
  const isPlaying = useIsPlaying();
  const volumeCap = useAppStore('nursery', (nursery) => nursery.volumeCap);
  const isCapLimiting = useAppStore('session', (session) => session.masterVolume > volumeCap);
  const timerEndMs = useTimerEndMs();

  function getStatusText(): string {
    if (!isPlaying) return t('player.paused');
    if (isAtFloor) return t('player.quietFloor');
    if (isCapLimiting) return t('settings.cap', { percent: formatPercent(volumeCap) });
    return t('player.playing');
  }

  return (
    <View style={styles.summary}>
      <Text color={color} numberOfLines={2}>
        {name}
      </Text>
      {timerEndMs === null ? (
        <Text preset="caption" color={color}>
          {getStatusText()}
        </Text>
      ) : (
        <TimeLeft endMs={timerEndMs} color={color} />
      )}
    </View>
  );
}

function TimeLeft({ endMs, color }: { endMs: number; color: string }): ReactElement {
  const { text, spokenText } = useTimeLeft(endMs);
  return (
    <Text role="timer" aria-label={spokenText} preset="caption" color={color} isTabular>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, alignItems: 'flex-start' } });
