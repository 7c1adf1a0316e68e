import type { ReactNode } from 'react';

import { Notice } from '@/shared/components';
import { useCurrentTime } from '@/shared/hooks';
import { RejectionNotice } from '@/shared/sync';

import { UNSENT_CHANGE_MESSAGE } from '../liveShare.config';
import type { LiveShare } from '../types';

/** Says what followers can and cannot see now. */
export function ShareStatusNotice({ share }: { share: LiveShare }): ReactNode {
  const isLate = Date.parse(share.expectedReturn) < useCurrentTime();
  if (share.rejection !== null) return <RejectionNotice record={share} />;
  if (share.url === '')
    return (
      <Notice
        icon="cloud-upload-outline"
        tone="caution"
        title="No one can follow you yet"
        message="Your link is created when this phone reaches Tarnway. Come back then to send it."
      />
    );
  if (share.isPending)
    return (
      <Notice
        icon="cloud-upload-outline"
        tone="caution"
        title="Followers can’t see your new time yet"
        message={UNSENT_CHANGE_MESSAGE}
      />
    );
  if (isLate)
    return (
      <Notice
        icon="clock-alert-outline"
        tone="caution"
        title="You’re past your return time"
        message="Change it or stop sharing, so that no one worries."
      />
    );
  return (
    <Notice
      icon="access-point"
      tone="primary"
      title="You’re sharing this hike"
      message="Anyone with the link can see it."
    />
  );
}
