import type { ReactNode } from 'react';

import { Text } from '@/shared/components';
import { useCurrentTime } from '@/shared/hooks';

import { formatSource, isSourceStale } from '../services/placeText.service';
import type { FactSource } from '../types';

/** Where a fact came from and when it was checked, with a warning past 30 days. */
export function SourceCaption({ source }: { source: FactSource | undefined }): ReactNode {
  const nowMs = useCurrentTime();
  if (!source) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {source.method !== '' && `${source.method}\n`}
      {formatSource(source)}
      {isSourceStale(source, nowMs) && (
        <>
          {' · '}
          <Text variant="captionStrong" color="caution">
            May&nbsp;be&nbsp;out&nbsp;of&nbsp;date
          </Text>
        </>
      )}
    </Text>
  );
}
