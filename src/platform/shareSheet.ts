import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/shared/services';

import { getFile } from './fileStore';

export const shareSheet: ShareSheet = {
  // expo-sharing accepts local files only.
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: (path, { mimeType, uti }) => shareAsync(getFile(path).uri, { mimeType, UTI: uti }),
};
