import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme';

/** The plain night gradient behind a screen that shows no landscape. */
export function Backdrop(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.backgroundGlow, colors.background]}
      locations={[0, 0.4]}
      style={StyleSheet.absoluteFill}
    />
  );
}
