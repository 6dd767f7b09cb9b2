import AsyncStorage from '@react-native-async-storage/async-storage';

import { NetworkError } from '@/api/errors';
import { clearSession, sessionState, updateSessionUser } from '@/api/session';
import { discardEntry, enqueueWrite, redirectEntry, retryEntry, submitWrite } from '@/sync/actions';
import { getOwnEntries } from '@/sync/entries';
import { startWriteQueue } from '@/sync/sender';

import { MEMBER, OTHER_MEMBER, UNVERIFIED_MEMBER } from '../../dev/memory-server/accounts';
import { goOffline, goOnline } from '../support/network';
import { signInAs } from '../support/session';
import {
  createApiError,
  editWrite,
  getSentTexts,
  noteWrite,
  sendMock,
  uploadWrite,
} from './testWrites';

const HOUR_MS = 3_600_000;

let stopWriteQueue: () => void;

beforeEach(async () => {
  sendMock.mockReset().mockResolvedValue({ id: '42' });
  await signInAs(MEMBER);
  jest.useFakeTimers();
  stopWriteQueue = startWriteQueue();
});

afterEach(() => stopWriteQueue());

async function reconnect() {
  goOnline();
  await jest.advanceTimersByTimeAsync(0);
}

describe('submitting', () => {
  it('returns the result when online', async () => {
    const outcome = await submitWrite(noteWrite, { text: 'a' });

    expect(outcome).toEqual({ status: 'sent', result: { id: '42' } });
  });

  it('stores the entry before confirming it offline', async () => {
    goOffline();

    await submitWrite(noteWrite, { text: 'written offline' });

    expect(await AsyncStorage.getItem('state:write-queue')).toContain('written offline');
  });

  it('returns a rejection to the open form and keeps no entry', async () => {
    sendMock.mockRejectedValue(createApiError(422, 'outside_coverage'));

    const outcome = await submitWrite(noteWrite, { text: 'a' });

    expect([outcome.status, getOwnEntries()]).toEqual(['rejected', []]);
  });

  it('keeps a rejected entry when its form has closed', async () => {
    sendMock.mockRejectedValue(createApiError(422, 'outside_coverage'));
    const draft = { clear: jest.fn(), save: jest.fn(), isFormOpen: () => false };

    await submitWrite(noteWrite, { text: 'a' }, { draft });

    expect(getOwnEntries()).toMatchObject([{ failure: { code: 'outside_coverage' } }]);
  });

  it('does not confirm a write that the device could not store', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    const outcome = await submitWrite(noteWrite, { text: 'a' });

    expect([outcome.status, getSentTexts()]).toEqual(['unsaved', []]);
  });
});

describe('retrying', () => {
  it('repeats the idempotency key with no connectivity event', async () => {
    sendMock.mockRejectedValueOnce(new NetworkError());

    await enqueueWrite(noteWrite, { text: 'a' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    const [first, second] = sendMock.mock.calls.map(([, attempt]) => attempt.idempotencyKey);
    expect([second, getOwnEntries()]).toEqual([first, []]);
  });

  it('fails an upload after three retries', async () => {
    sendMock.mockRejectedValue(createApiError(503, 'unavailable'));

    await enqueueWrite(uploadWrite, { text: 'a' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(sendMock).toHaveBeenCalledTimes(4);
    expect(getOwnEntries()).toMatchObject([{ failure: { code: 'retries_exhausted' } }]);
  });

  it('uses no retries while offline', async () => {
    goOffline();

    await enqueueWrite(uploadWrite, { text: 'a' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getOwnEntries()).toMatchObject([{ failedAttemptCount: 0, failure: null }]);
  });

  it('sends a rejected entry again on request', async () => {
    sendMock.mockRejectedValueOnce(createApiError(404, 'place_not_found'));
    const entryId = await enqueueWrite(noteWrite, { text: 'a' });
    await jest.advanceTimersByTimeAsync(0);

    retryEntry(entryId);
    await jest.advanceTimersByTimeAsync(0);

    expect(getOwnEntries()).toEqual([]);
  });
});

describe('order', () => {
  beforeEach(goOffline);

  it('sends later entries past a rejected one, which keeps its text and reason', async () => {
    sendMock.mockRejectedValueOnce(createApiError(404, 'place_not_found'));
    await enqueueWrite(noteWrite, { text: 'rejected' });
    await enqueueWrite(noteWrite, { text: 'accepted' });

    await reconnect();

    expect(getOwnEntries()).toMatchObject([
      { payload: { text: 'rejected' }, failure: { code: 'place_not_found' } },
    ]);
  });

  it("sends a dependent after its parent, with the server's id", async () => {
    const parentId = await enqueueWrite(noteWrite, { text: 'parent' });
    await enqueueWrite(uploadWrite, { text: 'child', parentId });

    await reconnect();

    expect(sendMock.mock.calls[1]?.[0]).toEqual({ text: 'child', parentId: '42' });
  });

  it('sends the dependents of a redirected entry to the existing resource', async () => {
    const parentId = await enqueueWrite(noteWrite, { text: 'duplicate' });
    await enqueueWrite(uploadWrite, { text: 'child', parentId });

    await redirectEntry(parentId, '7');
    await reconnect();

    expect(sendMock.mock.calls.map(([payload]) => payload.parentId)).toEqual(['7']);
  });

  it('discards dependents with their parent', async () => {
    const parentId = await enqueueWrite(noteWrite, { text: 'parent' });
    await enqueueWrite(uploadWrite, { text: 'child', parentId });

    await discardEntry(getOwnEntries()[0]!);

    expect(getOwnEntries()).toEqual([]);
  });

  it('sends text while an upload is still running', async () => {
    let finishUpload = () => {};
    const upload = new Promise<{ id: string }>((resolve) => {
      finishUpload = () => resolve({ id: '1' });
    });
    sendMock.mockReturnValueOnce(upload);
    await enqueueWrite(uploadWrite, { text: 'photo' });
    await reconnect();

    const outcome = await submitWrite(noteWrite, { text: 'note' });

    finishUpload();
    expect(outcome.status).toBe('sent');
  });

  it('folds unsent edits into one', async () => {
    await enqueueWrite(editWrite, { text: 'a' });
    await enqueueWrite(editWrite, { text: 'b' });

    await reconnect();

    expect(getSentTexts()).toEqual(['a+b']);
  });

  it('does not fold into an edit that the server may have committed', async () => {
    sendMock.mockRejectedValueOnce(new NetworkError());
    await enqueueWrite(editWrite, { text: 'a' });
    await reconnect();

    await enqueueWrite(editWrite, { text: 'b' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getSentTexts()).toEqual(['a', 'a', 'b']);
  });
});

describe('ownership', () => {
  it("never sends one member's entry as another member", async () => {
    goOffline();
    await enqueueWrite(noteWrite, { text: 'a' });
    await clearSession();
    await signInAs(OTHER_MEMBER);

    await reconnect();

    expect(getSentTexts()).toEqual([]);
  });

  it('pauses until the address is verified', async () => {
    await signInAs(UNVERIFIED_MEMBER);
    await enqueueWrite(noteWrite, { text: 'a' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(getSentTexts()).toEqual([]);

    updateSessionUser({ ...sessionState.user!, isEmailVerified: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentTexts()).toEqual(['a']);
  });
});
