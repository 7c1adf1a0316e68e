import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getApiClient, type Schemas } from '@/shared/api';
import { ListGroup, ListRow, Section } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatAge, joinDetails } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';
import { useServices } from '@/shared/services';

import { FEED_LICENSES_BY_SOURCE_NAME } from '../dataLicenses.config';

// Every overlay response carries its feed's status. This view, in the Atlantic, holds no areas.
const EMPTY_VIEW = { bbox: '0,0,1,1', zoom: 0 };
const FEEDS = [
  { title: 'Wildfire perimeters', path: '/hazards/', params: { ...EMPTY_VIEW, feed: 'wildfire' } },
  { title: 'Weather alerts', path: '/hazards/', params: { ...EMPTY_VIEW, feed: 'weather' } },
  { title: 'Weather radar', path: '/radar/', params: {} },
];

/** The sources of the hazard overlays, with their last refresh. */
export function LiveFeedsSection(): ReactNode {
  return (
    <Section title="Live conditions">
      <ListGroup dividerInset={spacing.md}>
        {FEEDS.map((feed) => (
          <FeedRow key={feed.title} {...feed} />
        ))}
      </ListGroup>
    </Section>
  );
}

function FeedRow({ title, path, params }: (typeof FEEDS)[number]): ReactNode {
  const api = getApiClient(useServices());
  const nowMs = useCurrentTime();
  const { data: feed, isPending } = useQuery({
    queryKey: ['feedStatus', path, params],
    queryFn: async () =>
      (await api.get<{ feed: Schemas['FeedStatus'] }>(path, { params })).data.feed,
  });
  const license = feed && FEED_LICENSES_BY_SOURCE_NAME[feed.sourceName];
  const refreshText = feed?.checkedAt
    ? `Refreshed ${formatAge(feed.checkedAt, nowMs)}`
    : 'Couldn’t check';
  return (
    <ListRow
      title={title}
      subtitle={isPending ? 'Checking…' : joinDetails(feed?.sourceName, license, refreshText)}
    />
  );
}
