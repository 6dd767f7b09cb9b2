import { fireEvent, screen } from 'expo-router/testing-library';

import { MEMBER, PASSWORD } from '../../dev/memory-server/accounts';
import { advanceTime } from './render';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(50);
}

/** Types each value into the field whose label is its key. */
export async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
  await advanceTime(50);
}

/** Completes the open Sign-in screen. */
export async function submitSignIn(email = MEMBER.email, password = PASSWORD): Promise<void> {
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}
