import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { hasStatus } from '@/lib/apiError';
import { IconBadge } from '../IconBadge';
import { ScrollScreen } from '../layout/ScrollScreen';
import { EmptyState } from './EmptyState';
import { LoadFailure } from './LoadFailure';
import { Skeleton } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** For `children` that report failures themselves, as a form does when it saves. */
  ignoresRefetchErrors?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a screen's loading, failed, deleted and offline states around its content. */
export function QueryView<Data>({
  query,
  ignoresRefetchErrors,
  children,
}: QueryViewProps<Data>): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, refetch } = query;

  if (ignoresRefetchErrors && data !== undefined) return <>{children(data)}</>;

  if (hasStatus(error, 404)) {
    return (
      <ScrollScreen>
        <EmptyState
          art={<IconBadge icon="trash-2" color="muted" size={72} />}
          title="This has been deleted"
          message="It’s no longer in your records."
          action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }

  if (data === undefined) {
    return (
      <ScrollScreen>
        {error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />}
      </ScrollScreen>
    );
  }

  return (
    <>
      <StaleDataBanner error={error} onRetry={refetch} />
      {children(data)}
    </>
  );
}
