import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Place } from '@/features/places';
import { Button, Card, Section } from '@/shared/components';
import { spacing } from '@/shared/design';

import { CategoryChips } from './CategoryChips';
import { NoWaypoints, TimelineNote } from './TimelineNote';
import { TimelineRow } from './TimelineRow';
import { filterTimeline, type TimelineEntry } from '../../services/timeline.service';
import type { WaypointCategory } from '../../types';

const PREVIEW_ENTRY_COUNT = 5;

interface WaypointsSectionProps {
  place: Place;
  timeline: TimelineEntry[];
}

/** The category chips and the start of the timeline. */
export function WaypointsSection({ place, timeline }: WaypointsSectionProps): ReactNode {
  const navigation = useNavigation();
  const [categories, setCategories] = useState<WaypointCategory[]>();
  const entries = filterTimeline(timeline, categories);
  const openTimeline = (waypointId?: string): void =>
    navigation.navigate('Waypoints', { placeId: place.id, categories, waypointId });
  return (
    <Section title="Along the trail">
      <CategoryChips
        timeline={timeline}
        categories={categories}
        onChange={setCategories}
        style={styles.chips}
      />
      <Card hasPadding={false}>
        {entries.length === 0 && <NoWaypoints />}
        {entries.slice(0, PREVIEW_ENTRY_COUNT).map((entry, index) => (
          <TimelineRow key={index} entry={entry} onSelect={({ id }) => openTimeline(id)} />
        ))}
      </Card>
      {entries.length > PREVIEW_ENTRY_COUNT && (
        <Button
          label="Show all on the map"
          emphasis="outlined"
          isCompact
          onPress={() => openTimeline()}
        />
      )}
      <TimelineNote place={place} />
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
});
