import type { ReactNode } from 'react';

import { FACT_ROW_INSET, FactRow, findFactSource, type Place, type Trail } from '@/features/places';
import { ListGroup, Section, TextLink } from '@/shared/components';

import { ConditionNotices } from './ConditionNotices';

function describeBoolean(
  value: boolean | null,
  trueText: string,
  falseText: string,
): string | null {
  if (value === null) return null;
  return value ? trueText : falseText;
}

/** Permits, season, conditions, dogs and accessibility, each with its source. */
export function TrailRules({ place, trail }: { place: Place; trail: Trail }): ReactNode {
  const permitUrl = trail.permitUrl || place.agencyUrl;
  const conditionsSource = findFactSource(place, 'conditionsText');
  const dogSource = findFactSource(place, 'dogsAllowed');
  return (
    <Section
      title="Before you go"
      accessory={
        place.agencyUrl !== '' && <TextLink label="Agency website" url={place.agencyUrl} />
      }
    >
      <ListGroup dividerInset={FACT_ROW_INSET}>
        <FactRow
          icon="ticket-confirmation-outline"
          title="Permits"
          value={trail.permitText || 'Not listed. Ask the managing agency whether you need one.'}
          source={findFactSource(place, 'permitText')}
          accessory={
            permitUrl !== '' && (
              <TextLink
                label={trail.permitUrl ? 'Permit page' : 'Ask the agency'}
                url={permitUrl}
              />
            )
          }
        />
        <FactRow
          icon="calendar-month-outline"
          title="Season"
          value={trail.seasonText}
          source={findFactSource(place, 'seasonText')}
        />
        <FactRow
          icon="shoe-print"
          title="Conditions"
          value={
            trail.conditionsText ? (
              <ConditionNotices conditionsText={trail.conditionsText} />
            ) : (
              conditionsSource && 'No notices posted'
            )
          }
          source={conditionsSource}
        />
        <FactRow
          icon="dog-side"
          title="Dogs"
          value={describeBoolean(trail.dogsAllowed, 'Dogs allowed', 'No dogs')}
          source={dogSource}
          accessory={
            trail.dogsAllowed !== null &&
            dogSource &&
            dogSource.sourceUrl !== '' && <TextLink label="See source" url={dogSource.sourceUrl} />
          }
        />
        <FactRow
          icon="wheelchair-accessibility"
          title="Accessibility"
          value={describeBoolean(
            trail.accessible,
            'Wheelchair accessible',
            'Not wheelchair accessible',
          )}
          source={findFactSource(place, 'accessible')}
        />
      </ListGroup>
    </Section>
  );
}
