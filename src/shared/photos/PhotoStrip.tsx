import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, IconButton, Touchable } from '../components';
import { createThemedStyles, radius, spacing } from '../design';
import { SyncBadge } from '../sync';
import { type DisplayedPhoto, PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  photos: DisplayedPhoto[];
  thumbnailSize?: number;
  /** Adds a remove button to each photo. */
  onRemove?: (photoId: string) => void;
}

/** A scrolling row of thumbnails that open the viewer. */
export function PhotoStrip({ photos, thumbnailSize = 104, onRemove }: PhotoStripProps): ReactNode {
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {photos.map(({ id, uri, thumbnailUri = uri, syncState }, index) => (
          <View key={id}>
            <Touchable
              aria-label={`Photo ${index + 1} of ${photos.length}`}
              onPress={() => setViewerIndex(index)}
              style={[styles.thumbnail, { minWidth: thumbnailSize, height: thumbnailSize }]}
            >
              <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
                <Icon name="image-outline" size={28} color="textSecondary" />
              </View>
              <Image accessibilityLabel="" source={thumbnailUri} style={StyleSheet.absoluteFill} />
              {syncState && <SyncBadge record={syncState} />}
            </Touchable>
            {onRemove && (
              <IconButton
                icon="close"
                label={`Remove photo ${index + 1}`}
                appearance="floating"
                onPress={() => onRemove(id)}
                style={styles.removeButton}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.sm },
  thumbnail: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  removeButton: { position: 'absolute', top: 2, right: 2 },
}));
