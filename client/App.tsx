import Feather from '@react-native-vector-icons/feather/fonts/Feather.ttf';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorScreen } from '@/components/feedback/ErrorScreen';
import { KeyboardProvider } from '@/components/forms/keyboard';
import { ClockProvider } from '@/contexts/clock';
import { ServicesContext } from '@/contexts/services';
import { SessionProvider } from '@/contexts/session';
import { ThemeProvider } from '@/contexts/theme';
import { addFailureReporting, reportError } from '@/lib/crashReports';
import { connectDeviceEvents } from '@/lib/deviceEvents';
import { STARTUP_TEXT_FONTS } from '@/lib/fonts';
import { SessionSwitch } from '@/navigation/SessionSwitch';
import type { Services } from '@/types/services';

const FONT_FILES = { ...STARTUP_TEXT_FONTS, Feather };

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // Not at import: the entry point configures NetInfo later, which removes all of its listeners.
  useEffect(() => connectDeviceEvents(), []);
  const { crashReporter } = services;
  const reportingServices = useMemo(
    () => ({
      ...services,
      apiClient: addFailureReporting(services.apiClient, services.crashReporter),
    }),
    [services],
  );

  return (
    <ErrorBoundary
      FallbackComponent={ErrorScreen}
      onError={(error) => reportError(crashReporter, error)}
    >
      <StatusBar style="auto" />
      <ThemeProvider>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ServicesContext value={reportingServices}>
              <ClockProvider>
                <SessionProvider>
                  {(areFontsLoaded || fontError) && <SessionSwitch />}
                </SessionProvider>
              </ClockProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </ErrorBoundary>
  );
}
