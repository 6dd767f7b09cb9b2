import {
  type Account,
  accounts,
  createAccount,
  createSession,
  EMAIL_CODE,
  PASSWORD,
} from '../accounts';
import { defineRoute, type Route } from '../defineRoute';
import { throwError } from '../errors';
import { createId } from '../fixtures';

function findAccount(email: string): Account | undefined {
  return accounts.find((account) => account.email === email.toLowerCase());
}

function verifyAccount({ email, code }: { email: string; code: string }): Account {
  const account = findAccount(email);
  if (!account || code !== EMAIL_CODE) throwError(422, 'invalid_code');
  return Object.assign(account, { isEmailVerified: true });
}

export const routes: Route[] = [
  defineRoute('get', '/me', ({ requireMember }) => requireMember()),

  defineRoute('post', '/auth/signup', ({ body }) => {
    if (findAccount(body.email)) throwError(409, 'email_taken');
    const account = createAccount(createId(), body.email.toLowerCase(), body.displayName);
    account.isEmailVerified = false;
    accounts.push(account);
    return createSession(account);
  }),

  defineRoute('post', '/auth/signin', ({ body }) => {
    const account = findAccount(body.email);
    if (!account || body.password !== PASSWORD) throwError(401, 'invalid_credentials');
    return createSession(account);
  }),

  defineRoute('post', '/auth/signout', () => undefined),
  defineRoute('post', '/auth/verify', ({ body }) => verifyAccount(body)),
  defineRoute('post', '/auth/verify/resend', () => undefined),
  defineRoute('post', '/auth/reset', () => undefined),
  defineRoute('post', '/auth/reset/confirm', ({ body }) => createSession(verifyAccount(body))),
];
