import type { ReactNode } from 'react';

import { SwitchRow } from '@/shared/components';
import { formatByteSize } from '@/shared/format';

import type { DownloadPlan } from '../hooks/useDownloadPlan';

/** Adds 3D terrain to a download. */
export function TerrainSwitch({ plan }: { plan: DownloadPlan }): ReactNode {
  return (
    <SwitchRow
      icon="terrain"
      tone="park"
      title="3D terrain"
      subtitle={plan.sizes && `Adds ${formatByteSize(plan.sizes.terrainBytes)}`}
      isOn={plan.includesTerrain}
      onChange={plan.setIncludesTerrain}
    />
  );
}
