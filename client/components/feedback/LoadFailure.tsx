import type { ReactElement } from 'react';
import { describeError, isNetworkError } from '@/lib/apiError';
import { IconBadge } from '../IconBadge';
import { EmptyState } from './EmptyState';

interface LoadFailureProps {
  error: unknown;
  onRetry(): void;
}

export function LoadFailure({ error, onRetry }: LoadFailureProps): ReactElement {
  const isOffline = isNetworkError(error);
  return (
    <EmptyState
      art={
        <IconBadge icon={isOffline ? 'wifi-off' : 'alert-triangle'} color="reminder" size={72} />
      }
      title={isOffline ? 'Offline' : 'This didn’t load'}
      message={isOffline ? 'This will load once you have a connection.' : describeError(error)}
      action={{ label: 'Retry', variant: 'secondary', onPress: onRetry }}
    />
  );
}
