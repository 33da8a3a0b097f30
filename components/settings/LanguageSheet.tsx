import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { LANGUAGE_NAMES, LANGUAGES, type LanguageSetting } from '@/domain/language';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { colors, sizes, spacing } from '@/theme';

const OPTIONS: LanguageSetting[] = ['system', ...LANGUAGES];

export function LanguageSheet(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useControllers();
  const closeScreen = useCloseScreen();
  const selectedOption = useAppStore('settings', ({ language }) => language);

  function selectLanguage(option: LanguageSetting): void {
    settings.setLanguage(option);
    closeScreen();
  }

  return (
    <Sheet title={t('settings.language')} maxHeightFraction={0.85}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        <RowGroup>
          {OPTIONS.map((option) => {
            const isSelected = option === selectedOption;
            return (
              <Touchable
                key={option}
                role="radio"
                aria-checked={isSelected}
                onPress={() => selectLanguage(option)}
                style={styles.option}
              >
                <Text
                  language={option === 'system' ? undefined : option}
                  color={isSelected ? colors.selection : colors.text}
                  style={styles.name}
                >
                  {option === 'system' ? t('settings.deviceLanguage') : LANGUAGE_NAMES[option]}
                </Text>
                {isSelected && <Icon name="checkmark" color={colors.selection} />}
              </Touchable>
            );
          })}
        </RowGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flexShrink: 1 },
});
