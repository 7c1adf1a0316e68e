import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Place } from '@/features/places';
import { useToast } from '@/shared/components';
import { readJsonValue, writeJsonValue } from '@/shared/database';
import { useServices } from '@/shared/services';
import type { RouteSection } from '@/shared/track';
import { useUnits } from '@/shared/units';

import { type SelectedSection, sliceSection } from '../services/section.service';

/** Returns the section of a long trail that the user is planning, which the phone remembers. */
export function useSelectedSection(
  place: Place,
): [SelectedSection | undefined, (range: RouteSection | null) => void] {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { unitSystem } = useUnits();
  const storageKey = `section:${place.id}`;
  const { data: range } = useQuery({
    queryKey: [storageKey],
    queryFn: () => readJsonValue<RouteSection>(database, storageKey),
  });
  const { mutate: setRange } = useMutation({
    mutationFn: (newRange: RouteSection | null) => writeJsonValue(database, storageKey, newRange),
    onMutate: (newRange) => queryClient.setQueryData([storageKey], newRange),
    onError: () =>
      showToast({ message: 'Couldn’t save this section. Free up some storage and try again.' }),
  });

  const section = useMemo(
    () => (range ? sliceSection(place, range, unitSystem) : undefined),
    [place, range, unitSystem],
  );
  return [section, setRange];
}
