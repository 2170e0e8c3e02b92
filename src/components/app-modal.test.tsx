import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';

import { AppModal } from './app-modal';

function renderModal() {
  const onRequestClose = jest.fn();
  render(
    <AppModal title="Title" onRequestClose={onRequestClose}>
      <Text>Content</Text>
    </AppModal>,
  );
  return onRequestClose;
}

afterEach(() => jest.restoreAllMocks());

it('dismisses the keyboard of the screen underneath', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderModal();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("closes on VoiceOver's escape gesture", () => {
  const onRequestClose = renderModal();

  fireEvent(screen.getByText('Content'), 'accessibilityEscape');

  expect(onRequestClose).toHaveBeenCalledTimes(1);
});
