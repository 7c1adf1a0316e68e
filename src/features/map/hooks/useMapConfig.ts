import { useQuery } from '@tanstack/react-query';

import { getApiClient, type Schemas } from '@/shared/api';
import { readJsonValue, writeJsonValue } from '@/shared/database';
import { useServices } from '@/shared/services';

type MapConfig = Schemas['MapConfig'];

const CREDIT_STORAGE_KEY = 'mapCredit';

/** Returns the server's map configuration; while it is unavailable, the last known credit. */
export function useMapConfig(): MapConfig {
  const services = useServices();
  const storedCredit = useQuery({
    queryKey: ['storedMapCredit'],
    queryFn: () => readJsonValue<string>(services.database, CREDIT_STORAGE_KEY),
  });
  const config = useQuery({
    queryKey: ['mapConfig'],
    staleTime: Infinity,
    queryFn: async () => {
      const { data } = await getApiClient(services).get<MapConfig>('/map-config/');
      await writeJsonValue(services.database, CREDIT_STORAGE_KEY, data.credit);
      return data;
    },
  });
  return config.data ?? { credit: storedCredit.data ?? '', approximateLocation: null };
}
