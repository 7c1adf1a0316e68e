import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useMemo, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayersButton, type MapCanvasHandle } from '@/features/map';
import { Screen } from '@/shared/components';
import { getTrackLines } from '@/shared/track';

import { ActivityLoader } from '../components/ActivityLoader';
import { TrackMap } from '../components/TrackMap';
import type { Activity } from '../types';

/** An activity on the full topo map. */
export function ActivityMapScreen({ route }: StaticScreenProps<{ activityId: string }>): ReactNode {
  return (
    <ActivityLoader activityId={route.params.activityId}>
      {(activity) => <ActivityMap activity={activity} />}
    </ActivityLoader>
  );
}

function ActivityMap({ activity: { name, segments } }: { activity: Activity }): ReactNode {
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapCanvasHandle>(null);
  const lines = useMemo(() => getTrackLines(segments), [segments]);
  return (
    <Screen title={name} isScrollable={false}>
      <TrackMap
        ref={mapRef}
        lines={lines}
        gestures="all"
        hasUserPosition
        bottomInset={insets.bottom}
        buttons={<LayersButton mapRef={mapRef} />}
      />
    </Screen>
  );
}
