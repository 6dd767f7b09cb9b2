import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStore, UploadRequest, UploadResponse } from '@/platform/types';

import { deviceSettings } from './device';

type Bytes = Uint8Array<ArrayBuffer>;

const store = createStore('preview-files', 'files');

async function readBytes(path: string): Promise<Bytes | null> {
  return (await get<Bytes>(path, store)) ?? null;
}

function getDirectoryRange(directory: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
}

export const fileStore: FileStore = {
  readBytes,
  getSize: async (path) => (await readBytes(path))?.length ?? null,
  getFreeBytes: async () => deviceSettings.freeBytes,

  async readText(path) {
    const bytes = await readBytes(path);
    return bytes && new TextDecoder().decode(bytes);
  },

  async readBase64(path) {
    const bytes = await readBytes(path);
    return bytes && btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async getDisplayUri(path) {
    const bytes = await readBytes(path);
    return bytes && URL.createObjectURL(new Blob([bytes]));
  },

  write: (path, content) =>
    set(
      path,
      typeof content === 'string' ? new TextEncoder().encode(content) : content.slice(),
      store,
    ),

  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await set(path, new Uint8Array(await response.arrayBuffer()), store);
  },

  list: (directory) =>
    store('readonly', async (files) => {
      const range = getDirectoryRange(directory);
      const [paths, contents] = await Promise.all([
        promisifyRequest(files.getAllKeys(range)),
        promisifyRequest<Bytes[]>(files.getAll(range)),
      ]);
      return paths.map((path, index) => ({
        path: String(path),
        sizeBytes: contents[index].length,
      }));
    }),

  async remove(path) {
    await del(path, store);
    await store('readwrite', (files) => promisifyRequest(files.delete(getDirectoryRange(path))));
  },
};

/** Uses XMLHttpRequest because a browser's fetch reports no upload progress. */
export async function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  const bytes = await readBytes(request.filePath);
  if (!bytes) throw new Error(`filePath "${request.filePath}" does not exist.`);
  request.signal.throwIfAborted();

  const form = new FormData();
  Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([bytes], { type: request.mimeType }), 'upload');

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress(loaded / total);
    xhr.onload = () => {
      const headerLines = xhr.getAllResponseHeaders().split('\r\n').filter(Boolean);
      const headers = Object.fromEntries(headerLines.map((line) => line.split(': ')));
      resolve({ status: xhr.status, body: xhr.responseText, headers });
    };
    xhr.onerror = () => reject(new Error('The upload failed.'));
    xhr.onabort = () => reject(new Error('The upload was aborted.'));
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}
