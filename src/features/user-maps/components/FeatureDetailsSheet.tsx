import { type ReactNode, useState } from 'react';

import { useAccountAction } from '@/features/auth';
import { FormSheet, TextField } from '@/shared/components';
import { PhotoField, usePhotoDraft } from '@/shared/photos';
import { useServices } from '@/shared/services';
import { pickChangedFields, saveMutations } from '@/shared/sync';

import type { MapFeature } from '../types';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, SHAPE_DISPLAY } from '../userMaps.config';

export type FeatureDetails = Pick<MapFeature, 'id' | 'name' | 'note' | 'geometry'>;

interface FeatureDetailsSheetProps {
  feature: FeatureDetails;
  onClose: () => void;
}

/** Edits the name, note and photos of a marker or area. */
export function FeatureDetailsSheet({ feature, onClose }: FeatureDetailsSheetProps): ReactNode {
  const services = useServices();
  const runAction = useAccountAction();
  const [name, setName] = useState(feature.name);
  const [note, setNote] = useState(feature.note);
  const target = { kind: 'mapFeature', id: feature.id } as const;
  const photoDraft = usePhotoDraft(target);
  const fields = pickChangedFields(feature, { name: name.trim(), note: note.trim() });

  const handleSave = (): void =>
    runAction(async () => {
      await saveMutations(
        services,
        { ...target, operation: 'update', fields },
        ...photoDraft.listMutations(),
      );
      onClose();
    });

  return (
    <FormSheet
      title={`${SHAPE_DISPLAY[feature.geometry.type].title} details`}
      submitButton={{ label: 'Save', onPress: handleSave }}
      hasUnsavedInput={Object.keys(fields).length > 0 || photoDraft.hasChanges}
      onClose={onClose}
    >
      <TextField
        label="Name"
        placeholder="Spring, campsite, viewpoint…"
        defaultValue={feature.name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setName}
      />
      <TextField
        label="Note"
        defaultValue={feature.note}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={setNote}
      />
      <PhotoField draft={photoDraft} />
    </FormSheet>
  );
}
