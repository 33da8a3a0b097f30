import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Panel';
import { InfoRow, SwitchRow } from '@/components/ui/Row';
import { Switch } from '@/components/ui/Switch';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { spacing } from '@/theme';

const PAIRING_KEYS = {
  none: 'timer.watchUnpaired',
  appleWatch: 'timer.watchReadyApple',
  wearOs: 'timer.watchReady',
} as const;

/** The wind-down switch. It takes effect at once, with or without a timer. */
export function WindDownRow(): ReactElement {
  const { t } = useTranslation();
  const { watch } = useControllers();
  const isUnlocked = useIsUnlocked();
  const isOn = useAppStore('timer', (timer) => timer.watchWindDown);
  const pairing = useAppStore('watch', (state) => state.pairing);
  const isLowering = useAppStore(
    'watch',
    ({ windDown }) => windDown.lastReadingAtMs !== null && windDown.ramp.toGain < 1,
  );
  const content = {
    icon: 'watch-outline',
    label: t('timer.watch'),
    description: t(isLowering ? 'timer.watchLowering' : PAIRING_KEYS[pairing]),
  } as const;

  function setEnabled(isEnabled: boolean): void {
    if (watch.setWindDownEnabled(isEnabled) === 'proRequired') openProSheet();
  }

  return (
    <RowGroup style={styles.group}>
      {isUnlocked && pairing === 'none' && !isOn ? (
        // A disabled SwitchRow would also dim the note that explains why.
        <View style={styles.row}>
          <View style={styles.info}>
            <InfoRow {...content} />
          </View>
          <Switch label={content.label} isOn={false} isDisabled onChange={setEnabled} />
        </View>
      ) : (
        <SwitchRow {...content} hasProBadge={!isUnlocked} isOn={isOn} onChange={setEnabled} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  info: { flex: 1 },
});
