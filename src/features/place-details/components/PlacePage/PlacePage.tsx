import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ForecastSection, PlaceHazardNotice } from '@/features/hazards';
import { TripDownloadButton, TripReadyNotice } from '@/features/offline';
import { formatArea, type Place } from '@/features/places';
import { ReviewsSection } from '@/features/reviews';
import { Card, Notice, StickyBar } from '@/shared/components';
import { shadows, spacing } from '@/shared/design';
import { formatDay } from '@/shared/format';

import { PlaceHeader } from './PlaceHeader';
import { HERO_HEIGHT, PlaceHero, SUMMARY_OVERLAP } from './PlaceHero';
import type { RouteMarker } from '../../hooks/useRouteMarker';
import type { SelectedSection } from '../../services/section.service';

const SOLID_HEADER_SCROLL_OFFSET = 130;

interface PlacePageProps {
  place: Place;
  section?: SelectedSection;
  /** By default the park and state. */
  subtitle?: string;
  /** Content of the card that overlaps the hero. It has no padding of its own. */
  summary: ReactNode;
  heroMarker?: RouteMarker | null;
  /** Content of the sticky bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every place's page, with the parts that all kinds share. */
export function PlacePage({
  place,
  section,
  subtitle = formatArea(place),
  summary,
  heroMarker,
  footer,
  children,
}: PlacePageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  return (
    <View style={styles.page}>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > SOLID_HEADER_SCROLL_OFFSET)
        }
      >
        <PlaceHero
          place={place}
          subtitle={subtitle}
          height={HERO_HEIGHT + insets.top / 2}
          marker={heroMarker}
        />
        <View
          style={[styles.content, { paddingBottom: spacing.xxl + (footer ? 0 : insets.bottom) }]}
        >
          <Card hasPadding={false} style={shadows.floating}>
            {summary}
          </Card>
          {place.removedAt !== null && (
            <Notice
              icon="alert"
              tone="caution"
              title="No longer listed"
              message={`The source stopped listing this place on ${formatDay(place.removedAt)}. Check with the agency before you go.`}
            />
          )}
          <PlaceHazardNotice placeId={place.id} section={section?.range} />
          <TripReadyNotice place={place} section={section} />
          {!place.trail && <TripDownloadButton place={place} emphasis="outlined" isCompact />}
          {children}
          {place.kind === 'campground' && <ForecastSection title="Forecast" placeId={place.id} />}
          <ReviewsSection place={place} />
        </View>
      </ScrollView>
      <PlaceHeader place={place} isSolid={isHeaderSolid} />
      {footer ? <StickyBar>{footer}</StickyBar> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: spacing.lg, marginTop: -SUMMARY_OVERLAP, paddingHorizontal: spacing.lg },
});
