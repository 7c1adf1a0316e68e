import type { ReactNode } from 'react';

import type { Place, Trail } from '@/features/places';
import { Notice } from '@/shared/components';
import { formatCount } from '@/shared/format';
import { getRouteLines } from '@/shared/geo/measurement';

import { useRouteMarker } from '../../hooks/useRouteMarker';
import { useTimeline } from '../../hooks/useTimeline';
import { PlacePage } from '../PlacePage';
import { SectionCard } from './SectionCard';
import { WaypointsSection } from './WaypointsSection';
import { useSelectedSection } from '../../hooks/useSelectedSection';
import { countWaypoints } from '../../services/timeline.service';
import { PrimaryRouteActions, SecondaryRouteActions } from '../RouteActions';
import { ElevationCard } from '../TrailPage/ElevationCard';
import { FigureSources } from '../TrailPage/FigureSources';
import { TrailRules } from '../TrailPage/TrailRules';
import { TrailSummary } from '../TrailPage/TrailSummary';

/** The page of a long trail. */
export function LongTrailPage({ place, trail }: { place: Place; trail: Trail }): ReactNode {
  const [section, setSectionRange] = useSelectedSection(place);
  const [marker, setMarkerDistanceM] = useRouteMarker(section?.place ?? place);
  const timeline = useTimeline(place, section?.range);
  const gapCount = getRouteLines(place.geometry).length - 1;
  return (
    <PlacePage
      place={place}
      summary={<TrailSummary trail={trail} />}
      section={section}
      heroMarker={marker}
      footer={<PrimaryRouteActions place={place} section={section} />}
    >
      <SectionCard
        trail={trail}
        section={section}
        waterSourceCount={countWaypoints(timeline, 'water')}
        onChange={setSectionRange}
      />
      {gapCount > 0 && (
        <Notice
          icon="transit-connection-horizontal"
          tone="caution"
          title={`The mapped line has ${formatCount(gapCount, 'gap')}`}
          message="Gaps aren’t drawn or counted, so the trail is longer than shown and distances differ from guidebooks."
        />
      )}
      <ElevationCard
        // The card's map frames its route only when it mounts.
        key={section?.label}
        place={section?.place ?? place}
        trail={section?.place.trail ?? trail}
        startM={section?.range.startM}
        marker={marker}
        onMarkerChange={setMarkerDistanceM}
      />
      <SecondaryRouteActions place={place} section={section} />
      <WaypointsSection place={place} timeline={timeline} />
      <TrailRules place={place} trail={trail} />
      <FigureSources place={place} />
    </PlacePage>
  );
}
