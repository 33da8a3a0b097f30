export { colors } from './colors';
export { durationsMs, opacities, radii, sizes, spacing } from './metrics';
export { applyOpacity } from './palette';
export { getMaxTextScale, getTextStyle, type TextPreset } from './typography';
