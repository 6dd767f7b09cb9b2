import { screen } from 'expo-router/testing-library';

import { removeThumbnailsExcept, storeThumbnail } from '@/media/thumbnails';
import { photoMediaWrite } from '@/media/writes';
import { getQueuedWrites } from '@/sync/hooks/useQueue';

import { MEMBER, OTHER_MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { createMedia, media } from '../../dev/memory-server/routes/media';
import { chooseMenuAction, pressButton } from '../support/contributions';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline, goOnline, overrideRoute } from '../support/network';
import { advanceTime, renderApp } from '../support/render';

const PHOTO = { uri: 'file:///cache/a', width: 10, height: 10, sizeBytes: 1, mimeType: null };

const openForm = () => renderApp('/places/1/add-photo', { user: MEMBER });
const listUploadFiles = () => fakeAdapters.fileStore.list('uploads');

async function postPhoto(): Promise<void> {
  await pressButton('Choose from gallery');
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressButton('Post photo');
}

test('a picked photo is downscaled, uploaded, shown, and its copy deleted', async () => {
  await openForm();

  await postPhoto();

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(fakeAdapters.photoPicker.downscaleToJpeg).toHaveBeenCalledWith(expect.anything(), 2048);
  expect(await listUploadFiles()).toEqual([]);
});

test.each([
  ['Take a photo', /needs the camera/],
  ['Choose from gallery', /needs access to your photos/],
])('a denied permission for "%s" is explained', async (buttonName, expectedMessage) => {
  fakeAdapters.photoPicker.pick.mockResolvedValue({ status: 'denied', canAskAgain: false });
  await openForm();

  await pressButton(buttonName);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test.each([
  [{ sizeBytes: 10 * 1024 * 1024 + 1 }, /over 10 MB/],
  [{ mimeType: 'image/png' }, /Only JPEG and HEIC/],
])('a photo with %o is refused', async (fields, expectedMessage) => {
  const photo = { ...PHOTO, ...fields };
  fakeAdapters.photoPicker.pick.mockResolvedValue({ status: 'picked', photo });
  await openForm();

  await pressButton('Choose from gallery');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await listUploadFiles()).toEqual([]);
});

test('a photo picked while Android destroyed the activity is recovered', async () => {
  fakeAdapters.photoPicker.getPendingPhoto.mockResolvedValue(PHOTO);

  await openForm();

  expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('an upload stops after three retries, and Retry sends it', async () => {
  const restoreRoute = overrideRoute('POST /media', () => createErrorResponse(503, 'unavailable'));
  await openForm();
  await postPhoto();

  await advanceTime(60_000);

  expect(screen.getByText('Upload failed – retry')).toBeOnTheScreen();
  expect(fakeAdapters.uploadFile).toHaveBeenCalledTimes(4);
  restoreRoute();
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('time offline uses no retry', async () => {
  await openForm();
  goOffline();
  await postPhoto();
  await advanceTime(60_000);

  goOnline();

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(fakeAdapters.uploadFile).toHaveBeenCalledTimes(1);
});

test('a queued photo has a relative path, so the documents directory can move', async () => {
  await openForm();
  goOffline();

  await postPhoto();

  const [{ payload }] = getQueuedWrites(photoMediaWrite);
  expect(payload.photoPath).toMatch(/^uploads\/[\w-]+\.jpg$/);
  expect(await listUploadFiles()).toMatchObject([{ path: payload.photoPath }]);
});

test('removing a chosen photo deletes its copy', async () => {
  await openForm();
  await pressButton('Choose from gallery');

  await pressButton('Remove photo');

  expect(await listUploadFiles()).toEqual([]);
});

test('the viewer shows the caption and author', async () => {
  media.push(createMedia(OTHER_MEMBER, '1', { kind: 'photo', caption: 'The inner cove' }));
  await renderApp('/places/1');

  await pressButton('Photo 1 of 1');

  expect(screen.getByTestId('photo-viewer')).toHaveTextContent(/The inner cove.*Ben Sample/);
});

test('deleting a photo in the viewer closes it', async () => {
  media.push(createMedia(MEMBER, '1', { kind: 'photo' }));
  await renderApp('/places/1', { user: MEMBER });
  await pressButton('Photo 1 of 1');

  await chooseMenuAction('More options', 'Delete');

  expect(screen.queryByTestId('photo-viewer')).not.toBeOnTheScreen();
  expect(media).toHaveLength(0);
});

test('only the thumbnails that are still needed stay stored', async () => {
  await Promise.all(['first', 'second'].map((key) => storeThumbnail(key)));

  await removeThumbnailsExcept(['second']);

  expect(await fakeAdapters.fileStore.list('thumbnails')).toMatchObject([
    { path: 'thumbnails/second.jpg' },
  ]);
});
