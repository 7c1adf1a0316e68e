import type { ReactNode } from 'react';

import { Text } from '@/shared/components';
import { preventLineBreaks } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';

import { formatSource, formatSourceWarning } from '../services/placeText.service';
import type { FactSource } from '../types';

/** Where a fact came from and when it was checked, with a warning if never or long ago. */
export function SourceCaption({ source }: { source: FactSource | undefined }): ReactNode {
  const nowMs = useCurrentTime();
  if (!source) return null;
  const warning = formatSourceWarning(source, nowMs);
  return (
    <Text variant="caption" color="textSecondary">
      {source.method !== '' && `${source.method}\n`}
      {formatSource(source)}
      {warning !== null && (
        <>
          {source.checkedAt === null ? ' · ' : '\n'}
          <Text variant="captionStrong" color="caution">
            {preventLineBreaks(warning)}
          </Text>
        </>
      )}
    </Text>
  );
}
