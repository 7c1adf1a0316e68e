import type { ComponentType } from 'react';

import type { Unsubscribe } from './coreServices';

/** The keychain on iOS and the keystore on Android. */
export interface SecureStore {
  readItem(key: string): Promise<string | null>;
  writeItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** Both methods resolve to temporary URIs, and to none if the user cancels. */
export interface PhotoPicker {
  pickFromLibrary(maxCount: number): Promise<string[]>;
  takePhoto(): Promise<string[] | 'permissionDenied'>;
}

export interface DateTimePickerProps {
  /** For screen readers. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives `value` with only the part that `mode` names changed. */
  onChange: (value: Date) => void;
}

export interface NotifierMessage {
  text: string;
  /** The app link of the message's subject, such as `/places/upper-pines`. */
  path: string;
}

/** Delivers the server's messages for the signed-in user. */
export interface Notifier {
  /** Starts delivery for the account that `sessionToken` belongs to. */
  register(sessionToken: string): Unsubscribe;
  onMessage(listener: (message: NotifierMessage) => void): Unsubscribe;
}

/** Native capabilities for sign-in and users' content. */
export interface AccountServices {
  secureStore: SecureStore;
  photoPicker: PhotoPicker;
  notifier: Notifier;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
