import { type ReactNode, useState } from 'react';

import { useHomeCamera } from '@/features/map';
import { CompactPlaceCard, type PlaceSummary, usePlaceSearch } from '@/features/places';
import { Button, Notice, Sheet, Skeleton, TextField } from '@/shared/components';
import { roundSearchCoordinate } from '@/shared/geo/coordinates';
import { useDebouncedValue } from '@/shared/hooks';
import { useUserLocation } from '@/shared/location/userLocationStore';
import { useRecords } from '@/shared/sync';

import type { SharedRoute } from '../types';

const MAX_RESULT_COUNT = 12;
const SEARCH_DELAY_MS = 250;

interface RoutePickerProps {
  onChoose: (route: SharedRoute | null) => void;
}

/** Chooses a trail: bookmarked ones first, then those nearest to the user or the map's center. */
export function RoutePickerSheet({
  onChoose,
  onClose,
}: RoutePickerProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Choose a route" onClose={onClose}>
      <RoutePicker onChoose={onChoose} />
    </Sheet>
  );
}

function RoutePicker({ onChoose }: RoutePickerProps): ReactNode {
  const [queryText, setQueryText] = useState('');
  const q = useDebouncedValue(queryText.trim(), SEARCH_DELAY_MS);
  // Read once, so that a new fix does not reorder the list.
  const [fix] = useState(useUserLocation((state) => state.fix));
  const mapCenter = useHomeCamera()?.center;
  const [lon, lat] = (fix ? [fix.lon, fix.lat] : (mapCenter ?? [])).map(roundSearchCoordinate);
  // A text search covers every kind, so that it also finds long trails.
  const search = usePlaceSearch({ q, lon, lat, kind: q ? undefined : 'trail' });
  const bookmarkedPlaces = (useRecords('bookmark').data ?? [])
    .map(({ place }) => place)
    .filter(({ name }) => name.toLowerCase().includes(q.toLowerCase()));
  const trails = [...bookmarkedPlaces, ...(search.data?.pages[0]?.results ?? [])]
    .filter(({ kind }) => kind === 'trail' || kind === 'longtrail')
    .filter((place, index, places) => places.findIndex(({ id }) => id === place.id) === index)
    .slice(0, MAX_RESULT_COUNT);

  const handleChoose = ({ id, name, kind, lengthM, estMinutes }: PlaceSummary): void =>
    onChoose({
      name,
      placeId: id,
      lines: [],
      lengthM,
      estMinutes: kind === 'trail' ? estMinutes : null,
    });

  return (
    <>
      <TextField
        label="Trail name"
        placeholder="Search all trails"
        value={queryText}
        maxLength={100}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setQueryText}
      />
      {trails.map((place) => (
        <CompactPlaceCard
          key={place.id}
          place={place}
          pictureSize={64}
          onPress={() => handleChoose(place)}
        />
      ))}
      {search.isPending && <Skeleton height={80} />}
      {search.isError && (
        <Notice
          icon="wifi-off"
          title="Couldn’t search trails"
          message="Tap to try again."
          onPress={() => search.refetch()}
        />
      )}
      {search.isSuccess && trails.length === 0 && (
        <Notice icon="magnify" title="No trails found" message="Try another name." />
      )}
      <Button
        label="Share without a route"
        emphasis="text"
        isCompact
        onPress={() => onChoose(null)}
      />
    </>
  );
}
