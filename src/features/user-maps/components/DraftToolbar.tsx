import type { ReactNode } from 'react';

import { Button, ButtonRow, IconButton } from '@/shared/components';
import { useUnits } from '@/shared/units';

import { PanelHeader } from './PanelHeader';
import { describeGeometry } from '../services/featureText.service';
import {
  convertToGeometry,
  findDraftProblem,
  removeSelectedCorner,
  type ShapeDraft,
  undoLastEdit,
} from '../services/shapeDraft.service';
import type { FeatureGeometry } from '../types';

interface DraftToolbarProps {
  draft: ShapeDraft;
  onChange: (draft: ShapeDraft) => void;
  onCancel: () => void;
  onDone: (geometry: FeatureGeometry) => void;
}

function getInstruction({ type, positions, selectedIndex }: ShapeDraft): string {
  if (type === 'Point') return 'Tap the map to move the marker.';
  if (selectedIndex !== null) return 'Tap where this corner should go.';
  return positions.length < 3
    ? 'Tap the map to add at least 3 corners.'
    : 'Tap to add a corner, or pick one to move.';
}

/** Instructions, size and actions while a marker is placed or an area is drawn. */
export function DraftToolbar({ draft, onChange, onCancel, onDone }: DraftToolbarProps): ReactNode {
  const { unitSystem } = useUnits();
  const geometry = convertToGeometry(draft);
  const problem = findDraftProblem(draft);
  return (
    <>
      <PanelHeader
        title={geometry ? describeGeometry(geometry, unitSystem) : 'Draw an area'}
        subtitle={problem ?? getInstruction(draft)}
        isWarning={problem !== null}
      >
        {draft.selectedIndex !== null && (
          <IconButton
            icon="trash-can-outline"
            label="Remove corner"
            appearance="tinted"
            color="danger"
            onPress={() => onChange(removeSelectedCorner(draft))}
          />
        )}
        <IconButton
          icon="undo"
          label="Undo"
          appearance="tinted"
          isDisabled={draft.undoStack.length === 0}
          onPress={() => onChange(undoLastEdit(draft))}
        />
      </PanelHeader>
      <ButtonRow>
        <Button label="Cancel" emphasis="outlined" isCompact onPress={onCancel} />
        <Button
          label="Done"
          icon="check"
          isCompact
          isDisabled={!geometry}
          onPress={() => geometry && onDone(geometry)}
        />
      </ButtonRow>
    </>
  );
}
