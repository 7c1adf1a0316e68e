import { randomUUID } from 'expo-crypto';

import { getToastStore } from '@/shared/components';
import { playSuccessHaptic } from '@/shared/haptics';
import { isOnline } from '@/shared/network/connectionStore';
import type { LocationFix, Services } from '@/shared/services';
import { getSyncStore, type RecordData, saveMutations } from '@/shared/sync';

import { UNSENT_CHANGE_MESSAGE } from '../liveShare.config';

export function buildCheckIn(
  shareId: string,
  message: string,
  fix: LocationFix | null,
): RecordData<'checkIn'> {
  return {
    shareId,
    message: message.trim(),
    source: 'phone',
    kind: 'check_in',
    point: fix && { type: 'Point', coordinates: [fix.lon, fix.lat] },
    accuracyM: fix?.accuracyM ?? null,
    locatedAt: fix && new Date(fix.timestampMs).toISOString(),
    at: new Date().toISOString(),
  };
}

/** Queues a check-in, and tells the user that followers can see it only once the server has it. */
export async function sendCheckIn(
  services: Services,
  fields: RecordData<'checkIn'>,
): Promise<void> {
  const { showToast } = getToastStore(services).getState();
  const id = randomUUID();
  await saveMutations(services, { kind: 'checkIn', id, operation: 'create', fields });
  showToast({
    message: isOnline(services)
      ? 'Sending. Followers can’t see this check-in yet.'
      : `Followers can’t see this check-in yet. ${UNSENT_CHANGE_MESSAGE}`,
  });
  const unsubscribe = getSyncStore(services).subscribe(({ lastSentEntry }) => {
    if (lastSentEntry?.id !== id) return;
    unsubscribe();
    if (lastSentEntry.rejection !== null) return;
    playSuccessHaptic();
    showToast({ message: 'Checked in. Your followers can see it.' });
  });
}
