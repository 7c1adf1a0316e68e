import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, ProgressBar, Screen, Text } from '@/shared/components';
import { useLeaveConfirmation } from '@/shared/hooks';

import { ImportSummary } from '../components/ImportSummary';
import { useImport } from '../hooks/useImport';
import type { FileSelection } from '../services/import.service';

/** The progress of an import, then its summary. */
export function ImportScreen({ route }: StaticScreenProps<FileSelection>): ReactNode {
  const navigation = useNavigation();
  const { progress, results, isCanceled, cancelImport } = useImport(route.params);
  useLeaveConfirmation(results === null, {
    title: 'Stop importing?',
    message: 'The activities added so far will stay.',
    confirmLabel: 'Stop importing',
    cancelLabel: 'Keep going',
  });

  if (results)
    return (
      <Screen
        title="Import"
        isScrollable={false}
        footer={<Button label="Done" onPress={navigation.goBack} style={styles.action} />}
      >
        <ImportSummary results={results} isCanceled={isCanceled} />
      </Screen>
    );
  return (
    <Screen
      title="Import"
      footer={
        <Button
          label="Cancel"
          emphasis="outlined"
          isLoading={isCanceled}
          onPress={cancelImport}
          style={styles.action}
        />
      }
    >
      <EmptyState
        icon="tray-arrow-down"
        title={
          progress
            ? `Importing ${progress.completedCount + 1} of ${progress.totalCount}`
            : 'Opening your files…'
        }
        message="Keep Tarnway open. Your tracks stay on this phone."
      >
        <ProgressBar
          label="Import progress"
          fraction={progress ? progress.completedCount / progress.totalCount : 0}
        />
        <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.fileName}>
          {progress?.fileName}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  fileName: { textAlign: 'center' },
});
