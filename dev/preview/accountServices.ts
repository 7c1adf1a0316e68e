import { photoPicker } from '@/platform/photoPicker';
import { createPollingNotifier } from '@/platform/pollingNotifier';
import type { AccountServices, CoreServices } from '@/shared/services';

import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { createFakeNotifier } from '../fakes/fakeNotifier';

export function createPreviewAccountServices(core: CoreServices): AccountServices {
  return {
    secureStore: {
      readItem: async (key) => localStorage.getItem(`secureStore:${key}`),
      writeItem: async (key, value) => localStorage.setItem(`secureStore:${key}`, value),
      deleteItem: async (key) => localStorage.removeItem(`secureStore:${key}`),
    },
    // In a browser, expo-image-picker opens a file chooser.
    photoPicker,
    notifier: createFakeNotifier(createPollingNotifier(core)),
    DateTimePicker: PreviewDateTimePicker,
  };
}
