import CommunitySlider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import {
  type AccessibilityActionEvent,
  I18nManager,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { clamp } from '@/domain/math';
import { colors, opacities, sizes } from '@/theme';

import { useTextLocale } from './TextLocale';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses the range in at most this many swipes. */
const ADJUST_STEP_COUNT = 20;
const THUMB_SIZE = 22;
/** The native control follows the direction of the system, which the app's language may oppose. */
const SYSTEM_DIRECTION = I18nManager.isRTL ? 'rtl' : 'ltr';

export interface SliderProps {
  label: string;
  value: number;
  /** The value as it is read aloud, such as "60%". */
  valueText: string;
  /** Called on every step of a drag. */
  onChange: (value: number) => void;
  onRelease?: () => void;
  minimum?: number;
  maximum?: number;
  step?: number;
  color?: string;
  thumbColor?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  valueText,
  onChange,
  onRelease,
  minimum = 0,
  maximum = 1,
  step = 0.01,
  color = colors.selection,
  thumbColor = colors.text,
  isDisabled = false,
  style,
}: SliderProps): ReactElement {
  const { direction } = useTextLocale();
  // During a drag the control owns the thumb. Echoing `value` back would make it jitter.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  function reportValue(nextValue: number): void {
    // Native sliders report single-precision floats, such as 0.30000001.
    onChange(clamp(Number(nextValue.toFixed(4)), minimum, maximum));
  }

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const stepCount = Math.max(1, Math.round((maximum - minimum) / ADJUST_STEP_COUNT / step));
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    reportValue(value + sign * stepCount * step);
    onRelease?.();
  }

  function endDrag(): void {
    setDragStartValue(null);
    onRelease?.();
  }

  return (
    <View
      accessible
      // iOS maps "adjustable" to its swipe gestures, and has no mapping for role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={isDisabled}
      // Native accessibility values are integers.
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * (value - minimum)) / (maximum - minimum))}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={isDisabled ? undefined : adjustValue}
      style={[isDisabled && styles.disabled, style]}
    >
      <View aria-hidden style={{ direction: SYSTEM_DIRECTION }}>
        <CommunitySlider
          dir={direction}
          inverted={direction !== SYSTEM_DIRECTION}
          value={dragStartValue ?? value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          disabled={isDisabled}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={thumbColor}
          minimumTrackTintColor={color}
          maximumTrackTintColor={colors.track}
          onSlidingStart={() => setDragStartValue(value)}
          onValueChange={reportValue}
          onSlidingComplete={endDrag}
          style={styles.control}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    height: sizes.touchTarget,
    // This style goes to a wrapper. As a row, it stretches Android's thin control to its height.
    ...Platform.select({ android: { flexDirection: 'row' } }),
  },
  disabled: { opacity: opacities.disabled },
});
