import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Rect } from 'react-native-svg';

import { Icon } from '@/shared/components';
import { radius, useColors } from '@/shared/design';
import { type LonLat, projectToMercator } from '@/shared/geo/coordinates';

import { computeFeatureBounds } from '../services/featureOverlays.service';
import type { MapFeature } from '../types';

const THUMBNAIL_SIZE = 76;
const THUMBNAIL_MARGIN = 14;

/** The features' shapes, to scale. */
export function FeatureThumbnail({ features }: { features: MapFeature[] }): ReactNode {
  const colors = useColors();
  const [west, south, east, north] = computeFeatureBounds(features);
  const [minX, minY] = projectToMercator([west, south]);
  const [maxX, maxY] = projectToMercator([east, north]);
  const scale = (THUMBNAIL_SIZE - 2 * THUMBNAIL_MARGIN) / Math.max(maxX - minX, maxY - minY, 1);
  const projectPosition = (position: number[]): [x: number, y: number] => {
    const [x, y] = projectToMercator(position as LonLat);
    return [
      THUMBNAIL_SIZE / 2 + (x - (minX + maxX) / 2) * scale,
      THUMBNAIL_SIZE / 2 - (y - (minY + maxY) / 2) * scale,
    ];
  };
  return (
    <View style={styles.thumbnail}>
      <Svg aria-hidden width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <Rect width="100%" height="100%" rx={radius.md} fill={colors.parkTint} />
        {features.map(({ id, geometry }) => {
          if (geometry.type === 'Polygon')
            return (
              <Polygon
                key={id}
                points={geometry.coordinates[0]?.map(projectPosition).join(' ')}
                fill={colors.park}
                fillOpacity={0.2}
                stroke={colors.park}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            );
          const [x, y] = projectPosition(geometry.coordinates);
          return (
            <Circle
              key={id}
              cx={x}
              cy={y}
              r={4.5}
              fill={colors.park}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          );
        })}
      </Svg>
      {features.length === 0 && (
        <Icon name="map-outline" size={28} color="park" style={styles.emptyIcon} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
  emptyIcon: { position: 'absolute' },
});
