import { act, screen } from 'expo-router/testing-library';

import { sessionState } from '@/api/session';
import { RESEND_COOLDOWN_MS } from '@/auth/components/ResendButton';

import { MEMBER, UNVERIFIED_MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { fillFields, pressButton, submitSignIn } from '../support/auth';
import { goOffline, overrideRoute, sentRequests } from '../support/network';
import { advanceTime, renderApp } from '../support/render';

function countRequests(path: string): number {
  return sentRequests.filter((request) => request.path === path).length;
}

test('spaces around the email address are ignored', async () => {
  await renderApp('/sign-in');
  await submitSignIn(` ${MEMBER.email} `);
  expect(sessionState.user?.id).toBe(MEMBER.id);
});

test('a wrong password shows an error and keeps the address', async () => {
  await renderApp('/sign-in');
  await submitSignIn(MEMBER.email, 'wrong password');
  expect(screen.getByText('The email address or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(MEMBER.email);
});

test('a 429 names the time from Retry-After', async () => {
  overrideRoute('POST /auth/signin', () => {
    const response = createErrorResponse(429, 'rate_limited');
    response.headers.set('Retry-After', '700');
    return response;
  });
  await renderApp('/sign-in');
  await submitSignIn();
  expect(screen.getByText('Too many attempts. Try again in 12 minutes.')).toBeOnTheScreen();
});

test('signing in while offline reports the missing connection', async () => {
  await renderApp('/sign-in');
  await act(async () => goOffline());
  await submitSignIn();
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});

test('sign-up shows every invalid field and sends nothing', async () => {
  await renderApp('/sign-up');
  await fillFields({ 'Display name': ' A ', Email: 'ana@example', Password: 'short' });
  await pressButton('Create account');
  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Accept the terms to create an account.')).toBeOnTheScreen();
  expect(countRequests('/auth/signup')).toBe(0);
});

test('a pasted code with a space is submitted', async () => {
  await renderApp('/verify-email', { user: UNVERIFIED_MEMBER });
  await fillFields({ 'Six-digit code': '123 456' });
  expect(sessionState.user?.isEmailVerified).toBe(true);
});

test('a wrong code shows an error', async () => {
  await renderApp('/verify-email', { user: UNVERIFIED_MEMBER });
  await fillFields({ 'Six-digit code': '000000' });
  expect(screen.getByText('This code is wrong or has expired.')).toBeOnTheScreen();
});

test('resending is disabled until the cooldown ends', async () => {
  await renderApp('/verify-email', { user: UNVERIFIED_MEMBER });
  await pressButton('Send a new code');
  expect(screen.getByText(/New code sent/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeDisabled();
  await advanceTime(RESEND_COOLDOWN_MS);
  await pressButton('Send a new code');
  expect(countRequests('/auth/verify/resend')).toBe(2);
});
