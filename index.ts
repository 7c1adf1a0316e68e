import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createPhoneServices } from '@/platform/createPhoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
