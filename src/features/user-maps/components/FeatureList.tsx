import type { ReactNode } from 'react';

import { CardList, ListGroup, ListRow } from '@/shared/components';
import { joinDetails } from '@/shared/format';
import { compareByCreationTime } from '@/shared/sync';
import { useUnits } from '@/shared/units';

import { describeGeometry, getFeatureTitle } from '../services/featureText.service';
import type { MapFeature } from '../types';
import { SHAPE_DISPLAY } from '../userMaps.config';

interface FeatureListProps {
  features: MapFeature[];
  onSelect: (feature: MapFeature) => void;
}

/** A map's markers and areas, newest first. */
export function FeatureList({ features, onSelect }: FeatureListProps): ReactNode {
  const { unitSystem } = useUnits();
  return (
    <CardList
      items={[...features].sort(compareByCreationTime).reverse()}
      renderCard={(feature) => (
        <ListGroup>
          <ListRow
            icon={SHAPE_DISPLAY[feature.geometry.type].icon}
            tone="park"
            title={getFeatureTitle(feature)}
            subtitle={joinDetails(
              describeGeometry(feature.geometry, unitSystem),
              feature.isPending && (feature.rejection ? 'Not synced' : 'Will sync'),
            )}
            onPress={() => onSelect(feature)}
          />
        </ListGroup>
      )}
    />
  );
}
