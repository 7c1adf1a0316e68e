import type { ReactNode } from 'react';

import { Notice } from '@/shared/components';
import { formatByteSize } from '@/shared/format';

import type { DownloadPlan } from '../hooks/useDownloadPlan';

/** Explains a size that is unknown, over the limit or close to the phone's free storage. */
export function SizeNotice({
  plan: { verdict, freeBytes, estimate },
}: {
  plan: DownloadPlan;
}): ReactNode {
  switch (verdict) {
    case 'tooLarge':
      return (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          title="Over the 2 GB limit"
          message="Choose a smaller area or less detail."
        />
      );
    case 'noStorage':
      return (
        <Notice
          icon="harddisk"
          tone="danger"
          title="Not enough storage"
          message={`Your phone has ${formatByteSize(freeBytes)} free. Free up space or download less.`}
        />
      );
    case 'lowStorage':
      return (
        <Notice
          icon="harddisk"
          tone="caution"
          title="Storage is low"
          message="This leaves under 500 MB free. A full phone can’t record a hike."
        />
      );
    case 'fits':
      return (
        estimate.isError && (
          <Notice
            icon="wifi-off"
            title="Size unknown"
            message="Tarnway can’t be reached. You can still add this download for later."
            onPress={estimate.refetch}
          />
        )
      );
  }
}
