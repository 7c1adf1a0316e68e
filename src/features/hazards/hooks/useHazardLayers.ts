import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { getApiClient, type Schemas } from '@/shared/api';
import { snapBounds } from '@/shared/geo/coordinates';
import { useCurrentTime } from '@/shared/hooks';
import { useCanTransferLargeData } from '@/shared/network/connectionStore';
import { usePreference } from '@/shared/preferences/preferencesStore';
import { type MapCamera, type MapOverlay, useServices } from '@/shared/services';

import { REFRESH_INTERVAL_MS } from '../hazards.config';
import { buildAreaOverlay, buildRadarFrameOverlay } from '../services/hazardOverlays.service';
import { isFeedCurrent } from '../services/hazardText.service';
import type { FeedStatus } from '../types';

const RADAR_FRAME_DURATION_MS = 900;
export const LAYER_PREFERENCES = {
  radar: 'hasRadar',
  weather: 'hasWeatherAlerts',
  wildfire: 'hasWildfires',
} as const;

type HazardLayerName = keyof typeof LAYER_PREFERENCES;

export interface HazardLayer {
  name: HazardLayerName;
  state: 'off' | 'needsConnection' | 'loading' | 'unavailable' | 'current';
  feed: FeedStatus | undefined;
}

export interface HazardLayers {
  layers: HazardLayer[];
  overlays: (MapOverlay | undefined)[];
  /** The time of the radar frame on screen. */
  radarTime: string | undefined;
  isRadarPlaying: boolean;
  setIsRadarPlaying: (isPlaying: boolean) => void;
}

/** A box of a few screens around the camera, on a grid so that small pans reuse a response. */
function computeViewParameters({ center: [lon, lat], zoom }: MapCamera): {
  bbox: string;
  zoom: number;
} {
  const wholeZoom = Math.max(Math.floor(zoom), 0);
  const spanDeg = 360 / 2 ** wholeZoom;
  return {
    bbox: snapBounds([lon - spanDeg, lat - spanDeg, lon + spanDeg, lat + spanDeg], spanDeg).join(),
    zoom: wholeZoom,
  };
}

/** Returns a layer's state, and its data only while that is current. */
function useLayer<Data extends { feed: FeedStatus }>(
  name: HazardLayerName,
  path: string,
  params: object | null,
): [HazardLayer, Data | undefined] {
  const services = useServices();
  const isOn = usePreference(LAYER_PREFERENCES[name]);
  const canLoad = useCanTransferLargeData();
  const nowMs = useCurrentTime();
  const query: UseQueryResult<Data> = useQuery({
    queryKey: ['hazardLayer', path, params],
    queryFn: async ({ signal }) =>
      (await getApiClient(services).get<Data>(path, { params, signal })).data,
    enabled: isOn && canLoad && params !== null,
    refetchInterval: REFRESH_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });

  const getState = (): HazardLayer['state'] => {
    if (!isOn) return 'off';
    if (!canLoad) return 'needsConnection';
    if (query.isPending) return 'loading';
    return !query.isError && isFeedCurrent(query.data.feed, nowMs) ? 'current' : 'unavailable';
  };
  const state = getState();
  return [{ name, state, feed: query.data?.feed }, state === 'current' ? query.data : undefined];
}

/** Loads the overlays that are switched on, for the view of `camera`. */
export function useHazardLayers(camera: MapCamera | null): HazardLayers {
  const { serverUrl } = useServices();
  const view = camera && computeViewParameters(camera);
  const [radarLayer, radar] = useLayer<Schemas['RadarLoop']>('radar', '/radar/', {});
  const [weatherLayer, weather] = useLayer<Schemas['HazardOverlay']>(
    'weather',
    '/hazards/',
    view && { ...view, feed: 'weather' },
  );
  const [wildfireLayer, wildfire] = useLayer<Schemas['HazardOverlay']>(
    'wildfire',
    '/hazards/',
    view && { ...view, feed: 'wildfire' },
  );

  const [isRadarPlaying, setIsRadarPlaying] = useState(false);
  const [tickCount, setTickCount] = useState(0);
  const isAnimating = useIsFocused() && isRadarPlaying && radar !== undefined;
  useEffect(() => {
    if (!isAnimating) return;
    const timer = setInterval(() => setTickCount((count) => count + 1), RADAR_FRAME_DURATION_MS);
    return () => clearInterval(timer);
  }, [isAnimating]);
  const radarTime = radar?.frames.at(isRadarPlaying ? tickCount % radar.frames.length : -1)?.time;

  const weatherOverlay = useMemo(() => weather && buildAreaOverlay(weather), [weather]);
  const wildfireOverlay = useMemo(() => wildfire && buildAreaOverlay(wildfire), [wildfire]);
  const overlays = useMemo(() => {
    const radarOverlays = radar?.frames
      .slice(isRadarPlaying ? 0 : -1)
      .map(({ tilePath, time }) =>
        buildRadarFrameOverlay(serverUrl + tilePath, time, radar.maxZoom, time === radarTime),
      );
    return [...(radarOverlays ?? []), weatherOverlay, wildfireOverlay];
  }, [radar, isRadarPlaying, radarTime, serverUrl, weatherOverlay, wildfireOverlay]);

  return {
    layers: [radarLayer, weatherLayer, wildfireLayer],
    overlays,
    radarTime,
    isRadarPlaying,
    setIsRadarPlaying,
  };
}
