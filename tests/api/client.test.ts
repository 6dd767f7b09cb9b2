import { api, backgroundApi, unwrapResponse, withIdempotencyKey } from '@/api/client';
import { NetworkError } from '@/api/errors';
import { sessionState, setUnauthorizedHandler } from '@/api/session';

import { MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { goOffline, neverRespond, overrideRoute, sentRequests } from '../support/network';
import { signInAs } from '../support/session';

const EXPIRED_MEMBER = { ...MEMBER, id: '999' };
const getHealth = (signal?: AbortSignal) => unwrapResponse(api.GET('/health', { signal }));

function respondInChunks(chunks: Uint8Array[], intervalMs: number, isComplete = true): Response {
  const body = new ReadableStream({
    start(controller) {
      chunks.forEach((chunk, index) =>
        setTimeout(() => controller.enqueue(chunk), index * intervalMs),
      );
      if (isComplete) setTimeout(() => controller.close(), chunks.length * intervalMs);
    },
  });
  return new Response(body, { headers: { 'Content-Type': 'application/json' } });
}

describe('responses', () => {
  test('a request carries the token and the idempotency key', async () => {
    await signInAs(MEMBER);

    await api.POST('/auth/signout', { headers: withIdempotencyKey('key-1') });

    expect(sentRequests[0].headers.get('Authorization')).toBe('Bearer token-1');
    expect(sentRequests[0].headers.get('Idempotency-Key')).toBe('key-1');
  });

  test('an error body becomes an ApiError with its field errors', async () => {
    const fieldErrors = [{ field: 'name', code: 'too_short', message: 'name is too short' }];
    overrideRoute('GET /health', () => createErrorResponse(422, 'invalid', { fieldErrors }));

    await expect(getHealth()).rejects.toMatchObject({ status: 422, code: 'invalid', fieldErrors });
  });

  test("a proxy's error page becomes an ApiError with its Retry-After", async () => {
    const headers = { 'Retry-After': '30' };
    overrideRoute('GET /health', () => new Response('<html>', { status: 502, headers }));

    await expect(getHealth()).rejects.toMatchObject({
      status: 502,
      code: 'unexpected_response',
      retryAfterSeconds: 30,
    });
  });

  test('a read fails at once while offline', async () => {
    goOffline();

    await expect(unwrapResponse(api.GET('/me'))).rejects.toBeInstanceOf(NetworkError);
    expect(sentRequests.map(({ path }) => path)).not.toContain('/me');
  });

  test("the caller's abort is not reported as a network failure", async () => {
    overrideRoute('GET /health', neverRespond);
    const controller = new AbortController();

    const result = getHealth(controller.signal);
    controller.abort();

    await expect(result).rejects.not.toBeInstanceOf(NetworkError);
  });
});

describe('timeout', () => {
  beforeEach(() => jest.useFakeTimers());

  test('a request with no response fails after 10 s and not before', async () => {
    overrideRoute('GET /health', neverRespond);
    const onError = jest.fn();
    getHealth().catch(onError);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
  });

  test('a body that stalls times out', async () => {
    overrideRoute('GET /health', () => respondInChunks([Uint8Array.of(123)], 0, false));
    const result = getHealth().catch((error) => error);

    await jest.advanceTimersByTimeAsync(10_001);

    expect(await result).toBeInstanceOf(NetworkError);
  });

  test('a slow body that keeps arriving completes, with characters split across chunks', async () => {
    const bytes = [...new TextEncoder().encode('"Göcek"')].map((byte) => Uint8Array.of(byte));
    overrideRoute('GET /health', () => respondInChunks(bytes, 8_000));
    const result = getHealth();

    await jest.advanceTimersByTimeAsync(70_000);

    expect(await result).toBe('Göcek');
  });
});

describe('401', () => {
  const openSignIn = jest.fn();

  beforeEach(() => {
    openSignIn.mockClear();
    setUnauthorizedHandler(openSignIn);
  });

  test("on the user's write expires the session and opens Sign-in", async () => {
    await signInAs(EXPIRED_MEMBER);

    await api.POST('/auth/signout');

    expect(sessionState).toEqual({ user: null, token: null, expiredUserId: '999' });
    expect(openSignIn).toHaveBeenCalledTimes(1);
  });

  test('on a background write expires the session and does not move the user', async () => {
    await signInAs(EXPIRED_MEMBER);

    await backgroundApi.POST('/auth/signout');

    expect(sessionState.expiredUserId).toBe('999');
    expect(openSignIn).not.toHaveBeenCalled();
  });

  test('on a read repeats it as a guest', async () => {
    await signInAs(EXPIRED_MEMBER);

    await expect(getHealth()).resolves.toMatchObject({ status: 'ok' });
    expect(openSignIn).not.toHaveBeenCalled();
  });

  test('for a wrong password keeps the session', async () => {
    await signInAs(MEMBER);

    await api.POST('/auth/signin', { body: { email: MEMBER.email, password: 'incorrect' } });

    expect(sessionState.user).toEqual(MEMBER);
    expect(openSignIn).not.toHaveBeenCalled();
  });

  test('for an earlier token keeps the newer session', async () => {
    await signInAs(EXPIRED_MEMBER);
    overrideRoute('POST /auth/signout', async () => {
      await signInAs(MEMBER);
      return createErrorResponse(401, 'invalid_token');
    });

    await api.POST('/auth/signout');

    expect(sessionState.user).toEqual(MEMBER);
  });
});
