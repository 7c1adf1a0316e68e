import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createSignedInServices } from '@test/accountFactories';
import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/pressButton';
import { renderApp } from '@test/renderApp';
import { buildLine, buildPlannedRoute, simulateWalk } from '@test/walkFactories';

import { getRecorder } from '../services/recorder.service';

async function recordHike(services = createTestServices()) {
  jest.useFakeTimers();
  const fixes = simulateWalk(buildLine('0,0 0,500'));
  await getRecorder(services).startRecording(null);
  jest.setSystemTime(fixes.at(-1)!.timestampMs);
  await getRecorder(services).addFixes(fixes);
  return services;
}

it.each([
  ['Tarnway can’t use your location', { permission: { status: 'denied', isPrecise: false } }],
  ['Your location is only approximate', { permission: { status: 'granted', isPrecise: false } }],
  ['Location is switched off', { isSwitchedOn: false }],
])('explains "%s" instead of starting', async (expectedTitle, locationState) => {
  const services = createTestServices();
  Object.assign(services.location, locationState);
  await renderApp(services, 'record');
  await pressButton('Start hike');

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(services.backgroundLocation.startUpdates).not.toHaveBeenCalled();
});

it('offers to save a hike after a reboot', async () => {
  const previousServices = await recordHike();
  await previousServices.backgroundLocation.stopUpdates();
  await renderApp(createTestServices(previousServices), 'record');
  await pressButton('Finish and save');
  await pressButton('Save');

  expect(await screen.findByText(/Recorded on this phone/)).toBeOnTheScreen();
});

it('keeps the typed notes when the hike is resumed', async () => {
  await renderApp(await recordHike(), 'record');
  await pressButton('Stop');
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Saw a bear');
  await pressButton('Resume');
  await pressButton('Stop');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Saw a bear');
});

it('discards a hike only after a confirmation', async () => {
  await renderApp(await recordHike(), 'record');
  await pressButton('Stop');
  await pressButton('Discard');
  await pressButton('Discard hike');

  expect(await screen.findByText('Ready when you are')).toBeOnTheScreen();
});

it('follows the recorded track with Back to start', async () => {
  await renderApp(await recordHike(), 'record');
  await pressButton('Hike options');
  await pressButton(/Back to start/);

  expect(await screen.findByText('0% · 0.3 mi to go')).toBeOnTheScreen();
});

it.each([
  ['with an unknown climb', '09:00', [], 'Climb unknown: allow longer'],
  ['that ends before dawn', '03:00', [2000, 2000], 'Finishing before sunrise'],
])('promises no daylight on a hike %s', async (_name, time, profile, expectedText) => {
  jest.useFakeTimers({ now: Date.parse(`2026-09-12T${time}-06:00`) });
  const services = createTestServices();
  const route = buildPlannedRoute(buildLine('0,0 0,5000'), { profile });
  await getRecorder(services).startRecording(route);
  await getRecorder(services).addFixes(simulateWalk(buildLine('0,0 0,10')));
  await renderApp(services, 'record');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('during a shared hike', () => {
  beforeEach(async () => {
    const { services } = await createSignedInServices();
    await renderApp(await recordHike(services), 'record');
    await pressButton('Share hike');
    await pressButton('Start sharing');
    await screen.findByText('You’re sharing this hike');
    await pressButton('Back');
  });

  it('leads back to the share once the hike is saved', async () => {
    await pressButton('Stop');
    await pressButton('Save');
    await pressButton('View');

    expect(await screen.findByText('You’re sharing this hike')).toBeOnTheScreen();
  });

  it('keeps Check in when little of the map is visible', () => {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), height: 700 } }));

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });
});
