import { clamp } from 'react-native-reanimated';

import { normalizeText } from '@/dataset/normalize-text';
import type { Figure } from '@/dataset/types';

export interface Size {
  width: number;
  height: number;
}

interface TextSize {
  fontSize: number;
  lineHeight: number;
}

/** The slide of an 844 x 390 phone in landscape, where the text scale is 1. */
export const BASE_SLIDE_SIZE: Size = { width: 390, height: 270 };

/** Sizes at text scale 1. */
export const SLIDE_TEXT = {
  name: { fontSize: 56, lineHeight: 66 },
  originalName: { fontSize: 38, lineHeight: 56 },
  meaning: { fontSize: 24, lineHeight: 30 },
  role: { fontSize: 16, lineHeight: 22 },
  verse: { fontSize: 27, lineHeight: 34.5 },
  reference: { fontSize: 14, lineHeight: 24 },
} as const satisfies Record<string, TextSize>;

const MIN_TEXT_SCALE = 0.74;
const MAX_TEXT_SCALE = 1.9;
const MIN_VERSE_FONT_SIZE = 15;
const MIN_MEANING_FONT_SIZE = 17;

/** Cardo's mean character widths in em, with room for wide letters and for ragged line ends. */
const CHARACTER_WIDTHS = { name: 0.6, originalName: 0.54, meaning: 0.39, verse: 0.46 } as const;

function estimateWidth(kind: keyof typeof CHARACTER_WIDTHS, text: string): number {
  return text.length * CHARACTER_WIDTHS[kind] * SLIDE_TEXT[kind].fontSize;
}

export function scaleText({ fontSize, lineHeight }: TextSize, scale: number): TextSize {
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** Returns the factor that makes text as large as the slide allows, from a phone to a tablet. */
export function getTextScale({ width, height }: Size): number {
  const scale = Math.min(width / BASE_SLIDE_SIZE.width, height / BASE_SLIDE_SIZE.height);
  return clamp(scale, MIN_TEXT_SCALE, MAX_TEXT_SCALE);
}

/** Returns the largest scale at which the name and its original spelling share one line. */
export function getNameScale({ name, originalName }: Figure, slideSize: Size): number {
  // Hebrew points and Greek accents take no width.
  const originalWidth = estimateWidth('originalName', `${normalizeText(originalName)} `);
  const lineWidth = estimateWidth('name', name) + originalWidth;
  return Math.min(getTextScale(slideSize), slideSize.width / lineWidth);
}

/** Returns the largest scale at which `meaning` fits one line. At the minimum, it wraps. */
export function getMeaningScale(meaning: string, slideSize: Size): number {
  const minScale = MIN_MEANING_FONT_SIZE / SLIDE_TEXT.meaning.fontSize;
  return clamp(
    slideSize.width / estimateWidth('meaning', meaning),
    minScale,
    getTextScale(slideSize),
  );
}

/** Returns the largest size up to `maxScale` that fits `area`. At the minimum, the slide scrolls. */
export function getVerseSize(verse: string, area: Size, maxScale: number): TextSize {
  const baseFontSize = SLIDE_TEXT.verse.fontSize;
  for (let size = Math.floor(baseFontSize * maxScale); size > MIN_VERSE_FONT_SIZE; size -= 1) {
    const scale = size / baseFontSize;
    const lineCount = Math.ceil((estimateWidth('verse', verse) * scale) / area.width);
    const textSize = scaleText(SLIDE_TEXT.verse, scale);
    if (lineCount * textSize.lineHeight <= area.height) return textSize;
  }
  return scaleText(SLIDE_TEXT.verse, MIN_VERSE_FONT_SIZE / baseFontSize);
}
