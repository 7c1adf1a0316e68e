import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';

import { CardRow, ListGroup, ListRow, Section, Text, Touchable } from '@/shared/components';
import { createThemedStyles, radius, spacing } from '@/shared/design';
import { formatCount, joinDetails } from '@/shared/format';
import { useCanTransferLargeData } from '@/shared/network/connectionStore';
import { PhotoViewer } from '@/shared/photos';

import type { AgencyPhoto } from '../types';

interface AgencyPhotosProps {
  title: string;
  photos: AgencyPhoto[];
}

/** A scrolling row of credited photos. It is absent when there are none. */
export function AgencyPhotos({ title, photos }: AgencyPhotosProps): ReactNode {
  const styles = useStyles();
  const canLoadPhotos = useCanTransferLargeData();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const shownPhotos = canLoadPhotos ? photos.filter(({ url }) => !failedUrls.includes(url)) : [];
  if (photos.length === 0) return null;
  return (
    <Section title={title}>
      {shownPhotos.length === 0 ? (
        <ListGroup>
          <ListRow
            icon="image-multiple-outline"
            tone="campground"
            title={formatCount(photos.length, 'photo')}
            subtitle={
              canLoadPhotos ? 'Couldn’t load. Tap to try again.' : 'Waiting for Wi-Fi or cellular'
            }
            actionIcon="refresh"
            onPress={canLoadPhotos ? () => setFailedUrls([]) : undefined}
          />
        </ListGroup>
      ) : (
        <CardRow>
          {shownPhotos.map((photo, index) => (
            <Touchable
              key={`${photo.url}-${index}`}
              onPress={() => setOpenIndex(index)}
              style={styles.figure}
            >
              <Image
                accessibilityLabel={photo.title || 'Photo'}
                source={photo.url}
                onError={() => setFailedUrls((urls) => [...urls, photo.url])}
                style={styles.photo}
              />
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                Photo: {photo.credit}
              </Text>
            </Touchable>
          ))}
        </CardRow>
      )}
      {openIndex !== null && (
        <PhotoViewer
          photos={shownPhotos.map(({ url, title, credit }, index) => ({
            id: String(index),
            uri: url,
            caption: joinDetails(title, `Photo: ${credit}`),
          }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: { width: 272, gap: spacing.xs },
  photo: { height: 190, borderRadius: radius.lg, backgroundColor: colors.hairline },
}));
