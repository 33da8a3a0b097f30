import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme';

import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useCloseScreen } from './useCloseScreen';
import { useLayout } from './useLayout';

/** Both ends of the header have this width, so that the title stays centred. */
const HEADER_SLOT_WIDTH = 52;
/** The header does not scroll, so it grows less than the content. */
const MAX_TITLE_SCALE = 1.4;

interface ScreenProps {
  title: string;
  /** A control at the end of the header, such as a switch. */
  headerAccessory?: ReactNode;
  /** Fills the screen behind the content. */
  background?: ReactNode;
  /** Pinned below the scrolling content, unless the screen is too short for that. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: a header with Back above a scrolling column, inside the safe area. */
export function Screen({
  title,
  headerAccessory,
  background = <Backdrop />,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.root}>
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <SafeAreaView style={styles.flexible}>
        <View style={[styles.column, styles.header]}>
          <View style={styles.headerSlot}>
            <IconButton icon="chevron-back" label={t('common.back')} onPress={closeScreen} />
          </View>
          <Text
            role="heading"
            preset="subheading"
            isCentered
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.flexible}
          >
            {title}
          </Text>
          <View style={styles.headerSlot}>{headerAccessory}</View>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
          {isShort && footer}
        </ScrollView>
        {!isShort && footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  flexible: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.screenMargin,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  headerSlot: { minWidth: HEADER_SLOT_WIDTH },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
