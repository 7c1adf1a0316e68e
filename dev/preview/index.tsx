// The browser preview: the app on stand-in services, beside a panel that controls them.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { ServicesContext } from '@/shared/services';

import { createPreviewServices } from './createPreviewServices';
import { AccountControls } from './panel/AccountControls';
import { DeviceControls } from './panel/DeviceControls';
import { TrackControls } from './panel/TrackControls';

const services = createPreviewServices();

function Preview(): ReactNode {
  return (
    <div className="preview">
      <main className="phone">
        <App services={services} />
      </main>
      <aside className="panel">
        <h1>Dev panel</h1>
        <ServicesContext value={services}>
          <DeviceControls />
          <TrackControls />
          <AccountControls />
        </ServicesContext>
      </aside>
    </div>
  );
}

registerRootComponent(Preview);
