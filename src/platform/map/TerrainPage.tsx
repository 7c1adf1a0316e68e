'use dom';

import type { DOMProps } from 'expo/dom';
import type { ReactNode } from 'react';

import type { TerrainRendererProps } from '@/shared/services/mapServices';

import { TerrainView } from './TerrainView';

/** The root of the 3D view's web page. Its props cross the native bridge as JSON. */
export default function TerrainPage(props: TerrainRendererProps & { dom?: DOMProps }): ReactNode {
  return <TerrainView {...props} />;
}
