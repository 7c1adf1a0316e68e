import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Place, PlacePicture } from '@/features/places';
import { Text } from '@/shared/components';
import { colorsByScheme, fixedColors, radius, spacing } from '@/shared/design';
import { projectToMercator } from '@/shared/geo/coordinates';
import { type Size, useLayoutSize } from '@/shared/hooks';

import type { RouteMarker } from '../../hooks/useRouteMarker';

export const HERO_HEIGHT = 280;
export const SUMMARY_OVERLAP = spacing.xxl;
const TITLE_BOTTOM = SUMMARY_OVERLAP + spacing.lg;
const SCRIM_HEIGHT_ABOVE_TITLE = 40;
const TOP_SCRIM_FRACTION = 0.22;
const SCRIM_FADE_FRACTION = 0.3;

interface PlaceHeroProps {
  place: Place;
  subtitle: string;
  height: number;
  marker?: RouteMarker | null;
}

/** Returns where `marker` lies in the hero, which the picture covers centered. */
function projectMarker(
  { picture }: Place,
  marker: RouteMarker,
  size: Size,
): { left: number; top: number } | null {
  if (!picture.projection) return null;
  const { offsetX, offsetY, scaleX, scaleY, scaleElevation } = picture.projection;
  const [x, y] = projectToMercator(marker.position);
  const scale = Math.max(size.width / picture.width, size.height / picture.height);
  return {
    left: size.width / 2 + (offsetX + x * scaleX - picture.width / 2) * scale,
    top:
      size.height / 2 +
      (offsetY + y * scaleY + marker.elevationM * scaleElevation - picture.height / 2) * scale,
  };
}

/** The picture and title at the top of a place's page. */
export function PlaceHero({ place, subtitle, height, marker }: PlaceHeroProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  const [titleSize, handleTitleLayout] = useLayoutSize();
  const scrimHeight = TITLE_BOTTOM + (titleSize?.height ?? spacing.huge) + SCRIM_HEIGHT_ABOVE_TITLE;
  const scrimStart = Math.max(1 - scrimHeight / (size?.height ?? height), TOP_SCRIM_FRACTION);
  const markerPosition = marker && size && projectMarker(place, marker, size);
  return (
    <View onLayout={handleLayout} style={[styles.hero, { minHeight: height }]}>
      <PlacePicture
        place={place}
        layout="hero"
        reliefCredit={place.picture.credit}
        reliefOverlay={
          markerPosition && <View testID="hero-marker" style={[styles.marker, markerPosition]} />
        }
        creditStyle={styles.credit}
        style={StyleSheet.absoluteFill}
      >
        <LinearGradient
          colors={[
            fixedColors.backdrop,
            fixedColors.pictureScrimClear,
            fixedColors.pictureScrimClear,
            fixedColors.pictureScrim,
          ]}
          locations={[0, TOP_SCRIM_FRACTION, scrimStart, scrimStart + SCRIM_FADE_FRACTION]}
          style={StyleSheet.absoluteFill}
        />
      </PlacePicture>
      <View onLayout={handleTitleLayout}>
        <Text
          role="heading"
          variant={place.name.length > 24 ? 'headline' : 'display'}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {place.name}
        </Text>
        {subtitle !== '' && (
          <Text variant="label" maxFontSizeMultiplier={1.4} style={styles.text}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xl,
    paddingTop: 140,
    paddingBottom: TITLE_BOTTOM,
  },
  text: { color: fixedColors.white },
  credit: {
    right: spacing.lg,
    bottom: SUMMARY_OVERLAP + 2,
    backgroundColor: 'transparent',
    opacity: 0.8,
  },
  marker: {
    position: 'absolute',
    width: 18,
    height: 18,
    margin: -9,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: fixedColors.white,
    backgroundColor: colorsByScheme.light.secondary,
  },
});
