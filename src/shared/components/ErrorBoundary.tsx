import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '../design';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces a crashed screen tree. Stores and background tasks live outside it and keep running. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailurePage
        message="Your hikes and downloads are safe, and a recording in progress keeps going."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}

/** A whole-app failure with a way to try again. */
export function FailurePage({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        title="Something went wrong"
        message={message}
        subject="forest"
        icon="alert-circle-outline"
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flexGrow: 1, backgroundColor: colors.page },
}));
