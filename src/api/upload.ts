import { withIdempotencyKey } from '@/api/client';
import { probeServer } from '@/api/connectivity';
import { ApiError, NetworkError } from '@/api/errors';
import { startInactivityTimeout } from '@/api/inactivityTimeout';
import type { paths } from '@/api/schema';
import { getServerUrl } from '@/api/serverUrl';
import { getAuthorizationHeaders, handleUnauthorized, sessionState } from '@/api/session';
import { getAdapters } from '@/platform/adapters';
import type { UploadResponse } from '@/platform/types';

/** A photo can take minutes on a slow link, so only a lack of progress times out. */
export const UPLOAD_STALL_TIMEOUT_MS = 60_000;

type PhotoUpload = {
  path: keyof paths;
  method?: 'POST' | 'PUT';
  /** The file store path of a JPEG. */
  filePath: string;
  fields?: Record<string, string>;
  idempotencyKey?: string;
  isUserInitiated?: boolean;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
};

async function sendFile(upload: PhotoUpload): Promise<UploadResponse> {
  const timeout = startInactivityTimeout(UPLOAD_STALL_TIMEOUT_MS, upload.signal);
  try {
    return await getAdapters().uploadFile({
      url: getServerUrl(upload.path),
      method: upload.method ?? 'POST',
      filePath: upload.filePath,
      mimeType: 'image/jpeg',
      fields: upload.fields ?? {},
      headers: {
        ...getAuthorizationHeaders(),
        ...(upload.idempotencyKey ? withIdempotencyKey(upload.idempotencyKey) : {}),
      },
      signal: timeout.signal,
      onProgress(fraction) {
        timeout.restart();
        upload.onProgress?.(fraction);
      },
    });
  } catch (cause) {
    if (upload.signal?.aborted) throw cause;
    void probeServer();
    throw new NetworkError(`The upload to ${upload.path} failed.`, { cause });
  } finally {
    timeout.stop();
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Sends a stored photo as multipart. Returns the body, or throws ApiError or NetworkError. */
export async function uploadPhoto<Data>(upload: PhotoUpload): Promise<Data> {
  const { token } = sessionState;
  const { status, body, headers } = await sendFile(upload);
  if (status >= 200 && status < 300) return JSON.parse(body);
  if (status === 401) handleUnauthorized(token, upload.isUserInitiated ?? false);
  throw new ApiError(status, parseJson(body), new Headers(headers).get('Retry-After'));
}
