import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SwitchRow, Text } from '@/shared/components';
import { radius, spacing } from '@/shared/design';
import { formatAge, joinDetails, preventLineBreaks } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';
import { useUpdatePreferences } from '@/shared/preferences/useUpdatePreferences';

import { AREA_COLORS, FEED_DISPLAY, RADAR_LEGEND } from '../hazards.config';
import { type HazardLayer, LAYER_PREFERENCES } from '../hooks/useHazardLayers';

const LAYER_DISPLAY = {
  radar: {
    tone: 'secondary',
    description: 'Rain and snow in the lower 48 states',
    legend: RADAR_LEGEND,
  },
  weather: {
    tone: 'caution',
    description: 'Warnings, watches and advisories',
    legend: [{ label: 'Alert area', color: AREA_COLORS.weather }],
  },
  wildfire: {
    tone: 'danger',
    description: 'Mapped perimeters. New fires may have none',
    legend: [
      { label: 'Wildfire', color: AREA_COLORS.wildfire },
      { label: 'Prescribed burn', color: AREA_COLORS.prescribed_burn },
    ],
  },
} as const;

function describeLayer({ name, state, feed }: HazardLayer, nowMs: number): string {
  const updateText = feed?.checkedAt && `Updated ${formatAge(feed.checkedAt, nowMs)}`;
  return {
    off: LAYER_DISPLAY[name].description,
    needsConnection: 'Needs Wi-Fi or cellular',
    loading: 'Loading…',
    unavailable: joinDetails('Couldn’t check', updateText),
    current: joinDetails(
      feed?.sourceName,
      updateText,
      name === 'radar' && preventLineBreaks('Lower 48 only'),
    ),
  }[state];
}

/** The layer sheet's switches, each with its legend and update time. */
export function HazardLayerSwitches({ layers }: { layers: HazardLayer[] }): ReactNode {
  const updatePreferences = useUpdatePreferences();
  const nowMs = useCurrentTime();
  return (
    <View style={styles.rows}>
      {layers.map((layer) => {
        const { name, state } = layer;
        return (
          <View key={name}>
            <Divider />
            <SwitchRow
              {...FEED_DISPLAY[name]}
              tone={LAYER_DISPLAY[name].tone}
              subtitle={describeLayer(layer, nowMs)}
              isOn={state !== 'off'}
              onChange={(isOn) => updatePreferences({ [LAYER_PREFERENCES[name]]: isOn })}
            />
            {state !== 'off' && (
              <View style={styles.legend}>
                {LAYER_DISPLAY[name].legend.map(({ label, color }) => (
                  <View key={label} style={styles.legendItem}>
                    <View style={[styles.swatch, { backgroundColor: color }]} />
                    <Text variant="caption" color="textSecondary">
                      {label}
                    </Text>
                  </View>
                ))}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    paddingLeft: 64,
    paddingBottom: spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
