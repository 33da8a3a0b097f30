import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/components/ui/useLayout';
import { BRIGHTNESS_RANGE } from '@/domain/bedside';
import { interpolate } from '@/domain/math';
import { getActiveEntry } from '@/domain/nursery';
import { MINUTE_MS } from '@/domain/time';
import { useNowMs } from '@/hooks/useNowMs';
import { useAppStore, useControllers } from '@/hooks/useRuntime';
import { spacing } from '@/theme';
import { bedsideThemes } from '@/theme/night';

import { BedsideClock } from './BedsideClock';
import { BedsideSky } from './BedsideSky';
import { ControlStrip } from './ControlStrip';
import { createActivationProps } from './createActivationProps';
import { useAutoHide } from './useAutoHide';
import { useBedsideMode } from './useBedsideMode';

const MIN_CONTENT_OPACITY = 0.45;
const STRIP_WIDTH = { landscape: 340, portrait: 460 };
/** The width of the widest time, with its period, in font sizes. */
const CLOCK_WIDTH_EM = { withSeconds: 3.5, withoutSeconds: 3.15 };
const MAX_CLOCK_HEIGHT_FRACTIONS = { besideStrip: 0.42, aboveStrip: 0.3 };
/** In landscape, the clock leaves this share of the width to the sky's landmarks. */
const LANDSCAPE_SKY_FRACTION = 0.28;
const PORTRAIT_TOP_FRACTION = 0.04;

function getContentOpacity(brightness: number): number {
  const { minimum, maximum } = BRIGHTNESS_RANGE;
  return interpolate(MIN_CONTENT_OPACITY, 1, (brightness - minimum) / (maximum - minimum));
}

export function BedsideScreen(): ReactElement {
  useBedsideMode();
  const { t } = useTranslation();
  const { width, height, isShort, isPhoneLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  const { bedside } = useControllers();
  const strip = useAutoHide();
  const opacity = useAppStore('bedside', ({ brightness }) => getContentOpacity(brightness));
  const showSeconds = useAppStore('bedside', (settings) => settings.showSeconds);
  const schedule = useAppStore('nursery', (nursery) => nursery.schedule);
  const scheduleColour = getActiveEntry(schedule, useNowMs(MINUTE_MS))?.colour;
  const theme = bedsideThemes[scheduleColour ?? 'plain'];

  const sidePadding = Math.max(insets.left, insets.right, spacing.lg);
  const stripWidth = Math.min(STRIP_WIDTH.landscape, width / 2);
  const asideWidth = strip.isVisible ? stripWidth : width * LANDSCAPE_SKY_FRACTION;
  const clockWidth = width - 2 * sidePadding - (isPhoneLandscape ? asideWidth : 0);
  const clockWidthEm = CLOCK_WIDTH_EM[showSeconds ? 'withSeconds' : 'withoutSeconds'];
  const maxHeightFraction =
    MAX_CLOCK_HEIGHT_FRACTIONS[isPhoneLandscape ? 'besideStrip' : 'aboveStrip'];
  const fontSize = Math.min(clockWidth / clockWidthEm, height * maxHeightFraction);

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={bedside.exitBedside}
      style={[styles.root, { backgroundColor: theme.background }]}
    >
      <StatusBar hidden style="light" />
      <NavigationBar hidden />
      <BedsideSky background={theme.background} />
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          styles.content,
          isPhoneLandscape && styles.row,
          {
            paddingHorizontal: sidePadding,
            paddingTop: insets.top + spacing.lg,
            paddingBottom: insets.bottom + spacing.lg,
          },
        ]}
      >
        <Pressable
          role="button"
          {...(strip.isVisible
            ? createActivationProps(t('bedside.hideControls'), strip.hideNow)
            : createActivationProps(t('bedside.showControls'), strip.showPinned))}
          onPress={strip.isVisible ? strip.hideNow : strip.showTemporarily}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.clock,
            { opacity, width: clockWidth },
            isPhoneLandscape
              ? styles.clockBeside
              : !isShort && { paddingTop: height * PORTRAIT_TOP_FRACTION },
          ]}
        >
          <BedsideClock fontSize={fontSize} color={theme.content} scheduleColour={scheduleColour} />
        </View>
        {strip.isVisible && (
          <View
            style={[
              styles.strip,
              { opacity, maxWidth: isPhoneLandscape ? stripWidth : STRIP_WIDTH.portrait },
            ]}
          >
            <ControlStrip theme={theme} onInteraction={strip.showTemporarily} />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row' },
  clock: { pointerEvents: 'none' },
  clockBeside: { justifyContent: 'center' },
  strip: { width: '100%', alignSelf: 'center' },
});
