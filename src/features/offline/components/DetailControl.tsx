import type { ReactNode } from 'react';

import { SegmentedControl } from '@/shared/components';

import type { DownloadPlan } from '../hooks/useDownloadPlan';
import type { DetailLevel } from '../services/downloadRules.service';

export const DETAIL_DESCRIPTIONS: Record<DetailLevel, string> = {
  overview: '200 ft contours, for planning',
  standard: '40 ft contours, for navigating',
};

/** Chooses the level of detail of a download. */
export function DetailControl({ plan }: { plan: DownloadPlan }): ReactNode {
  return (
    <SegmentedControl
      label="Map detail"
      options={[
        { value: 'standard', label: 'Standard detail' },
        { value: 'overview', label: 'Overview only' },
      ]}
      value={plan.detail}
      onChange={plan.setDetail}
    />
  );
}
