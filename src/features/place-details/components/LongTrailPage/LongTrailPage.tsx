import type { ReactNode } from 'react';

import type { Place, Trail } from '@/features/places';
import { Notice } from '@/shared/components';
import { formatCount } from '@/shared/format';

import { useRouteMarker } from '../../hooks/useRouteMarker';
import { useTimeline } from '../../hooks/useTimeline';
import { PlacePage } from '../PlacePage';
import { WaypointsSection } from './WaypointsSection';
import { ElevationCard } from '../TrailPage/ElevationCard';
import { FigureSources } from '../TrailPage/FigureSources';
import { TrailRules } from '../TrailPage/TrailRules';
import { TrailSummary } from '../TrailPage/TrailSummary';

/** The page of a long trail. */
export function LongTrailPage({ place, trail }: { place: Place; trail: Trail }): ReactNode {
  const [marker, setMarkerDistanceM] = useRouteMarker(place);
  const timeline = useTimeline(place);
  const gapCount = timeline.filter(({ type }) => type === 'gap').length;
  return (
    <PlacePage place={place} summary={<TrailSummary trail={trail} />} heroMarker={marker}>
      {gapCount > 0 && (
        <Notice
          icon="transit-connection-horizontal"
          tone="caution"
          title={`The mapped line has ${formatCount(gapCount, 'gap')}`}
          message="Gaps aren’t drawn or counted, so the trail is longer than shown and distances differ from guidebooks."
        />
      )}
      <ElevationCard
        place={place}
        trail={trail}
        marker={marker}
        onMarkerChange={setMarkerDistanceM}
      />
      <WaypointsSection place={place} timeline={timeline} />
      <TrailRules place={place} trail={trail} />
      <FigureSources place={place} />
    </PlacePage>
  );
}
