import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { defineLocationTask } from '@/platform/backgroundLocation';
import { createPhoneServices } from '@/platform/createPhoneServices';
import { createLocationTaskHandler } from '@/startup/locationTask';

const services = createPhoneServices();

defineLocationTask(createLocationTaskHandler(services));
registerRootComponent(() => createElement(App, { services }));
