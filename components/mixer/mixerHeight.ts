/** The rest of the screen shows the sky, which responds to the sliders. */
export const MIXER_MAX_HEIGHT_FRACTION = 0.74;

const HEADER_AND_FOOTER_HEIGHT = 156;
const ROW_HEIGHT = 144;

/** The Mixer's height at the default text size, which the sky needs before the sheet is laid out. */
export function estimateMixerHeight(layerCount: number, screenHeight: number): number {
  const contentHeight = HEADER_AND_FOOTER_HEIGHT + layerCount * ROW_HEIGHT;
  return Math.min(contentHeight, screenHeight * MIXER_MAX_HEIGHT_FRACTION);
}
