import { type ReactNode, useState } from 'react';

import { useServices } from '@/shared/services';

import type { FakeNotifier } from '../../fakes/fakeNotifier';
import { getLocalUrl } from '../previewConfig';

const UPSTREAM_ACTIONS = [
  {
    label: 'Simulate a cancellation',
    host: 'www.recreation.gov',
    state: { hasCancellation: true },
    outcome: 'Watches see it within 15 minutes, or at once after: npm run manage -- poll_watches',
  },
  {
    label: 'Simulate an inReach SOS',
    host: 'share.garmin.com',
    state: { isInEmergency: true },
    outcome: 'A hike shared with any MapShare name shows it within 3 minutes.',
  },
];

/** The mail inbox, the fake notifier, and events at the stubbed providers. */
export function AccountControls(): ReactNode {
  const notifier = useServices().notifier as FakeNotifier;
  const [outcome, setOutcome] = useState('');
  return (
    <fieldset>
      <legend>Account</legend>
      <a href={getLocalUrl('inbox')} target="_blank" rel="noreferrer">
        Mail inbox, for sign-in codes and alerts
      </a>
      <button onClick={() => notifier.emitTestMessage()}>Send a test message</button>
      {UPSTREAM_ACTIONS.map((action) => (
        <button
          key={action.label}
          onClick={async () => {
            const url = `${getLocalUrl('upstreamStub')}/_state/${action.host}`;
            await fetch(url, {
              method: 'POST',
              mode: 'no-cors',
              body: JSON.stringify(action.state),
            });
            setOutcome(action.outcome);
          }}
        >
          {action.label}
        </button>
      ))}
      <output>{outcome}</output>
    </fieldset>
  );
}
