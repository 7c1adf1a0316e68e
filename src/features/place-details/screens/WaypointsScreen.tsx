import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocateButton, MapCanvas, type MapCanvasHandle } from '@/features/map';
import type { Place } from '@/features/places';
import { Screen } from '@/shared/components';
import { createThemedStyles, spacing } from '@/shared/design';
import { joinDetails } from '@/shared/format';
import type { LonLat } from '@/shared/geo/coordinates';
import type { MapPress } from '@/shared/services';

import { CategoryChips } from '../components/LongTrailPage/CategoryChips';
import { NoWaypoints, TimelineNote } from '../components/LongTrailPage/TimelineNote';
import { TimelineRow } from '../components/LongTrailPage/TimelineRow';
import { PlaceLoader } from '../components/PlaceLoader';
import { usePlaceMap } from '../hooks/usePlaceMap';
import { useSelectedSection } from '../hooks/useSelectedSection';
import { useTimeline } from '../hooks/useTimeline';
import { filterTimeline, type TimelineEntry } from '../services/timeline.service';
import { buildWaypointOverlay } from '../services/waypointOverlay.service';
import type { Waypoint, WaypointCategory } from '../types';

const WAYPOINT_ZOOM = 12.5;

type WaypointsParams = { placeId: string; categories?: WaypointCategory[]; waypointId?: string };

/** A long trail's timeline under its map. Choosing a waypoint in one shows it in the other. */
export function WaypointsScreen({
  route: { params },
}: StaticScreenProps<WaypointsParams>): ReactNode {
  return (
    <PlaceLoader placeId={params.placeId}>
      {(place) => <WaypointTimeline place={place} initial={params} />}
    </PlaceLoader>
  );
}

function frameWaypoint({ lon, lat }: Waypoint): { center: LonLat; zoom: number } {
  return { center: [lon, lat], zoom: WAYPOINT_ZOOM };
}

function isEntryOf(entry: TimelineEntry, waypointId: unknown): boolean {
  return entry.type === 'waypoint' && entry.waypoint.id === waypointId;
}

function WaypointTimeline({
  place,
  initial,
}: {
  place: Place;
  initial: WaypointsParams;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapCanvasHandle>(null);
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const [categories, setCategories] = useState(initial.categories);
  const [selectedId, setSelectedId] = useState(initial.waypointId);

  const [section] = useSelectedSection(place);
  const timeline = useTimeline(place, section?.range);
  const entries = useMemo(() => filterTimeline(timeline, categories), [timeline, categories]);
  const { bounds, overlays: routeOverlays } = usePlaceMap(section?.place ?? place, null);
  const overlays = useMemo(() => {
    const waypoints = entries.flatMap((entry) => (entry.type === 'waypoint' ? entry.waypoint : []));
    return [...routeOverlays, buildWaypointOverlay(waypoints, selectedId)];
  }, [entries, routeOverlays, selectedId]);
  const initialWaypoint = place.longTrail?.waypoints.find(({ id }) => id === initial.waypointId);

  const handleRowSelect = (waypoint: Waypoint): void => {
    setSelectedId(waypoint.id);
    mapRef.current?.moveCamera(frameWaypoint(waypoint));
  };

  const handleMapPress = ({ features }: MapPress): void => {
    const waypointId = features[0]?.properties.waypointId;
    const index = entries.findIndex((entry) => isEntryOf(entry, waypointId));
    if (index < 0) return;
    setSelectedId(String(waypointId));
    void listRef.current?.scrollToIndex({ index });
  };

  return (
    <Screen title={joinDetails(section?.label, place.name)} isScrollable={false}>
      <View style={styles.map}>
        <MapCanvas
          ref={mapRef}
          initialView={initialWaypoint ? frameWaypoint(initialWaypoint) : { bounds }}
          overlays={overlays}
          gestures="panAndZoom"
          onPress={handleMapPress}
          buttons={
            <LocateButton
              onLocate={(center) => mapRef.current?.moveCamera({ center, zoom: WAYPOINT_ZOOM })}
            />
          }
        />
      </View>
      <View style={styles.timeline}>
        <CategoryChips
          timeline={timeline}
          categories={categories}
          onChange={setCategories}
          style={styles.chips}
        />
        <FlashList
          ref={listRef}
          data={entries}
          extraData={selectedId}
          getItemType={({ type }) => type}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <TimelineRow
              entry={item}
              isSelected={isEntryOf(item, selectedId)}
              onSelect={handleRowSelect}
            />
          )}
          ListEmptyComponent={NoWaypoints}
          ListFooterComponent={
            <View style={[styles.note, { marginBottom: insets.bottom }]}>
              <TimelineNote place={place} />
            </View>
          }
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 2 },
  timeline: { flex: 3, backgroundColor: colors.surface },
  chips: { paddingVertical: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  note: { padding: spacing.lg },
}));
