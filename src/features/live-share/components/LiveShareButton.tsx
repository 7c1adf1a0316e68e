import { type ReactNode, useState } from 'react';

import { Button } from '@/shared/components';
import { shadows } from '@/shared/design';
import { useRecords } from '@/shared/sync';

import { CheckInSheet } from './CheckInSheet';
import { useActiveShare } from '../hooks/useActiveShare';
import { useOpenLiveShare } from '../hooks/useLiveShareOffer';
import type { SharedRoute } from '../types';

/** The floating button of a recording: Check in while a hike is shared, otherwise Share hike. */
export function LiveShareButton({ route }: { route: SharedRoute | null }): ReactNode {
  const share = useActiveShare();
  const openLiveShare = useOpenLiveShare();
  const unsentCount = useRecords('checkIn').data?.filter(
    ({ shareId, isPending }) => isPending && shareId === share?.id,
  ).length;
  const [checkInShareId, setCheckInShareId] = useState<string | null>(null);
  const checkInLabel = unsentCount ? `Check in · ${unsentCount} unsent` : 'Check in';
  return (
    <>
      <Button
        label={share ? checkInLabel : 'Share hike'}
        icon={share ? 'map-marker-check-outline' : 'access-point'}
        emphasis="outlined"
        isCompact
        onPress={() => (share ? setCheckInShareId(share.id) : openLiveShare(route))}
        style={shadows.floating}
      />
      {checkInShareId && (
        <CheckInSheet shareId={checkInShareId} onClose={() => setCheckInShareId(null)} />
      )}
    </>
  );
}
