import { listContents, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchives } from '@/shared/services';

import { getDirectory, getFile } from './fileStore';

/** react-native-zip-archive strips `file://` from a URI but does not percent-decode it. */
function getNativePath({ uri }: { uri: string }): string {
  return decodeURIComponent(uri);
}

export const zipArchives: ZipArchives = {
  async listEntries(archivePath) {
    const entries = await listContents(getNativePath(getFile(archivePath)));
    return entries
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ path, size, isEncrypted }) => ({ path, sizeBytes: size, isEncrypted }));
  },
  async extractEntry(archivePath, entryPath, outputDirectory) {
    await unzip(getNativePath(getFile(archivePath)), getNativePath(getDirectory(outputDirectory)), {
      entries: [entryPath],
    });
  },
  async createArchive(filePaths, archivePath) {
    await zip(filePaths.map(getFile).map(getNativePath), getNativePath(getFile(archivePath)));
  },
};
