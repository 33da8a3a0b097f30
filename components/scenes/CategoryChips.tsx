import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { CATEGORIES, type Category } from '@/domain/sound';
import { sizes, spacing } from '@/theme';

interface CategoryChipsProps {
  category: Category;
  onChange: (category: Category) => void;
}

export function CategoryChips({ category, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={t('scenes.categories')} style={styles.chips}>
        {CATEGORIES.map((option) => (
          <Chip
            key={option}
            label={t(`categories.${option}`)}
            isSelected={option === category}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
