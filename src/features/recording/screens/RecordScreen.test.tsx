import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/pressButton';
import { renderApp } from '@test/renderApp';
import { buildLine, simulateWalk } from '@test/walkFactories';

import { getRecorder } from '../services/recorder.service';

async function recordHike() {
  const services = createTestServices();
  await getRecorder(services).startRecording(null);
  await getRecorder(services).addFixes(simulateWalk(buildLine('0,0 0,500')));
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
