import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker, StoredPath } from '@/shared/services';

import { getDirectory, getFile } from './fileStore';

export const filePicker: FilePicker = {
  async pickFiles(directory) {
    // Neither platform has a reliable type for GPX, TCX or FIT, so a filter would hide them.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: true,
    });
    getDirectory(directory).create({ intermediates: true, idempotent: true });
    return Promise.all(
      (assets ?? []).map(async ({ name, uri }, index) => {
        const path: StoredPath = `${directory}/${index}`;
        await new File(uri).move(getFile(path));
        return { name, path };
      }),
    );
  },
};
