import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider, Panel } from '@/components/ui/Panel';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { getActiveEntry, SCHEDULE_COLOURS, type ScheduleEntry } from '@/domain/nursery';
import { MINUTE_MS } from '@/domain/time';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { useNowMs } from '@/hooks/useNowMs';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

import { ColourBadge } from './ColourBadge';
import { DayBar } from './DayBar';
import { EntryDialog } from './EntryDialog';
import { EntryRow } from './EntryRow';
import { listScheduleSpans, suggestEntry } from './scheduleSpans';

export function ScheduleSection(): ReactElement {
  const { t } = useTranslation();
  const isUnlocked = useIsUnlocked();
  const schedule = useAppStore('nursery', (nursery) => nursery.schedule);
  const activeEntry = getActiveEntry(schedule, useNowMs(MINUTE_MS));
  const [editor, setEditor] = useState<{ initialEntry: ScheduleEntry; isNew: boolean } | null>(
    null,
  );
  const spans = listScheduleSpans(schedule);

  function openEditor(initialEntry: ScheduleEntry, isNew: boolean): void {
    if (isUnlocked) setEditor({ initialEntry, isNew });
    else openProSheet();
  }

  return (
    <>
      <SectionLabel label={t('nursery.schedule')} />
      <Panel style={styles.panel}>
        {spans.length === 0 ? <EmptySchedule /> : <DayBar spans={spans} />}
        {spans.map((span) => (
          <Fragment key={span.time}>
            <EntryRow
              span={span}
              isActive={span.time === activeEntry?.time}
              onPress={() => openEditor(span, false)}
            />
            <Divider />
          </Fragment>
        ))}
        <Button
          variant="ghost"
          isCompact
          icon="add"
          label={t('nursery.addEntry')}
          onPress={() => openEditor(suggestEntry(schedule), true)}
        />
      </Panel>
      {editor && <EntryDialog {...editor} onClose={() => setEditor(null)} />}
    </>
  );
}

function EmptySchedule(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.empty}>
      <View style={styles.badges}>
        {SCHEDULE_COLOURS.map((colour) => (
          <ColourBadge key={colour} colour={colour} />
        ))}
      </View>
      <Text preset="caption" color={colors.textSecondary} isCentered>
        {t('nursery.scheduleEmpty')}
      </Text>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 0 },
  empty: { gap: spacing.md, paddingTop: spacing.lg },
  badges: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
});
