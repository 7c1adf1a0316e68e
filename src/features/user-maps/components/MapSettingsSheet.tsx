import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { useAccountAction } from '@/features/auth';
import {
  FormSheet,
  ListGroup,
  ListRow,
  SwitchRow,
  TextField,
  useConfirm,
} from '@/shared/components';
import { useServices } from '@/shared/services';
import { pickChangedFields, saveMutations } from '@/shared/sync';

import type { UserMap } from '../types';
import { MAX_NAME_LENGTH } from '../userMaps.config';

interface MapSettingsSheetProps {
  /** Absent for a new map. */
  userMap?: UserMap;
  onClose: () => void;
}

/** Creates a map, or renames, hides or deletes one. */
export function MapSettingsSheet({ userMap, onClose }: MapSettingsSheetProps): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useAccountAction();
  const initialName = userMap?.name ?? '';
  const isInitiallyShown = userMap?.isShown ?? true;
  const [name, setName] = useState(initialName);
  const [isShown, setIsShown] = useState(isInitiallyShown);
  const fields = { name: name.trim(), isShown };

  async function createMap(): Promise<void> {
    const id = randomUUID();
    const createdAt = new Date().toISOString();
    await saveMutations(services, {
      kind: 'userMap',
      id,
      operation: 'create',
      fields: { ...fields, createdAt },
    });
    onClose();
    navigation.navigate('UserMap', { mapId: id });
  }

  async function updateMap(original: UserMap): Promise<void> {
    await saveMutations(services, {
      kind: 'userMap',
      id: original.id,
      operation: 'update',
      fields: pickChangedFields(original, fields),
    });
    onClose();
  }

  async function deleteMap({ id }: UserMap): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${initialName}?`,
      message:
        'Its markers, areas and photos are deleted from all your phones. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveMutations(services, { kind: 'userMap', id, operation: 'delete' });
    onClose();
    navigation.goBack();
  }

  return (
    <FormSheet
      title={userMap ? 'Map settings' : 'New map'}
      submitButton={{
        label: userMap ? 'Save' : 'Create map',
        isDisabled: fields.name === '',
        onPress: () => runAction(() => (userMap ? updateMap(userMap) : createMap())),
      }}
      hasUnsavedInput={name !== initialName || isShown !== isInitiallyShown}
      onClose={onClose}
    >
      <TextField
        label="Map name"
        placeholder="Summer backpacking trip"
        defaultValue={initialName}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setName}
      />
      <ListGroup>
        <SwitchRow
          icon="map-outline"
          tone="park"
          title="Show on the Map tab"
          isOn={isShown}
          onChange={setIsShown}
        />
        {userMap && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title="Delete map"
            actionIcon={null}
            onPress={() => runAction(() => deleteMap(userMap))}
          />
        )}
      </ListGroup>
    </FormSheet>
  );
}
