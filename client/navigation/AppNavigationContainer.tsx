import {
  DefaultTheme,
  NavigationContainer,
  type DocumentTitleOptions,
  type Theme,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { darkColors, fonts, type Colors } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

const documentTitle: DocumentTitleOptions = {
  formatter: (options) => (options?.title ? `${options.title} · Trotwell` : 'Trotwell'),
};

function buildNavigationTheme(colors: Colors): Theme {
  return {
    dark: colors === darkColors,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    // Each weight is its own font family, and Android falls back if a weight is also set.
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

export function AppNavigationContainer<Routes extends object>({
  onReady,
  ...props
}: ComponentProps<typeof NavigationContainer<Routes>>): ReactElement {
  const colors = useColors();
  const theme = useMemo(() => buildNavigationTheme(colors), [colors]);

  function handleReady(): void {
    hideSplashScreen();
    onReady?.();
  }

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={documentTitle}
      onReady={handleReady}
      {...props}
    />
  );
}
