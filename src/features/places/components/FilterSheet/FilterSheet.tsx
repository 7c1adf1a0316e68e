import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Sheet } from '@/shared/components';
import { formatCount } from '@/shared/format';
import { useDebouncedValue } from '@/shared/hooks';

import { CampgroundFilterFields } from './CampgroundFilterFields';
import { TrailFilterFields } from './TrailFilterFields';
import { usePlaceCount } from '../../hooks/usePlaceSearch';
import { usePlaceFilters } from '../../store/placeFiltersStore';
import type { FilterableKind } from '../../types';

const COUNT_DELAY_MS = 200;

interface FilterSheetProps {
  kind: FilterableKind;
  /** The search text, which the result count respects. */
  queryText?: string;
  onClose: () => void;
}

/** Edits a draft of the filters; the filled button applies it. */
export function FilterSheet({ kind, queryText, onClose }: FilterSheetProps): ReactNode {
  const [filters, setFilters] = usePlaceFilters(kind);
  const [draft, setDraft] = useState(filters);
  const { data: count } = usePlaceCount({
    kind,
    q: queryText,
    ...useDebouncedValue(draft, COUNT_DELAY_MS),
  });
  const Fields = kind === 'trail' ? TrailFilterFields : CampgroundFilterFields;

  const handleApply = (): void => {
    setFilters(draft);
    onClose();
  };

  return (
    <Sheet
      title={`Filter ${kind}s`}
      onClose={onClose}
      footer={
        <>
          <Button label="Clear" emphasis="text" onPress={() => setDraft({})} />
          <Button
            label={`Show ${count === undefined ? `${kind}s` : formatCount(count, kind)}`}
            onPress={handleApply}
            style={styles.applyButton}
          />
        </>
      }
    >
      <Fields
        filters={draft}
        onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  applyButton: { flex: 1 },
});
