import { render, screen } from '@testing-library/react-native';

import { AppText } from './app-text';

it.each([
  ['name', 'Jesus', '\u2009Jesus'],
  ['meaning', 'father of many', '\u2009father of many'],
  ['name', 'Ruth', 'Ruth'],
  ['body', 'Jesus', 'Jesus'],
] as const)('pads only an overhanging serif letter: %s "%s"', (variant, text, expectedText) => {
  render(<AppText variant={variant}>{text}</AppText>);

  expect(screen.getByText(text).props.children).toBe(expectedText);
});
