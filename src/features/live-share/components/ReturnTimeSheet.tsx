import { type ReactNode, useState } from 'react';

import { useAccountAction } from '@/features/auth';
import { FormSheet } from '@/shared/components';
import { useCurrentTime } from '@/shared/hooks';
import { useServices } from '@/shared/services';
import { saveMutations } from '@/shared/sync';

import { ReturnTimeField } from './ReturnTimeField';
import { findReturnTimeProblem } from '../services/sharePlan.service';
import type { LiveShare } from '../types';

/** Changes the expected return of an active share. */
export function ReturnTimeSheet({
  share,
  onClose,
}: {
  share: LiveShare;
  onClose: () => void;
}): ReactNode {
  const services = useServices();
  const runAction = useAccountAction();
  const [returnTime, setReturnTime] = useState(() => new Date(share.expectedReturn));
  const isDisabled = findReturnTimeProblem(returnTime, useCurrentTime()) !== null;
  const handleSave = (): void =>
    runAction(async () => {
      const fields = { expectedReturn: returnTime.toISOString() };
      await saveMutations(services, {
        kind: 'liveShare',
        id: share.id,
        operation: 'update',
        fields,
      });
      onClose();
    });
  return (
    <FormSheet
      title="Change return time"
      submitButton={{ label: 'Save', isDisabled, onPress: handleSave }}
      onClose={onClose}
    >
      <ReturnTimeField value={returnTime} onChange={setReturnTime} />
    </FormSheet>
  );
}
