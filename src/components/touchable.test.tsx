import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Touchable } from './touchable';

it("gives a tab a role that the platform's screen reader announces", () => {
  render(<Touchable role="tab" aria-label="Eras" aria-selected />);

  const expectedRole = Platform.OS === 'ios' ? 'button' : 'tab';
  expect(screen.getByRole(expectedRole, { name: 'Eras', selected: true })).toBeOnTheScreen();
});
