import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { MapCanvas, unprojectPixel, useHomeCamera } from '@/features/map';
import { Screen, TextField } from '@/shared/components';
import { createThemedStyles, spacing } from '@/shared/design';
import { formatCount, joinDetails } from '@/shared/format';
import { CONTIGUOUS_US_BOUNDS, snapBounds } from '@/shared/geo/coordinates';
import { type Size, useDebouncedValue, useLayoutSize } from '@/shared/hooks';
import type { MapCamera } from '@/shared/services';
import { useUnits } from '@/shared/units';

import { DetailControl } from '../components/DetailControl';
import { type BoxInsets, SelectionBox } from '../components/SelectionBox';
import { SizeNotice } from '../components/SizeNotice';
import { StartDownloadButton } from '../components/StartDownloadButton';
import { TerrainSwitch } from '../components/TerrainSwitch';
import { useDownloadPlan } from '../hooks/useDownloadPlan';
import { formatExtent } from '../hooks/useTrip';
import { BOUNDS_STEP_DEG } from '../services/downloadRules.service';

const ESTIMATE_DELAY_MS = 300;
const MAX_NAME_LENGTH = 60;
const MAP_HEIGHT_FRACTION = 0.56;
const INITIAL_INSETS: BoxInsets = { top: 28, right: 32, bottom: 56, left: 32 };

/** Chooses a box on the map and downloads it. */
export function AddRegionScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const homeCamera = useHomeCamera();
  const [layoutSize, handleLayout] = useLayoutSize();
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [insets, setInsets] = useState(INITIAL_INSETS);
  const [name, setName] = useState('');
  // The map keeps its first size, so that the keyboard covers it instead of changing the box.
  const [mapSize, setMapSize] = useState<Size | null>(null);
  if (layoutSize && !mapSize)
    setMapSize({ width: layoutSize.width, height: layoutSize.height * MAP_HEIGHT_FRACTION });

  const bounds = useMemo(() => {
    if (!camera || !mapSize) return null;
    const southwest = unprojectPixel(camera, mapSize, insets.left, mapSize.height - insets.bottom);
    const northeast = unprojectPixel(camera, mapSize, mapSize.width - insets.right, insets.top);
    return snapBounds([...southwest, ...northeast], BOUNDS_STEP_DEG);
  }, [camera, mapSize, insets]);
  const isSettled = useDebouncedValue(bounds, ESTIMATE_DELAY_MS) === bounds;
  const plan = useDownloadPlan(isSettled ? bounds : null, navigation.goBack);
  const { data: estimate } = plan.estimate;
  const suggestedName = estimate?.name || 'My region';

  return (
    <Screen
      title="Add region"
      isScrollable={false}
      footer={
        <StartDownloadButton plan={plan} name={name.trim() || suggestedName} placeId={null} />
      }
    >
      <View onLayout={handleLayout} style={styles.content}>
        {mapSize && (
          <>
            <View style={mapSize}>
              <MapCanvas
                initialView={
                  homeCamera
                    ? { center: homeCamera.center, zoom: homeCamera.zoom - 1.5 }
                    : { bounds: CONTIGUOUS_US_BOUNDS }
                }
                gestures="panAndZoom"
                onCameraChange={setCamera}
              />
              <SelectionBox mapSize={mapSize} insets={insets} onChange={setInsets} />
            </View>
            <View style={{ height: mapSize.height / MAP_HEIGHT_FRACTION - mapSize.height }}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.options}
              >
                <SizeNotice plan={plan} />
                <DetailControl plan={plan} />
                <View style={styles.switchRow}>
                  <TerrainSwitch plan={plan} />
                </View>
                <TextField
                  label="Name"
                  placeholder={suggestedName}
                  maxLength={MAX_NAME_LENGTH}
                  value={name}
                  onChangeText={setName}
                  hint={joinDetails(
                    bounds && formatExtent(bounds, units),
                    estimate && formatCount(estimate.placeCount, 'place'),
                  )}
                />
              </ScrollView>
            </View>
          </>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  options: { gap: spacing.md, padding: spacing.lg },
  switchRow: { marginHorizontal: -spacing.md },
}));
