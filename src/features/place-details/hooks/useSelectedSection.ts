import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Place, Trail } from '@/features/places';
import { readJsonValue, writeJsonValue } from '@/shared/database';
import { getRouteLines } from '@/shared/geo/measurement';
import { useServices } from '@/shared/services';
import { type PlannedRoute, type RouteSection, sliceRoute } from '@/shared/track';
import { useUnits } from '@/shared/units';

import { formatSectionRange } from '../services/section.service';

export interface SelectedSection extends PlannedRoute {
  range: RouteSection;
  label: string;
}

/** Returns the section of a long trail that the user is planning, which the phone remembers. */
export function useSelectedSection(
  { id, name, geometry }: Place,
  { lengthM, gainM, profile }: Trail,
): [SelectedSection | undefined, (range: RouteSection | null) => void] {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const { unitSystem } = useUnits();
  const storageKey = `section:${id}`;
  const { data: range } = useQuery({
    queryKey: [storageKey],
    queryFn: () => readJsonValue<RouteSection>(database, storageKey),
  });
  const { mutate: setRange } = useMutation({
    mutationFn: (newRange: RouteSection | null) => writeJsonValue(database, storageKey, newRange),
    onMutate: (newRange) => queryClient.setQueryData([storageKey], newRange),
  });

  const section = useMemo(() => {
    // The trail can have been shortened since the range was stored.
    if (!range || range.startM >= lengthM) return undefined;
    const route = {
      name,
      trailId: id,
      lines: getRouteLines(geometry),
      lengthM,
      gainM,
      profile,
      waypoints: [],
    };
    return { ...sliceRoute(route, range), range, label: formatSectionRange(range, unitSystem) };
  }, [range, id, name, geometry, lengthM, gainM, profile, unitSystem]);
  return [section, setRange];
}
