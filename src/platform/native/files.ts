import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { FileStore, StoredFile, UploadRequest, UploadResponse } from '@/platform/types';

function findFile(path: string): File | null {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listFiles(directoryPath: string): StoredFile[] {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof File ? [{ path, sizeBytes: entry.size }] : listFiles(path);
  });
}

export const fileStore: FileStore = {
  readText: async (path) => findFile(path)?.text() ?? null,
  readBytes: async (path) => findFile(path)?.bytes() ?? null,
  readBase64: async (path) => findFile(path)?.base64() ?? null,
  getSize: async (path) => findFile(path)?.size ?? null,
  getDisplayUri: async (path) => findFile(path)?.uri ?? null,
  getFreeBytes: async () => Paths.availableDiskSpace,
  list: async (directory) => listFiles(directory),

  async write(path, content) {
    // Every step is synchronous, so concurrent writes cannot interleave on the temporary file.
    const temporaryFile = new File(Paths.cache, 'file-store.partial');
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(content);
    temporaryFile.moveSync(prepareDestination(path), { overwrite: true });
  },

  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },

  async remove(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
    else findFile(path)?.delete();
  },
};

export function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  return new File(Paths.document, request.filePath).upload(request.url, {
    httpMethod: request.method,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: request.mimeType,
    parameters: request.fields,
    headers: request.headers,
    signal: request.signal,
    // An iOS background session waits for a connection instead of failing, which stalls the queue.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) =>
      request.onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
}
