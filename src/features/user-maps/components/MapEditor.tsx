import { randomUUID } from 'expo-crypto';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccountAction } from '@/features/auth';
import {
  LocateButton,
  MapCanvas,
  type MapCanvasHandle,
  type MapCanvasProps,
  unprojectPixel,
  useHomeCamera,
} from '@/features/map';
import { Button, ButtonRow, Card, useConfirm } from '@/shared/components';
import { radius, shadows, spacing, useColors } from '@/shared/design';
import { CONTIGUOUS_US_BOUNDS, type LonLat } from '@/shared/geo/coordinates';
import { playImpactHaptic } from '@/shared/haptics';
import { useLayoutSize } from '@/shared/hooks';
import { getUserLocationStore } from '@/shared/location/userLocationStore';
import { type MapPress, useServices } from '@/shared/services';
import { saveMutations } from '@/shared/sync';

import { DraftToolbar } from './DraftToolbar';
import type { FeatureDetails } from './FeatureDetailsSheet';
import { FeaturePreview } from './FeaturePreview';
import { PanelHeader } from './PanelHeader';
import {
  buildDraftOverlays,
  buildFeatureOverlays,
  buildHighlightOverlay,
  computeFeatureBounds,
} from '../services/featureOverlays.service';
import { applyPressToDraft, findPressedUserFeature } from '../services/mapPress.service';
import {
  convertToDraft,
  createShapeDraft,
  hasEdits,
  placePosition,
  type ShapeDraft,
} from '../services/shapeDraft.service';
import type { FeatureGeometry, MapFeature } from '../types';
import { DISCARD_SHAPE_CONFIRMATION } from '../userMaps.config';

const LOCATE_ZOOM = 14;
// A selected feature's panel can reach a little above the map's center.
const PANEL_CLEARANCE_PX = 90;
const ESTIMATED_PANEL_HEIGHT = 68;

interface MapEditorProps {
  mapId: string;
  features: MapFeature[];
  selectedId: string | undefined;
  draft: ShapeDraft | null;
  onSelect: (featureId: string | undefined) => void;
  onDraftChange: (draft: ShapeDraft | null) => void;
  onEditDetails: (feature: FeatureDetails) => void;
}

/** The topo map with a personal map's features, and the floating panel that edits them. */
export function MapEditor({
  mapId,
  features,
  selectedId,
  draft,
  onSelect,
  onDraftChange,
  onEditDetails,
}: MapEditorProps): ReactNode {
  const services = useServices();
  const colors = useColors();
  const confirm = useConfirm();
  const runAction = useAccountAction();
  const homeCamera = useHomeCamera();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const panelBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const selectedFeature = features.find(({ id }) => id === selectedId);

  const draftFeatureId = draft?.featureId;
  const featureOverlays = useMemo(
    () =>
      buildFeatureOverlays(
        features.filter(({ id }) => id !== draftFeatureId),
        colors,
      ),
    [features, draftFeatureId, colors],
  );
  const overlays = useMemo(() => {
    if (draft) return [...featureOverlays, ...buildDraftOverlays(draft, colors)];
    return [
      ...featureOverlays,
      selectedFeature && buildHighlightOverlay(selectedFeature.geometry, colors),
    ];
  }, [featureOverlays, draft, selectedFeature, colors]);
  const [initialView] = useState((): MapCanvasProps['initialView'] => {
    if (features.length > 0)
      return { bounds: computeFeatureBounds(selectedFeature ? [selectedFeature] : features) };
    if (homeCamera) return homeCamera;
    const { fix } = getUserLocationStore(services).getState();
    return fix
      ? { center: [fix.lon, fix.lat], zoom: LOCATE_ZOOM }
      : { bounds: CONTIGUOUS_US_BOUNDS };
  });

  const moveAbovePanel = ([, lat]: LonLat): void => {
    const camera = mapRef.current?.getCamera();
    if (!camera) return;
    const [centerLon, centerLat] = camera.center;
    const [, lowestVisibleLat] = unprojectPixel(
      camera,
      { width: 0, height: 0 },
      0,
      -PANEL_CLEARANCE_PX,
    );
    if (lat < lowestVisibleLat)
      mapRef.current?.moveCamera({ center: [centerLon, centerLat + lat - lowestVisibleLat] });
  };
  const handleMapPress = (press: MapPress): void => {
    if (draft) {
      playImpactHaptic();
      return onDraftChange(applyPressToDraft(draft, press));
    }
    const featureId = findPressedUserFeature(press)?.featureId;
    onSelect(featureId);
    if (featureId) moveAbovePanel(press.position);
  };
  const handleLocate = (center: LonLat): void => {
    mapRef.current?.moveCamera({
      center,
      zoom: Math.max(mapRef.current.getCamera().zoom, LOCATE_ZOOM),
    });
    if (draft?.type === 'Point') onDraftChange(placePosition(draft, center));
  };
  const handleAddMarker = (): void => {
    if (mapRef.current)
      onDraftChange(createShapeDraft('Point', [mapRef.current.getCamera().center]));
  };
  const handleCancel = async (): Promise<void> => {
    const needsConfirmation = draft?.type === 'Polygon' && hasEdits(draft);
    if (!needsConfirmation || (await confirm(DISCARD_SHAPE_CONFIRMATION))) onDraftChange(null);
  };
  const handleDone = (geometry: FeatureGeometry): void =>
    runAction(async () => {
      const target = { kind: 'mapFeature', id: draftFeatureId ?? randomUUID() } as const;
      if (draftFeatureId) {
        await saveMutations(services, { ...target, operation: 'update', fields: { geometry } });
      } else {
        const fields = { mapId, geometry, name: '', note: '', createdAt: new Date().toISOString() };
        await saveMutations(services, { ...target, operation: 'create', fields });
        onEditDetails({ id: target.id, ...fields });
      }
      onDraftChange(null);
      onSelect(target.id);
      if (geometry.type === 'Point') moveAbovePanel(geometry.coordinates as LonLat);
    });

  return (
    <>
      <MapCanvas
        ref={mapRef}
        initialView={initialView}
        overlays={overlays}
        gestures="panAndZoom"
        bottomInset={panelBottom + (panelSize?.height ?? ESTIMATED_PANEL_HEIGHT)}
        buttons={<LocateButton onLocate={handleLocate} />}
        onPress={handleMapPress}
      />
      <Card onLayout={handlePanelLayout} style={[styles.panel, { bottom: panelBottom }]}>
        {draft && (
          <DraftToolbar
            draft={draft}
            onChange={onDraftChange}
            onCancel={handleCancel}
            onDone={handleDone}
          />
        )}
        {!draft && selectedFeature && (
          <FeaturePreview
            feature={selectedFeature}
            onEditDetails={() => onEditDetails(selectedFeature)}
            onEditShape={() => onDraftChange(convertToDraft(selectedFeature))}
            onClose={() => onSelect(undefined)}
          />
        )}
        {!draft && features.length === 0 && (
          <PanelHeader
            title="Make this map yours"
            subtitle="Move the map to your spot, then mark it."
          />
        )}
        {!draft && !selectedFeature && (
          <ButtonRow>
            <Button label="Add marker" icon="map-marker-plus" isCompact onPress={handleAddMarker} />
            <Button
              label="Draw area"
              icon="vector-polygon"
              emphasis="tonal"
              isCompact
              onPress={() => onDraftChange(createShapeDraft('Polygon'))}
            />
          </ButtonRow>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    maxHeight: '55%',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.xl,
    ...shadows.floating,
  },
});
