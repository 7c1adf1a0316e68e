import type { Notifier, NotifierMessage } from '@/shared/services';

const TEST_MESSAGE: NotifierMessage = { text: 'This is a test message.', path: '/alerts' };

export interface FakeNotifier extends Notifier {
  emitTestMessage(message?: NotifierMessage): void;
}

/** Emits test messages on request, beside the messages of `realNotifier`. */
export function createFakeNotifier(realNotifier?: Notifier): FakeNotifier {
  const listeners = new Set<(message: NotifierMessage) => void>();
  const emitMessage = (message = TEST_MESSAGE): void =>
    listeners.forEach((listener) => listener(message));
  realNotifier?.onMessage(emitMessage);
  return {
    register: (sessionToken) => realNotifier?.register(sessionToken) ?? (() => undefined),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitTestMessage: emitMessage,
  };
}
