import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import * as ImagePicker from 'expo-image-picker';
import { setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { ServicesContext } from '@/shared/services';
import { createTestServices } from '@test/createTestServices';

import { createAccountServices } from './accountServices';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const services = createAccountServices(createTestServices());

it('stores items so that they can be read while the phone is locked', async () => {
  await services.secureStore.writeItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it('returns no photos when the picker is canceled', async () => {
  expect(await services.photoPicker.pickFromLibrary(3)).toEqual([]);
});

it('asks the picker for a format that the server reads', async () => {
  await services.photoPicker.pickFromLibrary(3);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

it('reports a denied camera permission', async () => {
  expect(await services.photoPicker.takePhoto()).toBe('permissionDenied');
});

it('reports the date chosen in the system picker', () => {
  const onChange = jest.fn();
  const chosenDate = new Date(2027, 5, 18);
  render(
    <ServicesContext value={createTestServices()}>
      <services.DateTimePicker label="Arrive" mode="date" value={new Date()} onChange={onChange} />
    </ServicesContext>,
  );
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button', { name: /^Arrive, / }));

  const picker = (
    Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker
  ) as jest.Mock;
  picker.mock.lastCall[0].onValueChange({}, chosenDate);

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});

it('delivers a notice once across polls', async () => {
  jest.useFakeTimers();
  new MockAdapter(axios)
    .onGet()
    .reply(200, [{ id: 1, text: 'Site 4 opened up', placeId: 'aspen' }]);
  const listener = jest.fn();
  services.notifier.onMessage(listener);

  const unregister = services.notifier.register('token');
  await jest.advanceTimersByTimeAsync(180_000);
  unregister();

  expect(listener.mock.calls).toEqual([[{ text: 'Site 4 opened up', path: '/places/aspen' }]]);
});
