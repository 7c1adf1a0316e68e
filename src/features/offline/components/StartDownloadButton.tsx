import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components';
import { formatByteSize } from '@/shared/format';

import type { DownloadPlan } from '../hooks/useDownloadPlan';

interface StartDownloadButtonProps {
  plan: DownloadPlan;
  name: string;
  placeId: string | null;
}

/** Starts the download, and carries its total size. */
export function StartDownloadButton({ plan, name, placeId }: StartDownloadButtonProps): ReactNode {
  const { sizes, estimate } = plan;
  const label = sizes ? `Download about ${formatByteSize(sizes.totalBytes)}` : 'Download later';
  return (
    <Button
      label={estimate.isPending ? 'Estimating size…' : label}
      icon="download"
      isLoading={estimate.isPending}
      isDisabled={!plan.canStart}
      onPress={() => plan.startDownload({ name, placeId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
