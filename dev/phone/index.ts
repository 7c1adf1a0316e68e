// The phone build's services, with some of them replaced by fakes for development.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getRecorder } from '@/features/recording';
import { defineLocationTask } from '@/platform/backgroundLocation';
import { createPhoneServices } from '@/platform/createPhoneServices';
import type { Services } from '@/shared/services';
import { createFakeDeviceSync } from '@test/fakeDeviceSync';

const phoneServices = createPhoneServices();
const services: Services = {
  ...phoneServices,
  deviceSync: createFakeDeviceSync(phoneServices.network, phoneServices.deviceSync),
};

defineLocationTask((fixes) => getRecorder(services).addFixes(fixes));
registerRootComponent(() => createElement(App, { services }));
