import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSessionStore, saveMutations } from '@/shared/sync';
import {
  buildMapCreation,
  createSignedInServices,
  mockRecordServer,
  SESSION,
  setOnline,
} from '@test/accountFactories';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildLocationFix, buildPlace } from '@test/placeFactories';
import { renderApp } from '@test/renderApp';

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  // The handler's promise is not awaited, because it may be waiting for a confirmation.
  await act(async () => void fireEvent.press(button));
}

function renderPlace(services: TestServices) {
  services.api.onGet('/places/granite-ridge/').reply(200, buildPlace());
  return renderApp(services, 'places/granite-ridge');
}

async function writeReview(services: TestServices) {
  await renderPlace(services);
  await pressButton('Add review');
  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText(/What should others know/), 'Icy near the top');
}

it('resumes a bookmark after sign-in with a pasted code', async () => {
  const services = createTestServices();
  const server = mockRecordServer(services);
  services.api.onPost('/sign-in-codes/').reply(204);
  services.api
    .onPost('/sessions/', expect.objectContaining({ code: '123456' }))
    .reply(201, SESSION);
  await renderPlace(services);

  await pressButton('Bookmark Granite Ridge');
  fireEvent.changeText(await screen.findByLabelText('Email'), SESSION.email);
  await pressButton('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');

  await waitFor(() => expect(server.confirmedRequests).toEqual(['put /bookmarks/granite-ridge/']));
});

it('shows a refused review with the message of the server', async () => {
  const { services, server } = await createSignedInServices();
  server.overrideReply = () => [400, { detail: 'Reviews are closed.' }];
  await writeReview(services);

  await pressButton('Post review');

  expect(await screen.findByText('Reviews are closed.')).toBeOnTheScreen();
  expect(await screen.findByText('Icy near the top')).toBeOnTheScreen();
});

it('asks before discarding a typed review', async () => {
  await writeReview((await createSignedInServices()).services);

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks before signing out with unsent changes', async () => {
  const { services } = await createSignedInServices();
  await setOnline(services, false);
  await renderApp(services, 'account');
  await act(() => saveMutations(services, buildMapCreation()));
  await screen.findByText('1 change will sync');

  await pressButton('Sign out');

  expect(await screen.findByText(/You have 1 unsent change\./)).toBeOnTheScreen();
});

it('opens a dismissible sign-in on a 401', async () => {
  const { services } = await createSignedInServices();
  services.api.onGet('/changes/').reply(401);
  await renderApp(services, 'more');
  await screen.findByText('You’ve been signed out');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('asks before discarding a drawn area after the session has ended', async () => {
  const { services } = await createSignedInServices();
  await renderApp(services, 'my-maps');
  await act(() => saveMutations(services, buildMapCreation()));
  await pressButton(/Nothing marked yet/);
  await pressButton('Draw area');
  fireEvent(screen.getByTestId('map'), 'press', { position: [-110, 43], features: [] });
  act(() => getSessionStore(services).setState({ session: null }));
  await screen.findByText('Sign in to open this map');

  await pressButton('Back');

  expect(await screen.findByText('What you drew hasn’t been saved.')).toBeOnTheScreen();
});

it('says that the length of a bookmarked trail is one way', async () => {
  const { services } = await createSignedInServices();
  await renderPlace(services);
  await pressButton('Bookmark Granite Ridge');
  await pressButton('Back');

  fireEvent.press(await screen.findByRole('tab', { name: 'Saved' }));

  expect(await screen.findByText('1.4 mi one way')).toBeOnTheScreen();
});

it('opens the subject of a notifier message', async () => {
  const services = await renderApp((await createSignedInServices()).services, 'more');

  act(() => services.notifier.emitTestMessage({ text: 'A site opened up', path: '/alerts' }));
  await pressButton('View');

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

describe('a share started offline', () => {
  let services: TestServices;

  beforeEach(async () => {
    ({ services } = await createSignedInServices());
    await setOnline(services, false);
    await renderApp(services, 'follow-my-hike');
    await pressButton('Start sharing');
    await screen.findByText('No one can follow you yet');
  });

  it('opens the share sheet only once it has a link', async () => {
    expect(services.shareSheet.shareText).not.toHaveBeenCalled();

    await setOnline(services, true);

    await screen.findByText('You’re sharing this hike');
    expect(services.shareSheet.shareText.mock.calls).toEqual([
      [expect.stringContaining('/follow/1/')],
    ]);
  });

  it('sends a queued check-in with its original time', async () => {
    act(() => services.location.emitFix(buildLocationFix()));
    await pressButton('Check in');
    await pressButton('Send check-in');
    await screen.findByText(/Followers can’t see it yet/);
    const reconnectionTimeMs = Date.now();

    await setOnline(services, true);

    await screen.findByText('Checked in. Your followers can see it.');
    const { at, point } = JSON.parse(services.api.history.put.at(-1)?.data);
    expect(Date.parse(at)).toBeLessThanOrEqual(reconnectionTimeMs);
    expect(point.coordinates).toEqual([-110, 43]);
  });
});
