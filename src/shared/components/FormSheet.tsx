import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { useConfirm } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { DISCARD_CHANGES_CONFIRMATION } from '../hooks/useLeaveConfirmation';

interface FormSheetProps {
  title: string;
  submitButton: ButtonProps;
  /** While true, closing the sheet asks first. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with one main button. Give its text fields `defaultValue`, as `Sheet` delays props. */
export function FormSheet({
  submitButton,
  hasUnsavedInput,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const confirm = useConfirm();
  return (
    <Sheet
      {...sheetProps}
      confirmClose={hasUnsavedInput ? () => confirm(DISCARD_CHANGES_CONFIRMATION) : undefined}
      footer={
        <ButtonRow>
          <Button {...submitButton} />
        </ButtonRow>
      }
    />
  );
}
