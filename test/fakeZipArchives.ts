import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, FileStore, ZipArchives } from '@/shared/services';

/** Stands in for react-native-zip-archive in tests and in the browser preview. */
export function createFakeZipArchives(
  files: Pick<FileStore, 'readFile' | 'writeFile'>,
): ZipArchives {
  return {
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await files.readFile(archivePath), {
        filter({ name, originalSize }) {
          if (!name.endsWith('/'))
            entries.push({ path: name, sizeBytes: originalSize, isEncrypted: false });
          return false;
        },
      });
      return entries;
    },
    async extractEntry(archivePath, entryPath, outputDirectory) {
      const contents = unzipSync(await files.readFile(archivePath), {
        filter: ({ name }) => name === entryPath,
      });
      await files.writeFile(`${outputDirectory}/${entryPath}`, contents[entryPath]!);
    },
    async createArchive(filePaths, archivePath) {
      const contents: Record<string, Uint8Array> = {};
      for (const path of filePaths)
        contents[path.slice(path.lastIndexOf('/') + 1)] = await files.readFile(path);
      await files.writeFile(archivePath, zipSync(contents));
    },
  };
}
