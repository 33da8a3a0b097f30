import { applyOpacity, palette } from './palette';

export const colors = {
  transparent: 'transparent',
  /** The colour at the bottom edge of the landscape. */
  ground: palette.navy950,
  background: palette.navy900,
  backgroundGlow: palette.indigo900,
  surface: palette.navy800,
  surfaceRaised: palette.navy700,
  surfaceHighest: palette.navy600,
  /** A panel that must be opaque. */
  card: palette.navy650,
  scrim: applyOpacity(palette.black, 0.6),
  /** Backs a control or a badge that sits on a picture. */
  glass: applyOpacity(palette.navy700, 0.9),

  panel: applyOpacity(palette.white, 0.06),
  control: applyOpacity(palette.white, 0.08),
  track: applyOpacity(palette.white, 0.18),
  border: applyOpacity(palette.white, 0.15),
  divider: applyOpacity(palette.white, 0.09),
  handle: applyOpacity(palette.white, 0.3),

  text: palette.slate50,
  textSecondary: palette.slate300,
  /** Secondary text on a picture, which needs more contrast than on a surface. */
  textOnSky: palette.slate200,
  muted: palette.slate400,

  primary: palette.blue600,
  primaryShade: palette.blue700,
  onPrimary: palette.white,
  selection: palette.blue200,
  selectionTint: applyOpacity(palette.blue200, 0.12),
  onSelection: palette.navy900,
  /** Marks time and Pro. */
  warm: palette.peach300,
  warmTint: applyOpacity(palette.peach300, 0.14),
  danger: palette.red300,
  dangerTint: applyOpacity(palette.red500, 0.18),
  success: palette.green300,
  successTint: applyOpacity(palette.green300, 0.12),
} as const;
