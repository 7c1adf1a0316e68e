import type { ReactNode } from 'react';

import { TextField } from '@/shared/components';

import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  validateActivityName,
} from '../services/activityText.service';
import type { ActivityText } from '../types';

interface ActivityTextFieldsProps {
  text: ActivityText;
  onChange: (text: ActivityText) => void;
}

/** The name and notes of an activity. */
export function ActivityTextFields({ text, onChange }: ActivityTextFieldsProps): ReactNode {
  return (
    <>
      <TextField
        label="Name"
        value={text.name}
        error={validateActivityName(text.name)}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={(name) => onChange({ ...text, name })}
      />
      <TextField
        label="Notes"
        placeholder="How was the trail?"
        value={text.notes}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        onChangeText={(notes) => onChange({ ...text, notes })}
      />
    </>
  );
}
