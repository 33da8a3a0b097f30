import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { applyOpacity, colors, sizes, spacing } from '@/theme';

const TABS = {
  index: { labelKey: 'tabs.now', icon: 'moon' },
  scenes: { labelKey: 'tabs.scenes', icon: 'images' },
  mixes: { labelKey: 'tabs.mixes', icon: 'albums' },
  settings: { labelKey: 'tabs.settings', icon: 'settings' },
} as const;

/** Four labels share one line, so they grow less than other text. iOS shows them large on a long press. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { isPhoneLandscape } = useLayout();
  return (
    <View style={[styles.bar, state.index > 0 && styles.divided, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { labelKey, icon } = TABS[route.name as keyof typeof TABS];
          const isSelected = index === state.index;
          const color = isSelected ? colors.selection : colors.textSecondary;

          function selectTab(): void {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={selectTab}
              style={[styles.tab, isPhoneLandscape && styles.inlineTab]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
              <Text
                preset="small"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
    backgroundColor: applyOpacity(colors.ground, 0.86),
  },
  divided: { borderTopColor: colors.divider },
  tabs: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '21%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  inlineTab: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
});
