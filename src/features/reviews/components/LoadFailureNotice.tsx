import type { ReactNode } from 'react';

import { Notice } from '@/shared/components';
import { useIsOnline } from '@/shared/network/connectionStore';

/** Says that other users' reviews did not load. */
export function LoadFailureNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  return useIsOnline() ? (
    <Notice
      icon="cloud-alert"
      title="Couldn’t load reviews"
      message="Tap to try again."
      onPress={onRetry}
    />
  ) : (
    <Notice
      icon="wifi-off"
      title="Reviews need a connection"
      message="You can still write yours. It will sync later."
    />
  );
}
