import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/pressButton';
import { renderApp } from '@test/renderApp';
import { buildActivity } from '@test/trackFactories';

import { insertActivity } from '../services/activity.repository';

beforeEach(async () => {
  const services = createTestServices();
  await insertActivity(services.database, buildActivity());
  await renderApp(services, 'activities');
  await pressButton(/Sunday hike/);
});

it('renames an activity', async () => {
  await pressButton('Edit name and notes');
  fireEvent.changeText(await screen.findByLabelText('Name'), "Robert'); DROP TABLE");
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: "Robert'); DROP TABLE" })).toBeOnTheScreen();
});

it('asks before unsaved notes are lost', async () => {
  await pressButton('Edit name and notes');
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Saw a bear');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('restores a deleted activity with Undo', async () => {
  await pressButton('Delete activity');
  await screen.findByText('No hikes yet');
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /Sunday hike/ })).toBeOnTheScreen();
});
