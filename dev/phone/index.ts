// The phone build's services, with some of them replaced by fakes for development.
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { createElement } from 'react';

import { App } from '@/App';
import { getRecorder } from '@/features/recording';
import { defineLocationTask } from '@/platform/backgroundLocation';
import { createPhoneServices } from '@/platform/createPhoneServices';
import type { Services } from '@/shared/services';
import { createFakeDeviceSync } from '@test/fakeDeviceSync';

import { createFakeNotifier } from '../fakes/fakeNotifier';

const phoneServices = createPhoneServices();
const notifier = createFakeNotifier(phoneServices.notifier);
const services: Services = {
  ...phoneServices,
  notifier,
  deviceSync: createFakeDeviceSync(phoneServices.network, phoneServices.deviceSync),
};

void registerDevMenuItems([
  { name: 'Send a test message', callback: () => notifier.emitTestMessage() },
]);
defineLocationTask((fixes) => getRecorder(services).addFixes(fixes));
registerRootComponent(() => createElement(App, { services }));
