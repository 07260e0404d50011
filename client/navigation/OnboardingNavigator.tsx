import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutYouScreen } from '@/screens/onboarding/AboutYouScreen';
import { FirstHorseScreen } from '@/screens/onboarding/FirstHorseScreen';
import { PermissionScreen } from '@/screens/onboarding/PermissionScreen';
import type { OnboardingRoutes } from '@/types/routes';
import { AppNavigationContainer } from './AppNavigationContainer';
import { onboardingLinking } from './linking';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

export function OnboardingNavigator(): ReactElement {
  return (
    <AppNavigationContainer linking={onboardingLinking}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Welcome' }}>
        <Stack.Screen name="AboutYou" component={AboutYouScreen} />
        <Stack.Screen name="Permission" component={PermissionScreen} />
        <Stack.Screen name="FirstHorse" component={FirstHorseScreen} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
