import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LabeledSlider } from '@/components/ui/LabeledSlider';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { hasVolumeCap, VOLUME_CAP_RANGE } from '@/domain/nursery';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { colors, spacing } from '@/theme';

export function VolumeCapPanel(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { nursery } = useControllers();
  const volumeCap = useAppStore('nursery', (settings) => settings.volumeCap);
  const isCapped = hasVolumeCap({ volumeCap });
  return (
    <Panel style={styles.panel}>
      <LabeledSlider
        label={t('nursery.volumeCap')}
        value={volumeCap}
        valueText={formatPercent(volumeCap)}
        {...VOLUME_CAP_RANGE}
        step={0.05}
        onChange={nursery.setVolumeCap}
      />
      <Text preset="caption" color={colors.textSecondary}>
        {isCapped ? t('nursery.capNote') : t('nursery.noCapNote')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: spacing.md } });
