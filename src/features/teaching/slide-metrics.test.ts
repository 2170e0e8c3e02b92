import { getFigure } from '@/dataset/dataset';

import {
  BASE_SLIDE_SIZE,
  getMeaningScale,
  getNameScale,
  getTextScale,
  getVerseSize,
} from './slide-metrics';

const VERSE_AREA = { width: 390, height: 120 };

function getVerseFontSize(characterCount: number, area = VERSE_AREA) {
  return getVerseSize('x'.repeat(characterCount), area, 1).fontSize;
}

it('enlarges text on a tablet', () => {
  expect(getTextScale({ width: 570, height: 660 })).toBeGreaterThan(1.4);
});

it('reduces a name only when its line would overflow', () => {
  expect(getNameScale(getFigure('ruth'), BASE_SLIDE_SIZE)).toBe(1);
  expect(getNameScale(getFigure('bartholomew'), BASE_SLIDE_SIZE)).toBeLessThan(0.7);
});

it('reduces a meaning only when it would wrap', () => {
  expect(getMeaningScale('“beloved”', BASE_SLIDE_SIZE)).toBe(1);
  expect(getMeaningScale('x'.repeat(50), BASE_SLIDE_SIZE)).toBeLessThan(0.9);
});

it('displays a short verse at the largest size', () => {
  expect(getVerseFontSize(50)).toBe(27);
});

it('displays a longer verse at a smaller size', () => {
  expect(getVerseFontSize(200)).toBeLessThan(getVerseFontSize(100));
});

it('never displays a verse below 15 points', () => {
  expect(getVerseFontSize(1000)).toBe(15);
  expect(getVerseFontSize(100, { width: 0, height: 0 })).toBe(15);
});
