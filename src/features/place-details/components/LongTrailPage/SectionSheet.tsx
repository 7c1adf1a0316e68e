import { type ReactNode, useState } from 'react';

import { Button, FormSheet, Text, TextField } from '@/shared/components';
import { formatMarker, type RouteSection } from '@/shared/track';
import { DISTANCE_UNITS, useUnits } from '@/shared/units';

import { parseSection, type SectionInput } from '../../services/section.service';

interface SectionSheetProps {
  lengthM: number;
  range: RouteSection | undefined;
  onSelect: (range: RouteSection | null) => void;
  onClose: () => void;
}

/** Asks for the start and end of a section. */
export function SectionSheet({ lengthM, range, onSelect, onClose }: SectionSheetProps): ReactNode {
  const { unitSystem } = useUnits();
  const [input, setInput] = useState<SectionInput>({
    start: formatMarker(range?.startM ?? 0, unitSystem),
    end: formatMarker(range?.endM ?? lengthM, unitSystem),
  });
  const [initialInput] = useState(input);
  const [errors, setErrors] = useState<Partial<SectionInput>>({});

  const handleSubmit = (): void => {
    const result = parseSection(input, lengthM, unitSystem);
    if ('range' in result) onSelect(result.range);
    else setErrors(result.errors);
  };

  return (
    <FormSheet
      title="Choose a section"
      submitButton={{ label: 'Use this section', onPress: handleSubmit }}
      onClose={onClose}
    >
      <Text color="textSecondary">Download, Follow and Send route then use only this part.</Text>
      {(['start', 'end'] as const).map((field) => (
        <TextField
          key={field}
          label={`${field === 'start' ? 'From' : 'To'} ${DISTANCE_UNITS[unitSystem].name}`}
          inputMode="decimal"
          selectTextOnFocus
          defaultValue={initialInput[field]}
          error={errors[field]}
          onChangeText={(text) => setInput((current) => ({ ...current, [field]: text }))}
        />
      ))}
      {range && (
        <Button
          label="Use the whole trail"
          emphasis="text"
          isCompact
          onPress={() => onSelect(null)}
        />
      )}
    </FormSheet>
  );
}
