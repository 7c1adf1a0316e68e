// The phone build's services, for replacing some of them with fakes during development.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createPhoneServices } from '@/platform/createPhoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
