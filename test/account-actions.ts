import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAKE_SIGN_IN_CODE } from '../dev/fake-account-routes';

/** Runs the fake timers and the promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function submitEmail(email = 'ruth@example.test'): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
}

export async function enterCode(code: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await advanceTime();
}

/** Completes the open sign-in screen, and waits for the screen under it to continue. */
export async function completeSignIn(): Promise<void> {
  await submitEmail();
  await enterCode(FAKE_SIGN_IN_CODE);
  await advanceTime();
}
