import { Buffer } from 'node:buffer';

import type { FileStore } from '@/platform/types';

export function createFakeFileStore(): FileStore {
  const files = new Map<string, Buffer>();
  const listEntries = (directory: string) =>
    [...files].filter(([path]) => path.startsWith(`${directory}/`));

  return {
    readText: async (path) => files.get(path)?.toString() ?? null,
    readBytes: async (path) => (files.has(path) ? Uint8Array.from(files.get(path)!) : null),
    readBase64: async (path) => files.get(path)?.toString('base64') ?? null,
    write: async (path, content) => void files.set(path, Buffer.from(content)),
    importFile: async (sourceUri, path) => void files.set(path, Buffer.from(sourceUri)),
    list: async (directory) =>
      listEntries(directory).map(([path, content]) => ({ path, sizeBytes: content.length })),
    getSize: async (path) => files.get(path)?.length ?? null,
    getFreeBytes: async () => 8 * 1024 ** 3,
    getDisplayUri: async (path) => (files.has(path) ? `file:///documents/${path}` : null),

    async remove(path) {
      files.delete(path);
      listEntries(path).forEach(([childPath]) => files.delete(childPath));
    },
  };
}
