import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render';

const SHEET_ANIMATION_MS = 1_000;

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

/** Opens a menu and chooses an action, which runs once the sheet has closed. */
export async function chooseMenuAction(menuName: string, actionName: string): Promise<void> {
  await pressButton(menuName);
  await advanceTime(SHEET_ANIMATION_MS);
  await pressButton(actionName);
  await advanceTime(SHEET_ANIMATION_MS);
}
