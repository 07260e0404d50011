import type { ReactElement, ReactNode } from 'react';
import { isNetworkError } from '@/lib/apiError';
import { Banner } from './Banner';
import type { QueryState } from './QueryView';
import { Skeleton } from './Skeleton';

function SectionFailure({
  query: { error, refetch },
}: {
  query: QueryState<unknown>;
}): ReactElement {
  const isOffline = isNetworkError(error);
  return (
    <Banner
      icon={isOffline ? 'wifi-off' : 'alert-triangle'}
      color="muted"
      message={isOffline ? 'This will load once you have a connection.' : 'This didn’t load.'}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}

interface SectionQueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading and failed states of one section of a screen. */
export function SectionQueryView<Data>({
  query,
  children,
}: SectionQueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <SectionFailure query={query} /> : <Skeleton rowCount={2} />;
}
