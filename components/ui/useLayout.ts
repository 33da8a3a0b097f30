import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_SCALE = 1.3;
const SHORT_MAX_HEIGHT = 480;
const COMPACT_MAX_HEIGHT = 640;
const TABLET_MIN_SIDE = 600;
const NARROW_MAX_WIDTH = 359;

interface Layout {
  width: number;
  height: number;
  fontScale: number;
  isLargeText: boolean;
  isNarrow: boolean;
  isTablet: boolean;
  /** A small phone, or any phone in landscape. */
  isCompactHeight: boolean;
  /** Few lines of text fit: a phone in landscape, or large text. Nothing should be pinned. */
  isShort: boolean;
  isPhoneLandscape: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
    isNarrow: width <= NARROW_MAX_WIDTH,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isCompactHeight: height <= COMPACT_MAX_HEIGHT,
    isShort: height / fontScale <= SHORT_MAX_HEIGHT,
    isPhoneLandscape: width > height && height <= SHORT_MAX_HEIGHT,
  };
}
