import { setIsOnline } from '@/api/connectivity';

import { memoryServer } from '../../dev/memory-server/app';

type Responder = (request: Request) => Response | Promise<Response>;

export type SentRequest = {
  method: string;
  path: string;
  url: URL;
  headers: Headers;
  body: unknown;
};

const overrides = new Map<string, Responder>();
let linkState: 'up' | 'down' | 'stalled' = 'up';

/** Every request of the running test, oldest first. */
export const sentRequests: SentRequest[] = [];

/** A response that never arrives, for loading states and timeouts. */
export const neverRespond: Responder = () => new Promise(() => {});

/** Answers `route`, such as `GET /places/1`, with `respond`. Returns the function that undoes it. */
export function overrideRoute(route: string, respond: Responder): () => void {
  overrides.set(route, respond);
  return () => void overrides.delete(route);
}

/** Changes the link without telling the app: `down` fails requests and `stalled` never answers. */
export function setLinkState(state: typeof linkState): void {
  linkState = state;
}

export function goOffline(): void {
  setLinkState('down');
  setIsOnline(false);
}

export function goOnline(): void {
  setLinkState('up');
  setIsOnline(true);
}

export function resetNetwork(): void {
  overrides.clear();
  sentRequests.length = 0;
  goOnline();
}

async function respondTo(request: Request): Promise<Response> {
  const url = new URL(request.url);
  const isJson = request.headers.get('Content-Type')?.includes('json');
  const { method, headers } = request;
  const body = isJson ? await request.clone().json() : undefined;
  sentRequests.push({ method, path: url.pathname, url, headers: new Headers(headers), body });

  if (linkState === 'down') throw new Error('The network request failed.');
  if (linkState === 'stalled') return neverRespond(request);
  return (overrides.get(`${method} ${url.pathname}`) ?? memoryServer.fetch)(request);
}

/** A `fetch` that calls the in-memory server without a socket, and aborts as a real one does. */
export async function fetchFromMemory(
  input: RequestInfo | URL,
  { signal, ...init }: RequestInit = {},
): Promise<Response> {
  const request = input instanceof Request ? input : new Request(String(input), init);
  const aborted = new Promise<never>((_, reject) => {
    const rejectAsAborted = () => reject(new Error('The request was aborted.'));
    if (signal?.aborted) rejectAsAborted();
    signal?.addEventListener('abort', rejectAsAborted);
  });
  const response = await Promise.race([aborted, respondTo(request)]);

  const reader = response.body?.getReader();
  if (!reader) return response;
  const abortableBody = new ReadableStream({
    async pull(controller) {
      const { done, value } = await Promise.race([aborted, reader.read()]);
      if (done) controller.close();
      else controller.enqueue(value);
    },
  });
  return new Response(abortableBody, response);
}
