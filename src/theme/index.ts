export { colors, sexColors, withOpacity, type ColorName } from './colors';
export { layout, radii, spacing } from './metrics';
export { fonts, textStyles, type TextVariant } from './typography';
