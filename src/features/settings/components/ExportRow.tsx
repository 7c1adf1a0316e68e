import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { describeError } from '@/shared/api';
import { ListRow, useToast } from '@/shared/components';
import { useServices } from '@/shared/services';

import { shareAccountExport } from '../services/accountExport.service';

/** Exports one part of the account's data. */
export function ExportRow({ part, partCount }: { part: number; partCount: number }): ReactNode {
  const services = useServices();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => shareAccountExport(services, part),
    onError: (error) => showToast({ message: describeError(error) }),
  });
  return (
    <ListRow
      icon="download-outline"
      title={partCount > 1 ? `Export my data, part ${part} of ${partCount}` : 'Export my data'}
      subtitle="A zip of your synced records and photos"
      trailing={isPending && <ActivityIndicator aria-label="Exporting" size={20} />}
      actionIcon={null}
      onPress={isPending ? undefined : () => mutate()}
    />
  );
}
