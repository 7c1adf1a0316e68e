import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';

import { createTestServices, type TestServices } from './createTestServices';

/**
 * Renders the whole app, opened by a link to `path`, and resolves once a screen shows.
 * It enables fake timers, which `findBy` and `waitFor` advance inside `act`.
 */
export async function renderApp(
  services: TestServices = createTestServices(),
  path = '',
): Promise<TestServices> {
  jest.useFakeTimers({ now: Date.now() });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`tarnway://${path}`);
  render(<App services={services} />);
  await waitFor(() =>
    expect([...screen.queryAllByRole('button'), ...screen.queryAllByRole('tab')]).not.toHaveLength(
      0,
    ),
  );
  return services;
}
