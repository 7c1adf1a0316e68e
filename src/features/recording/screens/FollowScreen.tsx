import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { HazardMap, PlaceHazardNotice } from '@/features/hazards';
import { useLiveShareOffer } from '@/features/live-share';
import { buildRouteOverlay, LocateButton, type MapCanvasHandle } from '@/features/map';
import { Button, IconButton, StatRow, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatWalkingTime } from '@/shared/format';
import { computeBounds } from '@/shared/geo/measurement';
import type { PlannedRoute, RouteSection } from '@/shared/track';
import { useUnits } from '@/shared/units';

import { IdleGpsBadge } from '../components/GpsBadge';
import { HeaderBar } from '../components/HeaderBar';
import { MapFrame } from '../components/MapFrame';
import { RouteLoader } from '../components/RouteLoader';
import { useRecorderActions } from '../hooks/useRecorderActions';
import { convertToSharedRoute } from '../services/plannedRoute.service';
import { useRecordingState } from '../store/recordingStore';
import type { RouteReference } from '../types';

const MAX_NOTICE_HEIGHT_FRACTION = 0.28;

interface RouteProps {
  route: PlannedRoute;
  /** The part of its trail that `route` was cut from. */
  section: RouteSection | undefined;
}

/** The whole route, before the hiker starts following it. */
export function FollowScreen({ route: { params } }: StaticScreenProps<RouteReference>): ReactNode {
  return (
    <RouteLoader title="Follow" reference={params}>
      {(route) => (
        <RouteOverview route={route} section={'placeId' in params ? params.section : undefined} />
      )}
    </RouteLoader>
  );
}

function RouteOverview({ route, section }: RouteProps): ReactNode {
  const navigation = useNavigation();
  const mapRef = useRef<MapCanvasHandle>(null);
  const { lines } = route;
  const bounds = useMemo(
    () => computeBounds({ type: 'MultiLineString', coordinates: lines }),
    [lines],
  );
  const overlays = useMemo(() => [buildRouteOverlay(lines)], [lines]);
  return (
    <MapFrame
      header={
        <HeaderBar
          title={route.name}
          leadingButton={<IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
          status={<IdleGpsBadge />}
        />
      }
      panel={<FollowPanel route={route} section={section} />}
      renderMap={(insets) => (
        <HazardMap
          {...insets}
          ref={mapRef}
          initialView={{ bounds }}
          overlays={overlays}
          buttons={<LocateButton onLocate={(center) => mapRef.current?.moveCamera({ center })} />}
        />
      )}
    />
  );
}

function FollowPanel({ route, section }: RouteProps): ReactNode {
  const navigation = useNavigation();
  const { startHike, resumeHike, followRoute } = useRecorderActions();
  const { formatDistance, formatHeight } = useUnits();
  const isIdle = useRecordingState(({ recording }) => recording === null);
  const windowHeight = useWindowDimensions().height;
  const offerLiveShare = useLiveShareOffer();
  const { lengthM, gainM, trailId } = route;
  const sharedRoute = convertToSharedRoute(route);
  const { estMinutes } = sharedRoute;
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      isIdle ? startHike(route) : (await resumeHike()) && followRoute(route),
    onSuccess(hasStarted) {
      if (!hasStarted) return;
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Record' }));
      offerLiveShare(sharedRoute);
    },
  });
  return (
    <>
      <StatRow
        stats={[
          { label: 'Distance', value: formatDistance(lengthM) },
          { label: 'Gain', value: gainM === null ? null : formatHeight(gainM) },
          {
            label: 'Estimated time',
            value: estMinutes === null ? null : formatWalkingTime(estMinutes),
          },
        ]}
      />
      <ScrollView
        style={{ maxHeight: windowHeight * MAX_NOTICE_HEIGHT_FRACTION }}
        contentContainerStyle={styles.notices}
      >
        {trailId !== null && <PlaceHazardNotice placeId={trailId} section={section} />}
        <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.35}>
          {isIdle
            ? 'Tarnway records your hike and alerts you if you leave the route, even with the screen off.'
            : 'Your hike in progress continues along this route.'}
        </Text>
      </ScrollView>
      <Button
        label={isIdle ? 'Start hike' : 'Follow this route'}
        icon="navigation-variant"
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
});
