import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, Landscape, Text } from '@/shared/components';
import { colorsByScheme, fixedColors, radius, spacing, useColors } from '@/shared/design';
import { useCanTransferLargeData } from '@/shared/network/connectionStore';

import { useReliefSource } from '../hooks/useReliefSource';
import { KIND_DISPLAY } from '../places.config';
import type { PictureLayout } from '../services/place.service';
import type { PlaceSummary } from '../types';

const FADE_DURATION_MS = 200;
// Where the server centers a campground or park in each layout.
const SUBJECT_TOP = { card: '50%', square: '50%', hero: '41%' } as const;

interface PlacePictureProps {
  place: Pick<PlaceSummary, 'id' | 'kind' | 'photoUrl' | 'photoCredit'>;
  layout: PictureLayout;
  /** Drawn over the relief picture only, not over the illustration or a photo. */
  reliefOverlay?: ReactNode;
  reliefCredit?: string;
  /** Drawn over any picture, under its credit. */
  children?: ReactNode;
  creditStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
}

/** The best picture that loads: a credited photo, else shaded relief, else an illustration. */
export function PlacePicture(props: PlacePictureProps): ReactNode {
  // The key resets the load state when a list recycles the view for another place.
  return <PictureLayers key={props.place.id} {...props} />;
}

function PictureLayers({
  place,
  layout,
  reliefOverlay,
  reliefCredit,
  children,
  creditStyle,
  style,
}: PlacePictureProps): ReactNode {
  const { id, kind, photoUrl, photoCredit } = place;
  const relief = useReliefSource(id, layout);
  const canLoadPhoto = useCanTransferLargeData();
  const [hasRelief, setHasRelief] = useState(false);
  const [hasPhoto, setHasPhoto] = useState(false);
  // A square is too small for the credit that a photo needs.
  const showsPhoto = photoUrl !== '' && layout !== 'square' && (canLoadPhoto || hasPhoto);
  const credit = hasPhoto ? photoCredit && `Photo: ${photoCredit}` : hasRelief && reliefCredit;
  const backgroundColor = useColors()[`${kind}Tint`];
  const variant = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);

  return (
    <View style={[styles.frame, { backgroundColor }, style]}>
      {relief.hasFailed && <Landscape subject={KIND_DISPLAY[kind].subject} variant={variant} />}
      <Image
        accessibilityLabel=""
        source={relief.source}
        // A downloaded place's card shows its hero, whose subject is above its middle.
        contentPosition={layout === 'card' ? { top: '28%', left: '50%' } : 'center'}
        onError={relief.onError}
        transition={FADE_DURATION_MS}
        onLoad={() => setHasRelief(true)}
        style={[StyleSheet.absoluteFill, !hasRelief && styles.invisible]}
      />
      {hasRelief && !hasPhoto && reliefOverlay}
      {hasRelief && (kind === 'campground' || kind === 'park') && (
        <View
          style={[
            styles.marker,
            { top: SUBJECT_TOP[layout], backgroundColor: colorsByScheme.light[kind] },
          ]}
        >
          <Icon name={KIND_DISPLAY[kind].icon} size={18} style={styles.white} />
        </View>
      )}
      {showsPhoto && (
        <Image
          accessibilityLabel=""
          source={photoUrl}
          transition={FADE_DURATION_MS}
          onLoad={() => setHasPhoto(true)}
          style={[StyleSheet.absoluteFill, !hasPhoto && styles.invisible]}
        />
      )}
      {children}
      {Boolean(credit) && (
        <View style={[styles.credit, creditStyle]}>
          <Text variant="credit" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.white}>
            {credit}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  invisible: { opacity: 0 },
  marker: {
    position: 'absolute',
    left: '50%',
    width: 32,
    height: 32,
    margin: -16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: fixedColors.white,
  },
  credit: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '70%',
    paddingHorizontal: 6,
    borderRadius: radius.sm,
    backgroundColor: fixedColors.pictureScrim,
  },
  white: { color: fixedColors.white },
});
