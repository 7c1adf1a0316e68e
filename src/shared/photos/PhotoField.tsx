import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Text } from '../components';
import { spacing } from '../design';
import { PhotoStrip } from './PhotoStrip';
import { MAX_PHOTO_COUNT, type PhotoDraft } from './usePhotoDraft';

/** The part of a form that adds and removes photos. */
export function PhotoField({ draft }: { draft: PhotoDraft }): ReactNode {
  const { photos, addPhotos, removePhoto } = draft;
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        Photos ({photos.length} of {MAX_PHOTO_COUNT})
      </Text>
      <PhotoStrip photos={photos} thumbnailSize={120} onRemove={removePhoto} />
      {photos.length < MAX_PHOTO_COUNT && (
        <ButtonRow>
          <Button
            label="Add photos"
            icon="image-plus"
            emphasis="tonal"
            isCompact
            onPress={() => addPhotos('library')}
          />
          <Button
            label="Camera"
            icon="camera-outline"
            emphasis="tonal"
            isCompact
            onPress={() => addPhotos('camera')}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
