import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore, StoredPath } from '@/shared/services';

import { deviceStore } from './deviceStore';

export const STORED_FILE_ORIGIN = 'stored://files';
const SIMULATED_DISK_BYTES = 64e9;
const store = createStore('files', 'files');

async function readBlob(path: StoredPath): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`File does not exist: ${path}`);
  return blob;
}

export const browserFileStore: FileStore = {
  writeFile: (path, content) => set(path, new Blob([content as BlobPart]), store),
  importFile: async (sourceUri, path) => set(path, await (await fetch(sourceUri)).blob(), store),
  readFile: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  getFileSize: async (path) => (await get<Blob>(path, store))?.size ?? null,
  deleteFile: (path) => del(path, store),
  async deleteDirectory(path) {
    const paths = await keys<string>(store);
    await delMany(
      paths.filter((storedPath) => storedPath.startsWith(`${path}/`)),
      store,
    );
  },
  resolveUri: async (path) => URL.createObjectURL(await readBlob(path)),
  getDirectoryUrl: (path) => `${STORED_FILE_ORIGIN}/${path}`,
  getDiskSpace: async () => ({
    freeBytes: deviceStore.getState().freeDiskBytes,
    totalBytes: SIMULATED_DISK_BYTES,
  }),
};
