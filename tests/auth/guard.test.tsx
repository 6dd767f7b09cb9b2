import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { requireMember } from '@/auth/guard';

import {
  createSession,
  EMAIL_CODE,
  MEMBER,
  UNVERIFIED_MEMBER,
} from '../../dev/memory-server/accounts';
import { fillFields, pressButton, submitSignIn } from '../support/auth';
import { overrideRoute } from '../support/network';
import { advanceTime, renderApp } from '../support/render';

async function interruptAction(options?: Parameters<typeof requireMember>[1]): Promise<jest.Mock> {
  const action = jest.fn();
  await renderApp('/settings');
  act(() => requireMember(action, options));
  return action;
}

async function submitSignUp(): Promise<void> {
  await pressButton('Create an account');
  await fillFields({ 'Display name': 'Nina', Email: 'nina@example.com', Password: 'long enough' });
  fireEvent.press(screen.getByRole('checkbox', { name: /I accept the terms/ }));
  await pressButton('Create account');
}

test('signing in returns to the screen and runs the action once', async () => {
  const action = await interruptAction();
  await submitSignIn();
  expect(screen).toHavePathname('/settings');
  expect(action).toHaveBeenCalledTimes(1);
});

test('the action runs after sign-up and verification', async () => {
  const action = await interruptAction();
  await submitSignUp();
  expect(action).not.toHaveBeenCalled();
  await fillFields({ 'Six-digit code': EMAIL_CODE });
  expect(screen).toHavePathname('/settings');
  expect(action).toHaveBeenCalledTimes(1);
});

test('the action runs after a password reset', async () => {
  const action = await interruptAction();
  await fillFields({ Email: MEMBER.email });
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await fillFields({ 'Six-digit code': EMAIL_CODE, 'New password': 'another password' });
  await pressButton('Save and sign in');
  expect(screen).toHavePathname('/settings');
  expect(action).toHaveBeenCalledTimes(1);
});

test('an unverified member who signs in is asked for the code first', async () => {
  const action = await interruptAction();
  await submitSignIn(UNVERIFIED_MEMBER.email);
  expect(screen).toHavePathname('/verify-email');
  expect(action).not.toHaveBeenCalled();
});

test.each([
  { allowsUnverifiedEmail: true, expectedCallCount: 1 },
  { allowsUnverifiedEmail: false, expectedCallCount: 0 },
])(
  '"Later" runs the action $expectedCallCount times if allowsUnverifiedEmail is $allowsUnverifiedEmail',
  async ({ allowsUnverifiedEmail, expectedCallCount }) => {
    const action = await interruptAction({ allowsUnverifiedEmail });
    await submitSignUp();
    await pressButton('Later');
    expect(screen).toHavePathname('/settings');
    expect(action).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('the back gesture discards the action', async () => {
  const action = await interruptAction();
  await pressButton('Create an account');
  act(() => router.back());
  act(() => router.push('/sign-in'));
  await submitSignIn();
  expect(screen).toHavePathname('/settings');
  expect(action).not.toHaveBeenCalled();
});

test('a double tap opens one Sign-in screen', async () => {
  const action = await interruptAction();
  act(() => requireMember(action));
  await advanceTime(0);
  await pressButton('Close');
  expect(screen).toHavePathname('/settings');
});

test('a sign-in response that arrives after closing does not navigate', async () => {
  let respond = (_: Response) => {};
  overrideRoute('POST /auth/signin', () => new Promise((resolve) => (respond = resolve)));
  const action = await interruptAction();
  await submitSignIn();
  await pressButton('Close');
  respond(Response.json(createSession(MEMBER)));
  await advanceTime(50);
  expect(screen).toHavePathname('/settings');
  expect(action).not.toHaveBeenCalled();
});
