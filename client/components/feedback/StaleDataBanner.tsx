import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isNetworkError } from '@/lib/apiError';
import { Banner } from './Banner';

interface StaleDataBannerProps {
  error: unknown;
  onRetry(): void;
}

export function StaleDataBanner({ error, onRetry }: StaleDataBannerProps): ReactElement | null {
  const isOffline = !useIsOnline() || isNetworkError(error);
  if (!isOffline && !error) return null;

  return (
    <View style={styles.container}>
      <Banner
        icon={isOffline ? 'wifi-off' : 'alert-triangle'}
        title={isOffline ? 'Offline' : 'Couldn’t refresh'}
        message="Showing what was last loaded."
        action={{ label: 'Refresh', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
