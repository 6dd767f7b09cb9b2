import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/api/schema';
import type { Schemas } from '@/api/types';

import { runServerCommand } from '../../dev/stack/server';
import { getStack } from './stack';

/** The password of the sample members and of the members that tests create. */
export const PASSWORD = 'sample-password';

export type Member = Schemas['AuthSession'] & { email: string; api: Client<paths> };

/** Returns a distinct client address, since the server limits sign-ups per IP address. */
export function createForwardedForHeader(): Record<string, string> {
  return { 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` };
}

/** Returns a client of the real server that throws on an error status. */
export function createApiClient(token?: string): Client<paths> {
  const client = createClient<paths>({
    baseUrl: getStack().apiUrl,
    headers: { ...createForwardedForHeader(), Authorization: token && `Bearer ${token}` },
  });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} answered ${response.status}: ${body}`);
    },
  });
  return client;
}

export function createEmail(): string {
  return `sailor-${randomBytes(4).toString('hex')}@example.com`;
}

const readCodeCounts = new Map<string, number>();

/** Waits for a code mailed to `email` that no earlier call returned, and returns the newest. */
export async function readMailedCode(email: string): Promise<string> {
  const readCodes = () =>
    readFileSync(getStack().mailLogPath, 'utf8')
      .split('\n')
      .filter((line) => line.startsWith(`${email.toLowerCase()} `))
      .map((line) => line.split(' ')[1]);
  await expect
    .poll(() => readCodes().length, { message: `a new code mailed to ${email}` })
    .toBeGreaterThan(readCodeCounts.get(email) ?? 0);
  const codes = readCodes();
  readCodeCounts.set(email, codes.length);
  return codes[codes.length - 1];
}

function toMember({ token, user }: Schemas['AuthSession']): Member {
  return { token, user, email: user.email, api: createApiClient(token) };
}

export async function createMember({
  displayName = 'Test Sailor',
  isVerified = true,
} = {}): Promise<Member> {
  const email = createEmail();
  const { data: session } = await createApiClient().POST('/auth/signup', {
    body: { email, password: PASSWORD, displayName, acceptedTerms: true },
  });
  const member = toMember(session!);
  if (!isVerified) return member;
  const body = { email, code: await readMailedCode(email) };
  const { data: user } = await member.api.POST('/auth/verify', { body });
  return { ...member, user: user! };
}

export async function createModerator({ displayName = 'Test Moderator' } = {}): Promise<Member> {
  const member = await createMember({ displayName });
  const command = ['roadstead', 'grant-moderator', member.email];
  await runServerCommand(command, getStack().serverEnvironment);
  return { ...member, user: { ...member.user, isModerator: true } };
}

/** Signs in a member of dev/sample_data, which only the screenshots' database has. */
export async function signInSampleMember(email = 'ana@example.com'): Promise<Member> {
  const body = { email, password: PASSWORD };
  const { data: session } = await createApiClient().POST('/auth/signin', { body });
  return toMember(session!);
}
