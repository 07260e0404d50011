import {
  createContext,
  use,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Appearance, View } from 'react-native';
import { darkColors, lightColors, type Colors } from '@/constants/theme';

function getSystemColors(): Colors {
  return Appearance.getColorScheme() === 'dark' ? darkColors : lightColors;
}

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

// The default value lets the error screen render without a provider.
const ColorsContext = createContext(getSystemColors());

/** Subscribes once. react-native-web's useColorScheme misses changes in some components. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useSyncExternalStore(subscribeToAppearance, getSystemColors);
  return (
    <ColorsContext value={colors}>
      <View style={{ flex: 1, backgroundColor: colors.background }}>{children}</View>
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return use(ColorsContext);
}
