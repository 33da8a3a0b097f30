import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky } from '@/components/sky/Sky';
import { Button } from '@/components/ui/Button';
import { createLayer } from '@/domain/sound';
import { colors, spacing } from '@/theme';

import { SkyMessage } from './SkyMessage';

const FOG_LAYERS = [createLayer('gray')];

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.root, { paddingTop: insets.top }]}>
      <View style={StyleSheet.absoluteFill}>
        <Sky layers={FOG_LAYERS} isPlaying={false} isVisible />
      </View>
      <SkyMessage
        title={t('notFound.title')}
        message={t('notFound.message')}
        bottomPadding={insets.bottom + spacing.xxxl}
      >
        <Button
          icon="moon-outline"
          label={t('notFound.goHome')}
          onPress={() => router.dismissTo('/')}
        />
      </SkyMessage>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ground } });
