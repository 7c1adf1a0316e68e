import { formatCount, joinDetails } from '@/shared/format';
import { useRecords } from '@/shared/sync';

import { formatFeatureCounts } from '../services/featureText.service';

/** "3 maps · 21 markers"; null without maps. */
export function useUserMapsSummary(): string | null {
  const mapCount = useRecords('userMap').data?.length;
  const features = useRecords('mapFeature').data ?? [];
  return mapCount ? joinDetails(formatCount(mapCount, 'map'), formatFeatureCounts(features)) : null;
}
