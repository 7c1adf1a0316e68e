import type { ReactNode } from 'react';

import { useMapConfig } from '@/features/map';
import { ListGroup, ListRow, Section } from '@/shared/components';
import { spacing } from '@/shared/design';
import { joinDetails } from '@/shared/format';
import { useOpenUrl } from '@/shared/hooks';

import { OVERVIEW_MAP_SOURCES, TOPO_MAP_SOURCES } from '../dataLicenses.config';

/** The map's credit, and each of its sources with its license. */
export function MapSourcesSection(): ReactNode {
  const openUrl = useOpenUrl();
  const { credit } = useMapConfig();
  const creditedSources = TOPO_MAP_SOURCES.filter(({ name }) => credit.includes(name));
  return (
    <Section title="Map">
      <ListGroup dividerInset={spacing.md}>
        {credit !== '' && <ListRow title="Base map and terrain" subtitle={credit} />}
        {[...creditedSources, ...OVERVIEW_MAP_SOURCES].map(({ name, supplies, license, url }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={joinDetails(supplies, license)}
            actionIcon="open-in-new"
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
