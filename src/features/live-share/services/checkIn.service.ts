import { randomUUID } from 'expo-crypto';

import { getToastStore } from '@/shared/components';
import { playSuccessHaptic } from '@/shared/haptics';
import { isOnline } from '@/shared/network/connectionStore';
import type { Services } from '@/shared/services';
import { getSyncStore, type RecordData, saveMutations } from '@/shared/sync';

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
      : 'Followers can’t see this check-in yet. It will be sent when you have signal and Tarnway is open.',
  });
  const unsubscribe = getSyncStore(services).subscribe(({ lastSentEntry }) => {
    if (lastSentEntry?.id !== id) return;
    unsubscribe();
    if (lastSentEntry.rejection !== null) return;
    playSuccessHaptic();
    showToast({ message: 'Checked in. Your followers can see it.' });
  });
}
