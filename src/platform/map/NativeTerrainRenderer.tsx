import type { ReactNode } from 'react';

import type { TerrainRendererProps } from '@/shared/services';

import TerrainPage from './TerrainPage';

/** MapLibre Native draws no raised terrain, so 3D runs maplibre-gl in a web view. */
export function NativeTerrainRenderer(props: TerrainRendererProps): ReactNode {
  return (
    <TerrainPage
      {...props}
      dom={{ scrollEnabled: false, bounces: false, contentInsetAdjustmentBehavior: 'never' }}
    />
  );
}
