import { type ReactNode, useState } from 'react';

import type { Trail } from '@/features/places';
import { ListGroup, ListRow } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/format';
import type { RouteSection } from '@/shared/track';
import { useUnits } from '@/shared/units';

import { SectionSheet } from './SectionSheet';
import type { SelectedSection } from '../../services/section.service';

interface SectionCardProps {
  trail: Trail;
  section: SelectedSection | undefined;
  waterSourceCount: number;
  onChange: (range: RouteSection | null) => void;
}

/** Shows the selected section of a long trail, and lets the user change it. */
export function SectionCard({
  trail,
  section,
  waterSourceCount,
  onChange,
}: SectionCardProps): ReactNode {
  const { formatDistance, formatHeight } = useUnits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sectionTrail = section?.place.trail;
  const figures =
    sectionTrail &&
    joinDetails(
      formatDistance(sectionTrail.lengthM),
      sectionTrail.gainM !== null && `${formatHeight(sectionTrail.gainM)} gain`,
      `${formatCount(waterSourceCount, 'water source')} listed`,
    );

  const handleSelect = (range: RouteSection | null): void => {
    onChange(range);
    setIsSheetOpen(false);
  };

  return (
    <>
      <ListGroup>
        <ListRow
          icon="ray-start-end"
          tone="longtrail"
          title={section ? `Your section: ${section.label}` : 'Plan a section'}
          subtitle={figures ?? 'Download, follow or send a part'}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <SectionSheet
          lengthM={trail.lengthM}
          range={section?.range}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
