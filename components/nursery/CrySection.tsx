import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconNote } from '@/components/ui/IconNote';
import { Banner } from '@/components/ui/Banner';
import { Divider, Panel } from '@/components/ui/Panel';
import { SwitchRow } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { CRY_SENSITIVITIES, type CrySensitivity } from '@/domain/nursery';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { openProSheet } from '@/hooks/useProNavigation';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

import { CRY_STATUS_ICONS, type CryStatus, useCryStatus } from './useCryStatus';

const STATUS_COLORS: Record<CryStatus, string> = {
  off: colors.textSecondary,
  locked: colors.textSecondary,
  listening: colors.success,
  raised: colors.success,
  failed: colors.warm,
};

export function CrySection(): ReactElement {
  const { t } = useTranslation();
  const { nursery } = useControllers();
  const isUnlocked = useIsUnlocked();
  const status = useCryStatus();
  const sensitivity = useAppStore('nursery', (settings) => settings.sensitivity);
  const [wasDenied, setWasDenied] = useState(false);

  async function setEnabled(isEnabled: boolean): Promise<void> {
    const refusal = await nursery.setCryDetection(isEnabled);
    setWasDenied(refusal === 'micDenied');
    if (refusal === 'proRequired') openProSheet();
  }

  function setSensitivity(value: CrySensitivity): void {
    if (isUnlocked) nursery.setSensitivity(value);
    else openProSheet();
  }

  return (
    <>
      <SectionLabel label={t('nursery.cryDetection')} />
      {/* Above the switch, where it is in view however far the screen is scrolled. */}
      {wasDenied && (
        <Banner
          tone="warning"
          message={t('nursery.micDenied')}
          action={{ label: t('dawn.openSettings'), onPress: nursery.openMicSettings }}
        />
      )}
      <Panel style={styles.panel}>
        <SwitchRow
          label={t('nursery.raiseSound')}
          description={t('nursery.raiseSoundNote')}
          hasProBadge={!isUnlocked}
          isOn={status !== null}
          onChange={(isEnabled) => void setEnabled(isEnabled)}
        />
        <View style={styles.details}>
          {status !== null && (
            <View collapsable={false} aria-live="polite">
              <IconNote
                icon={CRY_STATUS_ICONS[status]}
                message={t(`nursery.cryStatus.${status}`)}
                iconColor={STATUS_COLORS[status]}
                textColor={STATUS_COLORS[status]}
              />
            </View>
          )}
          {status === 'failed' && <IconNote icon="refresh" message={t('nursery.micFailedHint')} />}
          <Text aria-hidden preset="overline" color={colors.textSecondary}>
            {t('nursery.sensitivity')}
          </Text>
          <SegmentedControl
            label={t('nursery.sensitivity')}
            options={CRY_SENSITIVITIES.map((value) => ({
              value,
              label: t(`nursery.sensitivities.${value}`),
            }))}
            value={sensitivity}
            onChange={setSensitivity}
          />
          <Divider />
          <IconNote icon="shield-checkmark-outline" message={t('nursery.privacy')} />
          <IconNote icon="information-circle-outline" message={t('nursery.notMonitor')} />
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xxs },
  details: { gap: spacing.md },
});
