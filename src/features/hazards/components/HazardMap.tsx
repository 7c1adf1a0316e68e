import { type ReactNode, type RefObject, useMemo, useState } from 'react';

import { LayersButton, MapCanvas, type MapCanvasHandle, type MapCanvasProps } from '@/features/map';
import type { MapCamera, MapPress } from '@/shared/services';

import { AreaHazardsSheet } from './AreaHazardsSheet';
import { HazardLayerNotes } from './HazardLayerNotes';
import { HazardLayerSwitches } from './HazardLayerSwitches';
import { useHazardLayers } from '../hooks/useHazardLayers';

interface HazardMapProps extends Omit<MapCanvasProps, 'notes'> {
  ref: RefObject<MapCanvasHandle | null>;
}

/** A `MapCanvas` with the layers button and the radar, weather alert and wildfire overlays. */
export function HazardMap({
  ref,
  overlays,
  buttons,
  onPress,
  onCameraChange,
  ...props
}: HazardMapProps): ReactNode {
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [pressedHazardIds, setPressedHazardIds] = useState<number[]>([]);
  const hazardLayers = useHazardLayers(camera);
  const allOverlays = useMemo(
    () => [...hazardLayers.overlays, ...(overlays ?? [])],
    [hazardLayers.overlays, overlays],
  );

  const handlePress = (press: MapPress): void => {
    const hazardIds = press.features.map(({ properties }) => Number(properties.hazardId));
    // A pin inside a hazard's area takes the tap.
    if (hazardIds.length > 0 && hazardIds.every(Number.isFinite))
      setPressedHazardIds([...new Set(hazardIds)]);
    else onPress?.(press);
  };
  const handleCameraChange = (newCamera: MapCamera, isUserGesture: boolean): void => {
    setCamera(newCamera);
    onCameraChange?.(newCamera, isUserGesture);
  };

  return (
    <>
      <MapCanvas
        {...props}
        ref={ref}
        overlays={allOverlays}
        notes={<HazardLayerNotes {...hazardLayers} />}
        buttons={
          <>
            <LayersButton mapRef={ref}>
              <HazardLayerSwitches layers={hazardLayers.layers} />
            </LayersButton>
            {buttons}
          </>
        }
        onPress={handlePress}
        onCameraChange={handleCameraChange}
      />
      {pressedHazardIds.length > 0 && (
        <AreaHazardsSheet
          hazardIds={pressedHazardIds}
          layers={hazardLayers.layers}
          onClose={() => setPressedHazardIds([])}
        />
      )}
    </>
  );
}
