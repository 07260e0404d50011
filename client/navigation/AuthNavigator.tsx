import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import type { AuthRoutes } from '@/types/routes';
import { AppNavigationContainer } from './AppNavigationContainer';
import { authLinking } from './linking';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactElement {
  return (
    <AppNavigationContainer linking={authLinking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        <Stack.Screen
          name="SignUp"
          component={SignUpScreen}
          options={{ title: 'Create account' }}
        />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
