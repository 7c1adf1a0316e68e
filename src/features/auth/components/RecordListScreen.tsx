import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { CardList, EmptyState, ErrorState, Screen, Skeleton } from '@/shared/components';
import { useSession } from '@/shared/sync';

import { SignInButton } from './SignInButton';

interface RecordListScreenProps<Item> {
  title: string;
  query: UseQueryResult<Item[]>;
  compareItems: (first: Item, second: Item) => number;
  renderCard: (item: Item) => ReactNode;
  /** A guest sees it under `signedOutTitle`, with a sign-in button in place of its children. */
  emptyState: ComponentProps<typeof EmptyState>;
  signedOutTitle: string;
  headerActions?: ReactNode;
  listFooter?: ReactElement;
}

/** A page of an account's records, with its signed-out, loading, error and empty states. */
export function RecordListScreen<Item extends { id: string }>({
  title,
  query,
  compareItems,
  renderCard,
  emptyState,
  signedOutTitle,
  headerActions,
  listFooter,
}: RecordListScreenProps<Item>): ReactNode {
  const session = useSession();
  const items = [...(query.data ?? [])].sort(compareItems);

  function renderContent(): ReactNode {
    if (!session)
      return (
        <EmptyState {...emptyState} title={signedOutTitle}>
          <SignInButton />
        </EmptyState>
      );
    if (items.length > 0)
      return <CardList items={items} renderCard={renderCard} footer={listFooter} />;
    if (query.isError)
      return (
        <ErrorState title={`Couldn’t open ${title}`} error={query.error} onRetry={query.refetch} />
      );
    return query.isPending ? <Skeleton height={92} /> : <EmptyState {...emptyState} />;
  }

  return (
    <Screen
      title={title}
      isScrollable={items.length === 0}
      headerActions={items.length > 0 && headerActions}
    >
      {renderContent()}
    </Screen>
  );
}
