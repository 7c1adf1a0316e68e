import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import { createThemedStyles, radius, spacing, useColorScheme } from '@/shared/design';
import type { LonLat } from '@/shared/geo/coordinates';
import { usePreference } from '@/shared/preferences/preferencesStore';
import { useUpdatePreferences } from '@/shared/preferences/useUpdatePreferences';
import { useServices } from '@/shared/services';

import { buildTopoStyle } from '../style/topoStyle';

const PREVIEW_ZOOM = 12;
const ignoreEvent = (): void => undefined;

interface BaseMapOptionProps {
  title: string;
  preference: 'hasContours' | 'hasHillshade';
  center: LonLat;
}

/** A toggle for one base layer, pictured by a small map of `center` with only that layer. */
export function BaseMapOption({ title, preference, center }: BaseMapOptionProps): ReactNode {
  const styles = useStyles();
  const { MapRenderer, serverUrl } = useServices();
  const colorScheme = useColorScheme();
  const isOn = usePreference(preference);
  const updatePreferences = useUpdatePreferences();
  const [cameraTarget] = useState({
    sequence: 0,
    durationMs: 0,
    camera: { center, zoom: PREVIEW_ZOOM, bearing: 0, pitch: 0 },
  });
  const previewStyle = useMemo(() => {
    const style = buildTopoStyle({
      serverUrl,
      colorScheme,
      hasContours: false,
      hasHillshade: false,
      [preference]: true,
    });
    return { ...style, layers: style.layers.filter(({ type }) => type !== 'symbol') };
  }, [serverUrl, colorScheme, preference]);

  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={isOn}
      onPress={() => updatePreferences({ [preference]: !isOn })}
      style={styles.option}
    >
      <View style={[styles.frame, isOn && styles.selectedFrame]}>
        <View style={styles.preview}>
          <MapRenderer
            mapStyle={previewStyle}
            overlays={[]}
            cameraTarget={cameraTarget}
            gestures="none"
            onPress={ignoreEvent}
            onCameraChange={ignoreEvent}
            onLoadError={ignoreEvent}
          />
        </View>
      </View>
      <View style={styles.label}>
        <Icon
          name={isOn ? 'check-circle' : 'circle-outline'}
          size={20}
          color={isOn ? 'secondary' : 'textSecondary'}
        />
        <Text variant="bodyStrong" color={isOn ? 'secondary' : 'text'} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flex: 1, gap: spacing.sm },
  frame: { padding: 2, borderRadius: radius.lg, borderWidth: 2, borderColor: colors.hairline },
  selectedFrame: { borderColor: colors.secondary },
  preview: {
    height: 84,
    borderRadius: radius.md,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.page,
  },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
}));
