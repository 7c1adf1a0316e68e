import type { ReactNode } from 'react';

import { Badge } from '@/shared/components';
import { useCurrentTime } from '@/shared/hooks';
import { useUserLocation } from '@/shared/location/userLocationStore';

import { useLastFix } from '../hooks/useLastFix';
import { isRecording, MAX_ACCURACY_M } from '../services/recordingRules.service';
import { useRecordingState } from '../store/recordingStore';

const MAX_GOOD_ACCURACY_M = 20;
const MAX_FIX_AGE_MS = 20_000;

function GpsBadge({ accuracyM }: { accuracyM: number }): ReactNode {
  if (accuracyM > MAX_ACCURACY_M)
    return <Badge label="Finding GPS" icon="signal-cellular-outline" tone="caution" />;
  if (accuracyM > MAX_GOOD_ACCURACY_M)
    return <Badge label="Weak GPS" icon="signal-cellular-1" tone="caution" />;
  return <Badge label="Good GPS" icon="signal-cellular-3" tone="primary" />;
}

/** The GPS quality before a recording starts; nothing without permission. */
export function IdleGpsBadge(): ReactNode {
  const { fix, permission, isEnabled } = useUserLocation((state) => state);
  return permission.isPrecise && isEnabled && <GpsBadge accuracyM={fix?.accuracyM ?? Infinity} />;
}

/** Paused, the GPS quality or, only while the GPS is good, the hiker's state on the route. */
export function RecordingBadge(): ReactNode {
  const nowMs = useCurrentTime(2000);
  const { recording, guidance } = useRecordingState((state) => state);
  const fix = useLastFix();
  const accuracyM = fix && nowMs - fix.timestampMs < MAX_FIX_AGE_MS ? fix.accuracyM : Infinity;

  if (!isRecording(recording)) return <Badge label="Paused" icon="pause-circle" tone="secondary" />;
  if (guidance.hasArrived) return <Badge label="Finished" icon="flag-checkered" tone="primary" />;
  if (accuracyM <= MAX_GOOD_ACCURACY_M && guidance.deviation && guidance.offRouteFixCount === 0)
    return <Badge label="On route" icon="check-circle" tone="primary" />;
  return <GpsBadge accuracyM={accuracyM} />;
}
