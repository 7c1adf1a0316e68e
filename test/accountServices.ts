import { createElement } from 'react';
import { View } from 'react-native';

import type { AccountServices, DateTimePickerProps, PhotoPicker } from '@/shared/services';

import { createFakeNotifier } from '../dev/fakes/fakeNotifier';

/** Tests fire `change` on the element with the picker's label. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement(View, { ...props, accessibilityLabel: props.label });
}

export function createFakeAccountServices() {
  const items = new Map<string, string>();
  return {
    secureStore: {
      readItem: async (key: string) => items.get(key) ?? null,
      writeItem: async (key: string, value: string) => void items.set(key, value),
      deleteItem: async (key: string) => void items.delete(key),
    },
    photoPicker: {
      pickFromLibrary: jest.fn(async (): Promise<string[]> => []),
      takePhoto: jest.fn(async (): ReturnType<PhotoPicker['takePhoto']> => []),
    },
    notifier: createFakeNotifier(),
    DateTimePicker: FakeDateTimePicker,
  } satisfies AccountServices;
}
