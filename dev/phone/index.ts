// The phone build's services, with some of them replaced by fakes for development.
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { createElement } from 'react';

import { App } from '@/App';
import { defineLocationTask } from '@/platform/backgroundLocation';
import { createPhoneServices } from '@/platform/createPhoneServices';
import type { Services } from '@/shared/services';
import { createLocationTaskHandler } from '@/startup/locationTask';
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
defineLocationTask(createLocationTaskHandler(services));
registerRootComponent(() => createElement(App, { services }));
