import { type ReactNode, useEffect, useRef, useState } from 'react';

import { ErrorState, Screen, Skeleton } from '@/shared/components';
import { useServices } from '@/shared/services';
import { compareByCreationTime, useRecords } from '@/shared/sync';

import { ActiveSharePage } from '../components/ActiveSharePage';
import { CheckInSheet } from '../components/CheckInSheet';
import { StartSharePage } from '../components/StartSharePage';
import { useActiveShare } from '../hooks/useActiveShare';
import { formatInvitation } from '../services/sharePlan.service';

/** Follow my hike: the start form, or the running share. */
export function LiveShareScreen(): ReactNode {
  const { shareSheet } = useServices();
  const shares = useRecords('liveShare');
  const activeShare = useActiveShare();
  const [checkInShareId, setCheckInShareId] = useState<string | null>(null);

  // The share sheet opens once, when the share that was started here gets its link.
  const startedShareIdRef = useRef<string>(null);
  useEffect(() => {
    if (!activeShare?.url || activeShare.id !== startedShareIdRef.current) return;
    startedShareIdRef.current = null;
    void shareSheet.shareText(formatInvitation(activeShare));
  }, [activeShare, shareSheet]);
  const handleStart = (shareId: string): void => {
    startedShareIdRef.current = shareId;
  };

  return (
    <>
      {!shares.data && (
        <Screen title="Follow my hike">
          {shares.isError ? (
            <ErrorState
              title="Couldn’t open your shared hike"
              error={shares.error}
              onRetry={shares.refetch}
            />
          ) : (
            <Skeleton height={220} />
          )}
        </Screen>
      )}
      {shares.data && !activeShare && (
        <StartSharePage
          previousShare={[...shares.data].sort(compareByCreationTime).at(-1)}
          onStart={handleStart}
        />
      )}
      {activeShare && (
        <ActiveSharePage share={activeShare} onCheckIn={() => setCheckInShareId(activeShare.id)} />
      )}
      {checkInShareId && (
        <CheckInSheet shareId={checkInShareId} onClose={() => setCheckInShareId(null)} />
      )}
    </>
  );
}
