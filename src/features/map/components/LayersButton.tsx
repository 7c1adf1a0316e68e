import { type ReactNode, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Sheet } from '@/shared/components';
import { spacing } from '@/shared/design';
import type { LonLat } from '@/shared/geo/coordinates';

import { BaseMapOption } from './BaseMapOption';
import type { MapCanvasHandle } from './MapCanvas';

interface LayersButtonProps {
  mapRef: RefObject<MapCanvasHandle | null>;
  /** Further sections of the sheet. */
  children?: ReactNode;
}

/** Opens the layer sheet. */
export function LayersButton({ mapRef, children }: LayersButtonProps): ReactNode {
  const [previewCenter, setPreviewCenter] = useState<LonLat>();
  return (
    <>
      <IconButton
        icon="layers-outline"
        label="Map layers"
        appearance="floating"
        onPress={() => setPreviewCenter(mapRef.current?.getCamera().center)}
      />
      {previewCenter && (
        <Sheet title="Map layers" onClose={() => setPreviewCenter(undefined)}>
          <View style={styles.options}>
            <BaseMapOption title="Topo lines" preference="hasContours" center={previewCenter} />
            <BaseMapOption title="Hillshade" preference="hasHillshade" center={previewCenter} />
          </View>
          {children}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.md },
});
