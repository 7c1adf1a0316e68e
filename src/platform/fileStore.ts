import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, StoredPath } from '@/shared/services';

/** `Paths.join` leaves brackets, `|` and `^` unencoded, and Android's `java.net.URI` rejects them. */
function buildUri(path: StoredPath): string {
  const [root, ...segments] = path.split('/');
  const uri = Paths.join(root === 'cache' ? Paths.cache : Paths.document, ...segments);
  return uri.replace(/[[\]|^]/g, encodeURIComponent);
}

export function getFile(path: StoredPath): File {
  return new File(buildUri(path));
}

export function getDirectory(path: StoredPath): Directory {
  return new Directory(buildUri(path));
}

function prepareDestination(path: StoredPath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) file.delete();
  return file;
}

export const fileStore: FileStore = {
  writeFile: async (path, content) => prepareDestination(path).write(content),
  importFile: async (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path)),
  readFile: async (path) => getFile(path).bytes(),
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
  resolveUri: async (path) => getFile(path).uri,
  getDirectoryUrl: (path) => getDirectory(path).uri.replace(/\/$/, ''),
  getDiskSpace: async () => ({
    freeBytes: Paths.availableDiskSpace,
    totalBytes: Paths.totalDiskSpace,
  }),
};
