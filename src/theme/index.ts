export { colors, sexColors, applyOpacity, type ColorName } from './colors';
export { layout, radii, spacing } from './metrics';
export { padOverhang } from './pad-overhang';
export { fonts, MAX_FONT_SCALE, textStyles, type TextVariant } from './typography';
