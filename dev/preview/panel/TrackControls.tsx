import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { scopeToServices, useServices } from '@/shared/services';

import { startSimulatedWalk } from '../simulatedWalk';
import { walkStore } from '../walkStore';

const SPEED_LABELS = { 0: 'No GPS signal', 1: 'Real time', 10: '10×', 60: '60×', 300: '300×' };
const SWITCHES = [
  ['isResting', 'Standing still'],
  ['isOffRoute', '80 m off the route'],
  ['isScreenLocked', 'Screen locked'],
  ['areNotificationsAllowed', 'Notifications allowed'],
] as const;

const startWalkOnce = scopeToServices((services) => {
  startSimulatedWalk(services);
  return true;
});

function simulateReboot(): void {
  walkStore.setState({ isLocationTaskRunning: false });
  window.location.assign('/');
}

/** The hiker who walks the followed route, or a default loop, while a recording runs. */
export function TrackControls(): ReactNode {
  const services = useServices();
  const walk = useStore(walkStore);
  useEffect(() => void startWalkOnce(services), [services]);
  return (
    <fieldset>
      <legend>Simulated hike</legend>
      <label>
        Speed
        <select
          value={walk.speedFactor}
          onChange={({ target }) => walkStore.setState({ speedFactor: Number(target.value) })}
        >
          {Object.entries(SPEED_LABELS).map(([speedFactor, label]) => (
            <option key={speedFactor} value={speedFactor}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={walk[name]}
            onChange={({ target }) => walkStore.setState({ [name]: target.checked })}
          />
        </label>
      ))}
      <button onClick={simulateReboot}>Reboot the phone</button>
      {walk.notificationText !== '' && <output>Notification: {walk.notificationText}</output>}
      {walk.receivedCourseNames.length > 0 && (
        <output>On the demo watch: {walk.receivedCourseNames.join(', ')}</output>
      )}
    </fieldset>
  );
}
