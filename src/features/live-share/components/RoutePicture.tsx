import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlacePicture } from '@/features/places';
import { Landscape } from '@/shared/components';

/** The top of a share's card: the trail on shaded relief, or an illustration. */
export function RoutePicture({ placeId }: { placeId: string | null | undefined }): ReactNode {
  if (placeId)
    return (
      <PlacePicture
        place={{ id: placeId, kind: 'trail', photoUrl: '', photoCredit: '' }}
        layout="card"
        style={styles.picture}
      />
    );
  return (
    <View style={styles.picture}>
      <Landscape subject="trail" />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { height: 160, overflow: 'hidden' } });
