import { NetworkError } from '@/api/errors';
import { startInactivityTimeout } from '@/api/inactivityTimeout';

export const REQUEST_TIMEOUT_MS = 10_000;
const NULL_BODY_STATUSES = [204, 205, 304];

export async function readChunks(
  response: Response,
  onChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  const reader = response.body?.getReader();
  if (!reader) return;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    onChunk(result.value);
  }
}

function createBufferedResponse({ status, headers }: Response, chunks: Uint8Array[]): Response {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  // React Native's Response decodes a binary body as Latin-1, so text is decoded here.
  const isText = /json|^text\//.test(headers.get('Content-Type') ?? '');
  const body = isText ? new TextDecoder().decode(bytes) : bytes.buffer;
  // An empty tile keeps its buffer: without one, `arrayBuffer()` goes through a native Blob.
  return new Response(NULL_BODY_STATUSES.includes(status) ? null : body, { status, headers });
}

/**
 * Fetches a whole response, and throws NetworkError when no byte arrives for REQUEST_TIMEOUT_MS.
 * The timeout restarts with each chunk, so a large download can finish on a slow link.
 */
export async function fetchWithTimeout(request: Request): Promise<Response> {
  const timeout = startInactivityTimeout(REQUEST_TIMEOUT_MS, request.signal);
  try {
    const response = await fetch(request, { signal: timeout.signal });
    timeout.restart();
    const chunks: Uint8Array[] = [];
    await readChunks(response, (chunk) => {
      chunks.push(chunk);
      timeout.restart();
    });
    return createBufferedResponse(response, chunks);
  } catch (cause) {
    if (request.signal.aborted) throw cause;
    const reason = timeout.signal.aborted ? `timed out after ${REQUEST_TIMEOUT_MS} ms` : 'failed';
    throw new NetworkError(`The ${request.method} request ${reason}.`, { cause });
  } finally {
    timeout.stop();
  }
}
