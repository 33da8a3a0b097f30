import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkyMessage } from '@/components/navigation/SkyMessage';
import { TabTitle } from '@/components/navigation/TabTitle';
import { useTabColumn } from '@/components/navigation/useTabColumn';
import { MINI_PLAYER_CLEARANCE } from '@/components/player/MiniPlayer';
import { Button } from '@/components/ui/Button';
import { ProBadge } from '@/components/ui/ProBadge';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { openProSheet } from '@/hooks/useProNavigation';

/** The empty state with Pro, and the explanation of saved mixes without it. */
export function NoMixes({ hasMiniPlayer }: { hasMiniPlayer: boolean }): ReactElement {
  const { t } = useTranslation();
  const { columnStyle } = useTabColumn();
  const isUnlocked = useIsUnlocked();
  const layoutProps = {
    header: (
      <View style={columnStyle}>
        <TabTitle title={t('tabs.mixes')} />
      </View>
    ),
    bottomPadding: hasMiniPlayer ? MINI_PLAYER_CLEARANCE : undefined,
  };
  return isUnlocked ? (
    <SkyMessage {...layoutProps} title={t('mixes.emptyTitle')} message={t('mixes.emptyMessage')}>
      <Button
        icon="layers-outline"
        label={t('mixes.openMixer')}
        onPress={() => router.navigate('/mixer')}
      />
    </SkyMessage>
  ) : (
    <SkyMessage
      {...layoutProps}
      badge={<ProBadge />}
      title={t('mixes.lockedTitle')}
      message={t('mixes.lockedMessage')}
    >
      <Button icon="lock-open-outline" label={t('pro.unlock')} onPress={openProSheet} />
    </SkyMessage>
  );
}
