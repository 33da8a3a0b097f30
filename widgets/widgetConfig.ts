import { getSoundPalette } from '@/domain/skyPalette';

/** Android launchers store these provider names, so renaming one removes users' widgets. */
export const ANDROID_WIDGET_NAMES = { small: 'LastMixSmall', medium: 'LastMixMedium' };

/** The sky that a widget shows until the app has stored a snapshot. */
export const PLACEHOLDER_PALETTE = getSoundPalette('white');

/** Font files of @expo-google-fonts/manrope, which prebuild bundles for both platforms' widgets. */
export const WIDGET_FONTS = { title: 'Manrope_400Regular', subtitle: 'Manrope_500Medium' };
