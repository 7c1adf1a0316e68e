import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getApiClient, type Schemas } from '@/shared/api';
import { useToast } from '@/shared/components';
import type { Bounds } from '@/shared/geo/coordinates';
import { canTransferLargeData } from '@/shared/network/connectionStore';
import { useServices } from '@/shared/services';

import { useDiskSpace } from './useDiskSpace';
import { getDownloadQueue } from '../services/DownloadQueue';
import {
  checkDownloadSize,
  computeSizeBreakdown,
  type DetailLevel,
  MAX_ZOOM_BY_DETAIL,
  type SizeBreakdown,
  type SizeVerdict,
} from '../services/downloadRules.service';

// The server may have to render sample tiles first.
const ESTIMATE_TIMEOUT_MS = 30_000;

export interface DownloadPlan {
  estimate: UseQueryResult<Schemas['RegionEstimate']>;
  /** Undefined until there is an estimate. */
  sizes: SizeBreakdown | undefined;
  verdict: SizeVerdict;
  freeBytes: number;
  detail: DetailLevel;
  setDetail: (detail: DetailLevel) => void;
  includesTerrain: boolean;
  setIncludesTerrain: (includesTerrain: boolean) => void;
  canStart: boolean;
  startDownload: (subject: { name: string; placeId: string | null }) => void;
}

/** Holds the options of a download of `bounds`, with its size and whether it can start. */
export function useDownloadPlan(bounds: Bounds | null, onStart: () => void): DownloadPlan {
  const services = useServices();
  const showToast = useToast();
  const [detail, setDetail] = useState<DetailLevel>('standard');
  const [includesTerrain, setIncludesTerrain] = useState(false);
  const freeBytes = useDiskSpace()?.freeBytes ?? Infinity;
  const estimate = useQuery({
    queryKey: ['regionEstimate', bounds],
    enabled: bounds !== null,
    queryFn: async ({ signal }) =>
      (
        await getApiClient(services).get<Schemas['RegionEstimate']>('/offline/estimate/', {
          params: { bbox: bounds?.join() },
          signal,
          timeout: ESTIMATE_TIMEOUT_MS,
        })
      ).data,
  });

  const maxZoom = MAX_ZOOM_BY_DETAIL[detail];
  const sizes = estimate.data && computeSizeBreakdown(estimate.data, maxZoom, includesTerrain);
  const verdict = checkDownloadSize(sizes?.totalBytes ?? 0, freeBytes);
  const start = useMutation({
    mutationFn: async (subject: { name: string; placeId: string | null }) => {
      if (bounds)
        await getDownloadQueue(services).addRegion({
          ...subject,
          bounds,
          maxZoom,
          includesTerrain,
          estimatedBytes: sizes?.totalBytes ?? 0,
        });
    },
    onSuccess: () => {
      if (!canTransferLargeData(services))
        showToast({ message: 'The download will start on Wi-Fi or cellular.' });
      onStart();
    },
    onError: () =>
      showToast({ message: 'Couldn’t start the download. Free up some storage and try again.' }),
  });

  return {
    estimate,
    sizes,
    verdict,
    freeBytes,
    detail,
    setDetail,
    includesTerrain,
    setIncludesTerrain,
    // Without a connection there is no estimate; the size limit is then enforced while downloading.
    canStart:
      !estimate.isPending && !start.isPending && (verdict === 'fits' || verdict === 'lowStorage'),
    startDownload: start.mutate,
  };
}
