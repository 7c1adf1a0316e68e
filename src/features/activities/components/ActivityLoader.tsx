import type { ReactNode } from 'react';

import { EmptyState, ErrorState, Screen, Skeleton } from '@/shared/components';

import { useActivity } from '../hooks/useActivities';
import type { Activity } from '../types';

interface ActivityLoaderProps {
  activityId: string;
  children: (activity: Activity) => ReactNode;
}

/** Shows the loading, error and not-found pages until the activity is available. */
export function ActivityLoader({ activityId, children }: ActivityLoaderProps): ReactNode {
  const { data: activity, status, error, refetch } = useActivity(activityId);
  if (activity) return children(activity);
  return (
    <Screen title="Activity">
      {status === 'pending' &&
        [56, 340, 200].map((height) => <Skeleton key={height} height={height} />)}
      {status === 'error' && (
        <ErrorState title="Couldn’t open this activity" error={error} onRetry={refetch} />
      )}
      {status === 'success' && (
        <EmptyState
          title="Activity not found"
          message="It isn’t on this phone. Go back to choose another."
        />
      )}
    </Screen>
  );
}
