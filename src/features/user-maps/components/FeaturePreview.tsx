import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAccountAction } from '@/features/auth';
import { Button, ButtonRow, IconButton, Text, useConfirm } from '@/shared/components';
import { spacing } from '@/shared/design';
import { PhotoStrip, useOwnPhotos } from '@/shared/photos';
import { useServices } from '@/shared/services';
import { RejectionNotice, saveMutations, SyncBadge } from '@/shared/sync';
import { useUnits } from '@/shared/units';

import { PanelHeader } from './PanelHeader';
import { describeGeometry, getFeatureTitle } from '../services/featureText.service';
import type { MapFeature } from '../types';
import { SHAPE_DISPLAY } from '../userMaps.config';

interface FeaturePreviewProps {
  feature: MapFeature;
  onEditDetails: () => void;
  onEditShape: () => void;
  onClose: () => void;
}

/** The selected marker or area, with its note, photos and actions. */
export function FeaturePreview({
  feature,
  onEditDetails,
  onEditShape,
  onClose,
}: FeaturePreviewProps): ReactNode {
  const services = useServices();
  const confirm = useConfirm();
  const runAction = useAccountAction();
  const { unitSystem } = useUnits();
  const target = { kind: 'mapFeature', id: feature.id } as const;
  const photos = useOwnPhotos(target);
  const { noun } = SHAPE_DISPLAY[feature.geometry.type];

  const handleDelete = (): void =>
    runAction(async () => {
      const isConfirmed = await confirm({
        title: `Delete this ${noun}?`,
        message: 'Its note and photos are deleted too. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) await saveMutations(services, { ...target, operation: 'delete' });
    });

  return (
    <>
      <PanelHeader
        title={getFeatureTitle(feature)}
        subtitle={describeGeometry(feature.geometry, unitSystem)}
      >
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${noun}`}
          appearance="tinted"
          color="danger"
          onPress={handleDelete}
        />
        <IconButton icon="close" label={`Deselect ${noun}`} appearance="tinted" onPress={onClose} />
      </PanelHeader>
      {(feature.isPending || feature.note !== '' || photos.length > 0) && (
        <ScrollView contentContainerStyle={styles.details}>
          {feature.isPending && (
            <View style={styles.badge}>
              <SyncBadge record={feature} />
            </View>
          )}
          <RejectionNotice record={feature} />
          {feature.note !== '' && <Text selectable>{feature.note}</Text>}
          <PhotoStrip photos={photos} />
        </ScrollView>
      )}
      <ButtonRow>
        <Button
          label="Edit"
          icon="pencil-outline"
          emphasis="tonal"
          isCompact
          onPress={onEditDetails}
        />
        <Button
          label={feature.geometry.type === 'Point' ? 'Move' : 'Reshape'}
          icon="cursor-move"
          emphasis="tonal"
          isCompact
          onPress={onEditShape}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  badge: { flexDirection: 'row' },
});
