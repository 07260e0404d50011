import { reloadAppAsync } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { IconBadge } from '../IconBadge';
import { EmptyState } from './EmptyState';

/** Needs no provider, because any provider can be the cause of the error. */
export function ErrorScreen(): ReactElement {
  const backgroundColor = useColors().background;
  useEffect(() => hideSplashScreen(), []);

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <EmptyState
        art={<IconBadge icon="horseshoe" size={96} />}
        title="Something went wrong"
        message="Everything you saved is safe. Restart Trotwell to carry on."
        action={{ label: 'Restart', onPress: () => void reloadAppAsync() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.lg },
});
