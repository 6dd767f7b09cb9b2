import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { fileStore, uploadFile } from '@/platform/native/files';

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.remove('area');
});

test('a write creates its directories and replaces earlier content', async () => {
  await fileStore.write('area/places/1.json', 'first');
  await fileStore.write('area/places/1.json', 'Göcek');

  expect(await fileStore.readText('area/places/1.json')).toBe('Göcek');
});

test('a write that fails leaves the earlier content', async () => {
  await fileStore.write('area/index.json', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(fileStore.write('area/index.json', 'second')).rejects.toThrow('No space');
  expect(await fileStore.readText('area/index.json')).toBe('first');
});

test('a missing file reads as null', async () => {
  expect(await fileStore.readBytes('area/missing')).toBeNull();
});

test('a listing has relative paths and sizes, recursively', async () => {
  await fileStore.write('area/tiles/3/4', Uint8Array.of(1, 2, 3));

  expect(await fileStore.list('area')).toEqual([{ path: 'area/tiles/3/4', sizeBytes: 3 }]);
});

test('removing a file leaves its siblings', async () => {
  await fileStore.write('area/a', 'a');
  await fileStore.write('area/b', 'b');

  await fileStore.remove('area/a');

  expect(await fileStore.list('area')).toEqual([{ path: 'area/b', sizeBytes: 1 }]);
});

test('an imported photo outlives its copy in the cache', async () => {
  const cachedFile = new File(Paths.cache, 'picked.jpg');
  cachedFile.write('photo');

  await fileStore.importFile(cachedFile.uri, 'area/photo.jpg');
  cachedFile.delete();

  expect(await fileStore.readText('area/photo.jpg')).toBe('photo');
});

test('a queued photo uploads as multipart after the documents directory has moved', async () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/'));
  const response = { status: 201, body: '{}', headers: {} };
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue(response);

  await uploadFile({
    url: 'https://api.example.com/media',
    method: 'POST',
    filePath: 'area/photo.jpg',
    mimeType: 'image/jpeg',
    fields: { placeId: '1' },
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });

  expect(upload.mock.contexts[0].uri).toBe('file:///moved/area/photo.jpg');
  expect(upload.mock.lastCall![1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: { placeId: '1' },
  });
});
