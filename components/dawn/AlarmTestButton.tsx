import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsUnlocked } from '@/hooks/useEntitlement';
import { useAppStore, useControllers } from '@/hooks/useRuntime';

/** Plays the birdsong at the target volume. Leaving the screen stops it. */
export function AlarmTestButton(): ReactElement {
  const { t } = useTranslation();
  const { wake } = useControllers();
  const isUnlocked = useIsUnlocked();
  const isTesting = useAppStore('wake', (state) => state.alarmTest !== null);
  useFocusEffect(useCallback(() => wake.stopTest, [wake]));

  return (
    <Button
      variant="ghost"
      isCompact
      icon={isTesting ? 'stop' : 'play'}
      label={isTesting ? t('dawn.stopTest') : t('dawn.startTest')}
      isDisabled={!isUnlocked && !isTesting}
      onPress={isTesting ? wake.stopTest : wake.startTest}
    />
  );
}
