import type { ReactNode } from 'react';

import { TripReadyNotice } from '@/features/offline';
import type { Place, Trail } from '@/features/places';
import { Notice } from '@/shared/components';
import { formatCount } from '@/shared/format';

import { useRouteMarker } from '../../hooks/useRouteMarker';
import { useTimeline } from '../../hooks/useTimeline';
import { PlacePage } from '../PlacePage';
import { SectionCard } from './SectionCard';
import { WaypointsSection } from './WaypointsSection';
import { useSelectedSection } from '../../hooks/useSelectedSection';
import { overlapsSection } from '../../services/section.service';
import { PrimaryRouteActions, SecondaryRouteActions } from '../RouteActions';
import { ElevationCard } from '../TrailPage/ElevationCard';
import { FigureSources } from '../TrailPage/FigureSources';
import { TrailRules } from '../TrailPage/TrailRules';
import { TrailSummary } from '../TrailPage/TrailSummary';

/** The page of a long trail. */
export function LongTrailPage({ place, trail }: { place: Place; trail: Trail }): ReactNode {
  const [marker, setMarkerDistanceM] = useRouteMarker(place);
  const timeline = useTimeline(place);
  const gapCount = timeline.filter(({ type }) => type === 'gap').length;
  const [section, setSectionRange] = useSelectedSection(place, trail);
  const sectionTimeline = timeline.filter(
    (entry) => !section || overlapsSection(entry, section.range),
  );
  const waterSourceCount = sectionTimeline.filter(
    (entry) => entry.type === 'waypoint' && entry.waypoint.category === 'water',
  ).length;
  return (
    <PlacePage
      place={place}
      summary={<TrailSummary trail={trail} />}
      heroMarker={marker}
      footer={<PrimaryRouteActions place={place} section={section} />}
    >
      <SectionCard
        trail={trail}
        section={section}
        waterSourceCount={waterSourceCount}
        onChange={setSectionRange}
      />
      {section && <TripReadyNotice place={place} section={section} />}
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
      <SecondaryRouteActions place={place} section={section} />
      <WaypointsSection place={place} timeline={sectionTimeline} />
      <TrailRules place={place} trail={trail} />
      <FigureSources place={place} />
    </PlacePage>
  );
}
