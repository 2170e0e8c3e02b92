import { clamp } from 'react-native-reanimated';

export interface SlideSize {
  width: number;
  height: number;
}

/** The slide of a 844 x 390 phone in landscape, where the text scale is 1. */
export const BASE_SLIDE_SIZE: SlideSize = { width: 390, height: 270 };

export const VERSE_LINE_HEIGHT_RATIO = 1.28;

const MIN_TEXT_SCALE = 0.74;
const MAX_TEXT_SCALE = 1.9;
/** The height of everything on a slide except the verse text, at text scale 1. */
const FIXED_CONTENT_HEIGHT = 148;
const MIN_VERSE_FONT_SIZE = 16;
const MAX_VERSE_FONT_SIZE = 27;
/** Cardo's mean character width in em, including the space that wrapping leaves at line ends. */
const CHARACTER_WIDTH_RATIO = 0.47;

/** Returns the factor that makes text as large as `size` allows, from a small phone to a tablet. */
export function getTextScale({ width, height }: SlideSize): number {
  const scale = Math.min(width / BASE_SLIDE_SIZE.width, height / BASE_SLIDE_SIZE.height);
  return clamp(scale, MIN_TEXT_SCALE, MAX_TEXT_SCALE);
}

/** Estimates the largest font size at which the verse fits. At the minimum, the slide scrolls. */
export function getVerseFontSize(size: SlideSize, characterCount: number): number {
  const textScale = getTextScale(size);
  const availableHeight = size.height - FIXED_CONTENT_HEIGHT * textScale;
  const getVerseHeight = (fontSize: number): number => {
    const lineCount = Math.ceil((characterCount * fontSize * CHARACTER_WIDTH_RATIO) / size.width);
    return lineCount * fontSize * VERSE_LINE_HEIGHT_RATIO;
  };
  let fontSize = Math.round(MAX_VERSE_FONT_SIZE * textScale);
  while (fontSize > MIN_VERSE_FONT_SIZE && getVerseHeight(fontSize) > availableHeight)
    fontSize -= 1;
  return fontSize;
}

export function scaleText(
  fontSize: number,
  lineHeight: number,
  textScale: number,
): { fontSize: number; lineHeight: number } {
  return { fontSize: fontSize * textScale, lineHeight: lineHeight * textScale };
}
