import { type ReactNode, useState } from 'react';

import { FormSheet, TextField } from '@/shared/components';
import { useServices } from '@/shared/services';
import { saveMutations } from '@/shared/sync';

import { useAccountAction } from '../hooks/useAccountAction';
import { buildProfileMutation, DEFAULT_DISPLAY_NAME, useProfile } from '../hooks/useProfile';

/** Edits the user's public name. */
export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const services = useServices();
  const runAction = useAccountAction();
  const [initialName] = useState(useProfile()?.displayName ?? '');
  const [name, setName] = useState(initialName);
  const error = name.includes('@') ? 'Your name is public, so it can’t contain an @.' : null;
  const handleSave = (): void =>
    runAction(async () => {
      await saveMutations(services, buildProfileMutation({ displayName: name.trim() }));
      onClose();
    });
  return (
    <FormSheet
      title="Your name"
      submitButton={{ label: 'Save', isDisabled: error !== null, onPress: handleSave }}
      hasUnsavedInput={name !== initialName}
      onClose={onClose}
    >
      <TextField
        label="Display name"
        placeholder={DEFAULT_DISPLAY_NAME}
        hint="Shown on your reviews and the hikes you share."
        error={error}
        defaultValue={initialName}
        maxLength={40}
        autoComplete="name"
        autoCapitalize="words"
        onChangeText={setName}
      />
    </FormSheet>
  );
}
