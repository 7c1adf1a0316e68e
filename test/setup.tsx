import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mockBottomSheet'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
// The test renderer performs no layout.
jest.mock('@/shared/hooks/useLayoutSize', () => {
  const size = { width: 390, height: 300 };
  return { useLayoutSize: () => [size, () => undefined] };
});

// @exodus/bytes detects the platform once. A global Buffer, which Hermes lacks, would make it
// mistake Expo's UTF-8-only TextDecoder for Node's.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/base64.js');
globalThis.Buffer = nodeBuffer;

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
afterEach(() => void jest.useRealTimers());
