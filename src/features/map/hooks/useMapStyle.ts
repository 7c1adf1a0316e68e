import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';

import { useColorScheme } from '@/shared/design';
import { usePreference } from '@/shared/preferences/preferencesStore';
import { useServices } from '@/shared/services';

import { buildTopoStyle } from '../style/topoStyle';

export function useMapStyle(): StyleSpecification {
  const { serverUrl } = useServices();
  const colorScheme = useColorScheme();
  const hasContours = usePreference('hasContours');
  const hasHillshade = usePreference('hasHillshade');
  return useMemo(
    () => buildTopoStyle({ serverUrl, colorScheme, hasContours, hasHillshade }),
    [serverUrl, colorScheme, hasContours, hasHillshade],
  );
}
