import type { AccountServices, CoreServices } from '@/shared/services';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import { photoPicker } from './photoPicker';
import { createPollingNotifier } from './pollingNotifier';
import { secureStore } from './secureStore';

export function createAccountServices(core: CoreServices): AccountServices {
  return {
    secureStore,
    photoPicker,
    notifier: createPollingNotifier(core),
    DateTimePicker: NativeDateTimePicker,
  };
}
