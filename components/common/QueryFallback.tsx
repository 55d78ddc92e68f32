import type { ReactNode } from 'react';

import { RowsSkeleton } from '@/components/ui/Skeleton';

import { ErrorState } from './ErrorState';

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton?: ReactNode;
  errorTitle?: string;
}

/** What a query shows while it has no data: its skeleton, or its error with Retry. */
export function QueryFallback({
  query,
  skeleton = <RowsSkeleton />,
  errorTitle,
}: QueryFallbackProps): ReactNode {
  return query.error && !query.isFetching ? (
    <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
