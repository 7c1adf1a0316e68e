import type { ReactNode } from 'react';

import { ListGroup, ListRow, Section } from '@/shared/components';
import { formatDayAndTime, joinDetails } from '@/shared/format';
import { buildRecordKey, useRecords } from '@/shared/sync';

import { CHECK_IN_LABELS } from '../liveShare.config';

const MAX_LISTED_COUNT = 30;

/** The newest check-ins of a share, and whether followers can see each. */
export function CheckInList({ shareId }: { shareId: string }): ReactNode {
  const checkIns = [...(useRecords('checkIn', buildRecordKey('liveShare', shareId)).data ?? [])]
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, MAX_LISTED_COUNT);
  return (
    <Section title="Check-ins">
      <ListGroup>
        {checkIns.length === 0 && (
          <ListRow
            icon="map-marker-question-outline"
            tone="secondary"
            title="None yet"
            subtitle="Your phone’s position is shared only when you check in."
          />
        )}
        {checkIns.map(({ id, kind, source, message, point, at, isPending }) => (
          <ListRow
            key={id}
            icon={isPending ? 'cloud-upload-outline' : 'map-marker-check-outline'}
            tone={isPending ? 'caution' : 'secondary'}
            title={joinDetails(
              (kind !== 'check_in' || message === '') && CHECK_IN_LABELS[kind],
              message,
            )}
            subtitle={joinDetails(
              formatDayAndTime(at),
              source === 'messenger' && 'By satellite',
              !point && 'No position',
              isPending ? 'Followers can’t see it yet' : 'Sent',
            )}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
