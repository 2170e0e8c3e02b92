import { BASE_SLIDE_SIZE, getTextScale, getVerseFontSize } from './slide-metrics';

const TABLET_SLIDE_SIZE = { width: 570, height: 660 };

it('displays a short verse at the largest size', () => {
  expect(getVerseFontSize(BASE_SLIDE_SIZE, 50)).toBe(27);
});

it('displays a longer verse at a smaller size', () => {
  expect(getVerseFontSize(BASE_SLIDE_SIZE, 200)).toBeLessThan(
    getVerseFontSize(BASE_SLIDE_SIZE, 100),
  );
});

it('never displays a verse below 16 points', () => {
  expect(getVerseFontSize({ width: 260, height: 200 }, 1000)).toBe(16);
});

it('enlarges text on a tablet', () => {
  expect(getTextScale(TABLET_SLIDE_SIZE)).toBeGreaterThan(1.4);
  expect(getVerseFontSize(TABLET_SLIDE_SIZE, 150)).toBeGreaterThan(36);
});

it('keeps text readable while the slide has no size', () => {
  expect(getVerseFontSize({ width: 0, height: 0 }, 100)).toBe(16);
});
