/** Raw colours. Components use the semantic tokens in colors.ts. */
export const palette = {
  black: '#000000',
  white: '#ffffff',
  navy950: '#03050c',
  navy900: '#0b0f19',
  navy800: '#11151f',
  navy700: '#191e2a',
  navy650: '#1e2330',
  navy600: '#242936',
  indigo900: '#141d42',
  slate400: '#8a93b2',
  slate300: '#a3abc4',
  slate200: '#c9cfe2',
  slate50: '#eef1fb',
  blue700: '#385cd4',
  blue600: '#456eea',
  blue200: '#b4c5ff',
  peach300: '#ffb59b',
  red500: '#e5484d',
  red300: '#ff9d9d',
  green300: '#8fe3b4',
} as const;

/** Appends `opacity` (0 to 1) to a six-digit hex colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
