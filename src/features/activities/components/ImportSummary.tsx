import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardList, type IconName, ListRow, Notice, StatRow, Text } from '@/shared/components';
import { spacing, type Tone } from '@/shared/design';
import { formatCount } from '@/shared/format';
import { formatWholeNumber } from '@/shared/units';

import type { ImportResult } from '../types';

type Status = ImportResult['status'];

const STATUS_ORDER: Status[] = ['failed', 'partial', 'duplicate', 'imported'];
const STATUS_DISPLAY: Record<Status, { heading: string; icon: IconName; tone: Tone }> = {
  failed: { heading: 'Couldn’t import', icon: 'file-remove-outline', tone: 'caution' },
  partial: { heading: 'Partly imported', icon: 'file-alert-outline', tone: 'caution' },
  duplicate: { heading: 'Skipped', icon: 'content-duplicate', tone: 'secondary' },
  imported: { heading: 'Added', icon: 'check', tone: 'primary' },
};

function describeResult({ status, activityCount, reason }: ImportResult): string {
  if (status === 'partial') return 'Damaged or cut off. The readable part was added';
  if (status === 'duplicate') return 'Already in your activities';
  return status === 'failed' ? reason : formatCount(activityCount, 'activity', 'activities');
}

interface ImportSummaryProps {
  results: ImportResult[];
  isCanceled: boolean;
}

/** The counts of an import, then every file with what happened to it, failures first. */
export function ImportSummary({ results, isCanceled }: ImportSummaryProps): ReactNode {
  const filterByStatus = (...statuses: Status[]): ImportResult[] =>
    results.filter(({ status }) => statuses.includes(status));
  const rows = STATUS_ORDER.flatMap((status) =>
    filterByStatus(status).map((result, index) => ({
      id: `${status}-${index}`,
      result,
      isFirstOfStatus: index === 0,
    })),
  );
  const activityCount = results.reduce((count, result) => count + result.activityCount, 0);
  const emptyMessage = results.length === 0 ? 'No GPX, TCX or FIT files were found.' : undefined;

  const header = (
    <>
      <Notice
        icon={activityCount > 0 ? 'check-circle' : 'information-outline'}
        tone={activityCount > 0 ? 'primary' : 'secondary'}
        title={
          activityCount > 0
            ? `${formatCount(activityCount, 'activity', 'activities')} added`
            : 'No activities added'
        }
        message={
          isCanceled
            ? 'You stopped the import. Choose the same files again to add the rest.'
            : emptyMessage
        }
      />
      <Card>
        <StatRow
          stats={[
            {
              label: 'Imported',
              value: formatWholeNumber(filterByStatus('imported', 'partial').length),
            },
            { label: 'Duplicates', value: formatWholeNumber(filterByStatus('duplicate').length) },
            { label: 'Failed', value: formatWholeNumber(filterByStatus('failed').length) },
          ]}
        />
      </Card>
    </>
  );
  return (
    <CardList
      items={rows}
      header={header}
      renderCard={({ result, isFirstOfStatus }) => {
        const { heading, icon, tone } = STATUS_DISPLAY[result.status];
        return (
          <>
            {isFirstOfStatus && (
              <Text role="heading" variant="heading" style={styles.heading}>
                {heading}
              </Text>
            )}
            <Card hasPadding={false}>
              <ListRow
                title={result.fileName}
                subtitle={describeResult(result)}
                icon={icon}
                tone={tone}
              />
            </Card>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
