import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState, ErrorState, Screen, Skeleton } from '@/shared/components';
import { useServices } from '@/shared/services';
import type { PlannedRoute } from '@/shared/track';

import { loadPlannedRoute } from '../services/plannedRoute.service';
import type { RouteReference } from '../types';

interface RouteLoaderProps {
  title: string;
  reference: RouteReference;
  children: (route: PlannedRoute) => ReactNode;
}

/** Shows the loading and error pages until the route of a place or activity is available. */
export function RouteLoader({ title, reference, children }: RouteLoaderProps): ReactNode {
  const services = useServices();
  const query = useQuery({
    queryKey: ['plannedRoute', reference],
    queryFn: () => loadPlannedRoute(services, reference),
    gcTime: 0,
  });
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      {query.isPending && [280, 120].map((height) => <Skeleton key={height} height={height} />)}
      {query.isError && (
        <ErrorState title="Couldn’t load this route" error={query.error} onRetry={query.refetch} />
      )}
      {query.isSuccess && (
        <EmptyState title="No route here" message="Go back and choose a trail or an activity." />
      )}
    </Screen>
  );
}
