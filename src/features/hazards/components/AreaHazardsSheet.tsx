import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeError, getApiClient } from '@/shared/api';
import { Notice, Sheet, Skeleton } from '@/shared/components';
import { useServices } from '@/shared/services';

import type { HazardLayer } from '../hooks/useHazardLayers';
import type { Hazard } from '../types';
import { HazardDetails } from './HazardDetails';

interface AreaHazardsSheetProps {
  hazardIds: number[];
  layers: HazardLayer[];
  onClose: () => void;
}

/** The hazards under a tap on the map. */
export function AreaHazardsSheet({ hazardIds, layers, onClose }: AreaHazardsSheetProps): ReactNode {
  return (
    <Sheet title="In this area" onClose={onClose}>
      {hazardIds.map((hazardId) => (
        <LoadedHazard key={hazardId} hazardId={hazardId} layers={layers} />
      ))}
    </Sheet>
  );
}

function LoadedHazard({
  hazardId,
  layers,
}: {
  hazardId: number;
  layers: HazardLayer[];
}): ReactNode {
  const services = useServices();
  const {
    data: hazard,
    error,
    refetch,
  } = useQuery({
    queryKey: ['hazard', hazardId],
    queryFn: async () => (await getApiClient(services).get<Hazard>(`/hazards/${hazardId}/`)).data,
  });
  if (hazard)
    return (
      <HazardDetails
        hazard={hazard}
        headline={hazard.title}
        feed={layers.find(({ name }) => name === hazard.feedName)?.feed}
      />
    );
  return error ? (
    <Notice
      icon="refresh"
      title="Couldn’t load the details"
      message={describeError(error)}
      onPress={refetch}
    />
  ) : (
    <Skeleton height={120} />
  );
}
