import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';

it('goes back to the tabs from a screen that a link launched the app on', async () => {
  await renderApp(createTestServices(), 'privacy');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});
