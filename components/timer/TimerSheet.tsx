import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useLayout } from '@/components/ui/useLayout';
import { MINUTE_MS } from '@/domain/time';
import { createTimerSchedule, getCountdownSchedule, type TimerSettings } from '@/domain/timer';
import { useFormatters } from '@/hooks/useFormatters';
import { useHaptics } from '@/hooks/useHaptics';
import { useNowMs } from '@/hooks/useNowMs';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { spacing } from '@/theme';

import { DurationPicker } from './DurationPicker';
import { EndingOptions } from './EndingOptions';
import { CountdownStatus, FloorStatus } from './TimerStatus';
import { VolumeCurve } from './VolumeCurve';
import { WindDownRow } from './WindDownRow';

function pickSettings({ durationMin, endMode, fadeMin, floorLevel }: TimerSettings): TimerSettings {
  return { durationMin, endMode, fadeMin, floorLevel };
}

/** Edits a draft of the remembered settings. Only Start and Restart apply it. */
export function TimerSheet(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { isLargeText } = useLayout();
  const controllers = useControllers();
  const closeScreen = useCloseScreen();
  const playHaptic = useHaptics();
  const nowMs = useNowMs(MINUTE_MS);
  const timer = useAppStore('timer', (state) => state);
  const [edits, setEdits] = useState<Partial<TimerSettings>>({});

  const draft = { ...pickSettings(timer), ...edits };
  const isEdited = !shallow(draft, pickSettings(timer));
  const countdown = getCountdownSchedule(timer);
  const isAtFloor = timer.status === 'floor';
  const isActive = countdown !== null || isAtFloor;
  const schedule = countdown !== null && !isEdited ? countdown : createTimerSchedule(draft, nowMs);

  function getSubtitle(): string {
    if (isActive && isEdited) return t('timer.restartToApply');
    if (isAtFloor) return t('timer.floorSubtitle');
    const time = formatTime(schedule.endMs);
    return t(draft.endMode === 'floor' ? 'system.timerSettlesAt' : 'system.timerFadesAt', { time });
  }

  function editDraft(change: Partial<TimerSettings>): void {
    setEdits((current) => ({ ...current, ...change }));
  }

  function startTimer(): void {
    playHaptic('success');
    controllers.timer.startTimer(draft);
    closeScreen();
  }

  function cancelTimer(): void {
    controllers.timer.cancelTimer();
    closeScreen();
  }

  return (
    <Sheet
      title={t('timer.title')}
      subtitle={getSubtitle()}
      isScrimClear
      isFooterPinned={!isLargeText}
      footer={
        <ButtonRow>
          {isActive && (
            <Button variant="secondary" label={t('timer.cancel')} onPress={cancelTimer} />
          )}
          <Button label={isActive ? t('timer.restart') : t('timer.start')} onPress={startTimer} />
        </ButtonRow>
      }
    >
      <Panel style={styles.summary}>
        {countdown !== null && (
          <CountdownStatus schedule={countdown} isFading={timer.status === 'fading'} />
        )}
        {isAtFloor && <FloorStatus floorLevel={timer.floorLevel} />}
        {(!isAtFloor || isEdited) && (
          <VolumeCurve
            settings={draft}
            startMs={schedule.startMs}
            nowMs={Math.max(nowMs, schedule.startMs)}
          />
        )}
      </Panel>
      <DurationPicker
        durationMin={draft.durationMin}
        onChange={(durationMin) => editDraft({ durationMin })}
      />
      <EndingOptions settings={draft} onChange={editDraft} />
      <WindDownRow />
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md, paddingVertical: spacing.md } });
