import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { type DeviceState, deviceStore } from '../deviceStore';

interface DeviceSelectProps<Name extends keyof DeviceState> {
  label: string;
  name: Name;
  options: Record<string, DeviceState[Name]>;
}

function DeviceSelect<Name extends keyof DeviceState>({
  label,
  name,
  options,
}: DeviceSelectProps<Name>): ReactNode {
  const value = useStore(deviceStore, (state) => state[name]);
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={optionLabels.find((optionLabel) => options[optionLabel] === value)}
        onChange={({ target }) => deviceStore.setState({ [name]: options[target.value] })}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

/** Location, network and storage of the simulated phone. */
export function DeviceControls(): ReactNode {
  const lastSharedText = useStore(deviceStore, (state) => state.lastSharedText);
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <DeviceSelect
          label="Location permission"
          name="locationPermission"
          options={{ Granted: 'granted', Declined: 'denied', 'Not asked': 'undetermined' }}
        />
        <DeviceSelect
          label="Location accuracy"
          name="isLocationPrecise"
          options={{ Precise: true, Approximate: false }}
        />
        <DeviceSelect
          label="Location services"
          name="isLocationEnabled"
          options={{ On: true, Off: false }}
        />
        <DeviceSelect
          label="Network"
          name="connectionType"
          options={{
            'Wi-Fi': 'wifi',
            Cellular: 'cellular',
            Other: 'other',
            'Airplane mode': 'none',
          }}
        />
        <DeviceSelect
          label="Map provider"
          name="isMapProviderFailing"
          options={{ Working: false, Failing: true }}
        />
        <DeviceSelect
          label="Free storage"
          name="freeDiskBytes"
          options={{ '24 GB': 24e9, '400 MB': 4e8, None: 0 }}
        />
      </fieldset>
      {lastSharedText !== '' && (
        <fieldset>
          <legend>Share sheet</legend>
          <output>{lastSharedText}</output>
        </fieldset>
      )}
    </>
  );
}
