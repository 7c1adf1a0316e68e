import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Badge, Notice } from '../components';
import type { SyncState } from './types';

/** Marks a record that the server does not have yet. */
export function SyncBadge({ record }: { record: SyncState }): ReactNode {
  if (record.rejection !== null)
    return <Badge label="Not synced" icon="cloud-alert" tone="caution" />;
  return (
    record.isPending && <Badge label="Will sync" icon="cloud-upload-outline" tone="secondary" />
  );
}

/** Shows why the server refused a record, if it did. */
export function RejectionNotice({ record }: { record: SyncState }): ReactNode {
  const navigation = useNavigation();
  if (record.rejection === null) return null;
  return (
    <Notice
      icon="cloud-alert"
      tone="caution"
      title="Saved on this phone only"
      message={record.rejection}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
