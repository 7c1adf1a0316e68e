import type { ReactNode } from 'react';

import { ActivityRow } from './ActivityRow';
import { useLastHike } from '../hooks/useActivities';

/** The most recent hike, or nothing if there is none. */
export function LastHikeCard(): ReactNode {
  const { data: activity } = useLastHike();
  return activity ? <ActivityRow activity={activity} label="Last hike" /> : null;
}
