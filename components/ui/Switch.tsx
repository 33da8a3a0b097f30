import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, durationsMs, radii, sizes } from '@/theme';

import { useIsRightToLeft } from './TextLocale';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

/** The picture of a switch, for a control whose whole row is the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const travel = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  return (
    <Animated.View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? colors.primary : colors.track,
          transitionProperty: 'backgroundColor',
          transitionDuration: durationsMs.quick,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.text : colors.textSecondary,
            transform: [{ translateX: isOn ? travel : 0 }],
            transitionProperty: ['transform', 'backgroundColor'],
            transitionDuration: durationsMs.quick,
          },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
