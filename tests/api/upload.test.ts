import { NetworkError } from '@/api/errors';
import { UPLOAD_STALL_TIMEOUT_MS, uploadPhoto } from '@/api/upload';

import { fakeAdapters } from '../support/fakeAdapters';

const UPLOAD = { path: '/media', filePath: 'uploads/photo.jpg' } as const;

/** Simulates an upload that reports progress at each of `progressTimesMs`. */
function simulateUpload(progressTimesMs: number[], responseTimeMs: number): void {
  fakeAdapters.uploadFile.mockImplementation(
    ({ signal, onProgress }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('aborted')));
        progressTimesMs.forEach((time) => setTimeout(onProgress, time, time / responseTimeMs));
        setTimeout(resolve, responseTimeMs, { status: 201, body: '{"id":"7"}', headers: {} });
      }),
  );
}

beforeEach(() => jest.useFakeTimers());

test('a slow upload that makes progress has no time limit', async () => {
  simulateUpload([50_000, 100_000, 150_000], 200_000);
  const result = uploadPhoto(UPLOAD);

  await jest.advanceTimersByTimeAsync(200_000);

  expect(await result).toEqual({ id: '7' });
});

test('an upload that stalls is a network failure', async () => {
  simulateUpload([], 200_000);
  const result = uploadPhoto(UPLOAD).catch((error) => error);

  await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(NetworkError);
});

test('an error status is an ApiError, although the native upload resolves', async () => {
  const body = JSON.stringify({ code: 'rate_limited', message: 'Too many uploads' });
  fakeAdapters.uploadFile.mockResolvedValue({ status: 429, body, headers: { 'retry-after': '9' } });

  await expect(uploadPhoto(UPLOAD)).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 9,
  });
});
