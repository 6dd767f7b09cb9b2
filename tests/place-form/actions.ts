import { fireEvent, screen } from 'expo-router/testing-library';

import { sentRequests } from '../support/network';
import { advanceTime } from '../support/render';

export async function pressControl(name: string, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export function getSentBodies(method: 'POST' | 'PATCH'): unknown[] {
  return sentRequests
    .filter((request) => request.method === method && /^\/places(\/\d+)?$/.test(request.path))
    .map(({ body }) => body);
}
