import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getFigure } from '@/dataset/dataset';

import { FigureName } from './figure-name';

it("gives the disambiguator no line height, which Android would apply to the name's line", () => {
  const figure = getFigure('ruth');

  render(<FigureName figure={figure} />);

  const style = StyleSheet.flatten(screen.getByText(figure.disambiguator).props.style);
  expect(style).not.toHaveProperty('lineHeight');
});
