import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBackButton } from './useAndroidBackButton';

it('leaves the back button with a dialog when the sheet under it renders again', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const closeDialog = jest.fn();
  const sheet = renderHook(useAndroidBackButton, { initialProps: jest.fn() });
  renderHook(useAndroidBackButton, { initialProps: closeDialog });

  sheet.rerender(jest.fn());
  const newestListener = addEventListener.mock.lastCall?.[1] as () => void;
  newestListener();

  expect(closeDialog).toHaveBeenCalled();
});
