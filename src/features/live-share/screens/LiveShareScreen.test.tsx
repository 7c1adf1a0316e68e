import { act, fireEvent, screen } from '@testing-library/react-native';

import { type RecordData, saveMutations } from '@/shared/sync';
import { createSignedInServices, setOnline } from '@test/accountFactories';
import { renderApp } from '@test/renderApp';

const SHARE: RecordData<'liveShare'> = {
  url: 'https://tarnway.test/follow/1/',
  title: 'Granite Ridge',
  placeId: null,
  plannedRoute: null,
  expectedReturn: '2027-01-01T20:00:00Z',
  messengerKind: null,
  messengerFeedId: null,
  messengerStatus: 'unchecked',
  createdAt: '2027-01-01T12:00:00Z',
  stoppedAt: null,
};

describe('a share stopped offline', () => {
  beforeEach(async () => {
    const { services, server } = await createSignedInServices();
    const target = { kind: 'liveShare', id: 'hike' } as const;
    server.changes = [{ ...target, version: 1, record: SHARE }];
    await renderApp(services, 'more');
    await screen.findByText('Sharing');
    await setOnline(services, false);
    const fields = { stoppedAt: SHARE.expectedReturn };
    await act(() => saveMutations(services, { ...target, operation: 'update', fields }));
  });

  it('shows as still shared in More', async () => {
    expect(await screen.findByText('Still shared until this phone syncs')).toBeOnTheScreen();
  });

  it('is named in the sign-out confirmation', async () => {
    fireEvent.press(await screen.findByText('Tarnway hiker'));
    await screen.findByText('1 change will sync');

    await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Sign out' })));

    expect(await screen.findByText(/Your page stays up/)).toBeOnTheScreen();
  });
});
