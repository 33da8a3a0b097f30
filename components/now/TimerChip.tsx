import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTimerEndMs } from '@/hooks/useCountdowns';
import { useAppStore } from '@/hooks/useRuntime';
import { useTimeLeft } from '@/hooks/useTimeLeft';
import { colors } from '@/theme';

import { PILL_STYLE } from './pillStyle';

export function TimerChip(): ReactElement {
  const { t } = useTranslation();
  const endMs = useTimerEndMs();
  const isAtFloor = useAppStore('timer', ({ status }) => status === 'floor');
  if (endMs !== null) return <CountdownChip endMs={endMs} />;
  const status = isAtFloor ? t('player.quietFloor') : t('common.off');
  return <TimerButton text={status} spokenStatus={status} isActive={isAtFloor} />;
}

function CountdownChip({ endMs }: { endMs: number }): ReactElement {
  const { text, spokenText } = useTimeLeft(endMs);
  return <TimerButton text={text} spokenStatus={spokenText} isActive />;
}

interface TimerButtonProps {
  text: string;
  spokenStatus: string;
  isActive: boolean;
}

function TimerButton({ text, spokenStatus, isActive }: TimerButtonProps): ReactElement {
  const { t } = useTranslation();
  const color = isActive ? colors.warm : colors.text;
  return (
    <Touchable
      aria-label={t('now.timerLabel', { status: spokenStatus })}
      onPress={() => router.navigate('/timer')}
      style={[PILL_STYLE, styles.chip]}
    >
      <Icon name="timer-outline" size={19} color={color} />
      <Text preset="label" color={color} isTabular maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ chip: { minWidth: 100 }, text: { flexShrink: 1 } });
