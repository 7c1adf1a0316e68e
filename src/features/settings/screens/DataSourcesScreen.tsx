import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getApiClient, type Schemas } from '@/shared/api';
import {
  ErrorState,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Skeleton,
  Text,
} from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatCount, formatRecentDay, joinDetails } from '@/shared/format';
import { useOpenUrl } from '@/shared/hooks';
import { useServices } from '@/shared/services';

import { LiveFeedsSection } from '../components/LiveFeedsSection';
import { MapSourcesSection } from '../components/MapSourcesSection';

/** The datasets that the server has imported, by publisher, with license and last refresh. */
export function DataSourcesScreen(): ReactNode {
  const api = getApiClient(useServices());
  const openUrl = useOpenUrl();
  const {
    data: sources,
    error,
    refetch,
  } = useQuery({
    queryKey: ['dataSources'],
    queryFn: async () => (await api.get<Schemas['DataSource'][]>('/data-sources/')).data,
  });
  if (!sources)
    return (
      <Screen title="Data sources">
        {error ? (
          <ErrorState title="Couldn’t load the data sources" error={error} onRetry={refetch} />
        ) : (
          <Skeleton height={240} />
        )}
      </Screen>
    );
  return (
    <Screen title="Data sources">
      <Text color="textSecondary">
        Each fact in Tarnway names its source and when it was checked. The agencies remain the
        authority.
      </Text>
      {[...new Set(sources.map(({ name }) => name))].map((publisher) => (
        <Section key={publisher} title={publisher}>
          <ListGroup dividerInset={spacing.md}>
            {sources
              .filter(({ name }) => name === publisher)
              .map(({ key, supplies, license, recordCount, checkedAt, url }) => (
                <ListRow
                  key={key}
                  title={supplies}
                  subtitle={joinDetails(
                    license,
                    formatCount(recordCount, 'record'),
                    `Refreshed ${formatRecentDay(checkedAt)}`,
                  )}
                  actionIcon="open-in-new"
                  onPress={url ? () => openUrl(url) : undefined}
                />
              ))}
          </ListGroup>
        </Section>
      ))}
      <LiveFeedsSection />
      <MapSourcesSection />
    </Screen>
  );
}
