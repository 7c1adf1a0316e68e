import type { ReactNode } from 'react';

import {
  countActiveFilters,
  KIND_DISPLAY,
  PLACE_KINDS,
  type PlaceKind,
  usePlaceCount,
  usePlaceFilters,
} from '@/features/places';
import { Button, EmptyState } from '@/shared/components';
import { formatCount } from '@/shared/format';

interface NoResultsProps {
  kind: PlaceKind;
  queryText: string;
  onKindChange: (kind: PlaceKind) => void;
}

/** Offers to clear the filters, and the other kinds that do match. */
export function NoResults({ kind, queryText, onKindChange }: NoResultsProps): ReactNode {
  const [filters, setFilters] = usePlaceFilters(kind);
  const hasFilters = countActiveFilters(filters) > 0;
  const { noun, subject } = KIND_DISPLAY[kind];
  return (
    <EmptyState
      title={`No ${noun}s found`}
      message={
        hasFilters
          ? `Try fewer filters. They also hide ${noun}s where that fact isn’t listed.`
          : 'Check the spelling, or try the name of a park.'
      }
      subject={subject}
      icon="magnify"
    >
      {hasFilters && <Button label="Clear filters" onPress={() => setFilters({})} />}
      {queryText !== '' &&
        PLACE_KINDS.filter((otherKind) => otherKind !== kind).map((otherKind) => (
          <OtherKindButton
            key={otherKind}
            kind={otherKind}
            queryText={queryText}
            onKindChange={onKindChange}
          />
        ))}
    </EmptyState>
  );
}

function OtherKindButton({ kind, queryText, onKindChange }: NoResultsProps): ReactNode {
  const [filters] = usePlaceFilters(kind);
  const { data: count } = usePlaceCount({ kind, q: queryText, ...filters });
  if (!count) return null;
  const { noun, icon } = KIND_DISPLAY[kind];
  return (
    <Button
      label={`See ${formatCount(count, noun)}`}
      icon={icon}
      emphasis="outlined"
      onPress={() => onKindChange(kind)}
    />
  );
}
