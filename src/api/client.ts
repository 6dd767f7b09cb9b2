import createClient, { type Client } from 'openapi-fetch';

import { connectivityState, probeServer, setIsOnline } from '@/api/connectivity';
import { ApiError, NetworkError } from '@/api/errors';
import { fetchWithTimeout } from '@/api/fetchWithTimeout';
import type { paths } from '@/api/schema';
import { getServerUrl } from '@/api/serverUrl';
import { handleUnauthorized, sessionState } from '@/api/session';

/** Resolves the server's address per request, since the adapters are not set at import time. */
class ServerRequest extends Request {
  constructor(path: RequestInfo | URL, init?: RequestInit) {
    super(getServerUrl(String(path)), init);
  }
}

async function fetchAndTrackConnectivity(request: Request): Promise<Response> {
  try {
    if (request.method === 'GET' && !connectivityState.isOnline) {
      throw new NetworkError('The GET request was not sent because the server is unreachable.');
    }
    const response = await fetchWithTimeout(request);
    setIsOnline(true);
    return response;
  } catch (error) {
    // One failed request is not proof of a dead link, so the probe decides.
    if (error instanceof NetworkError) void probeServer();
    throw error;
  }
}

async function isTokenRefused(response: Response): Promise<boolean> {
  if (response.status !== 401) return false;
  // A wrong password is also a 401.
  return !(await response.clone().text()).includes('"invalid_credentials"');
}

async function sendRequest(request: Request, isBackground: boolean): Promise<Response> {
  const { token } = sessionState;
  if (token) request.headers.set('Authorization', `Bearer ${token}`);
  const response = await fetchAndTrackConnectivity(request);
  if (!(await isTokenRefused(response))) return response;

  const isRead = request.method === 'GET';
  handleUnauthorized(token, !isBackground && !isRead);
  if (!isRead || !token) return response;

  // Most reads are open to guests, so an expired token must not fail them.
  request.headers.delete('Authorization');
  return sendRequest(request, isBackground);
}

function createApiClient(isBackground: boolean): Client<paths> {
  return createClient<paths>({
    Request: ServerRequest,
    fetch: (request) => sendRequest(request, isBackground),
  });
}

/** For what the user does. A 401 on a write opens Sign-in. */
export const api = createApiClient(false);

/** For what the app does by itself. A 401 expires the session and never moves the user. */
export const backgroundApi = createApiClient(true);

/** Returns the data of an `api` call, or throws ApiError or NetworkError. */
export async function unwrapResponse<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) throw new ApiError(response.status, error, response.headers.get('Retry-After'));
  return data as Data;
}

export function withIdempotencyKey(key: string): Record<string, string> {
  return { 'Idempotency-Key': key };
}
