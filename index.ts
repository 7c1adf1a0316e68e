import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getRecorder } from '@/features/recording';
import { defineLocationTask } from '@/platform/backgroundLocation';
import { createPhoneServices } from '@/platform/createPhoneServices';

const services = createPhoneServices();

defineLocationTask((fixes) => getRecorder(services).addFixes(fixes));
registerRootComponent(() => createElement(App, { services }));
