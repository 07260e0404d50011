import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { AppointmentListScreen } from '@/screens/appointments/AppointmentListScreen';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { HealthListScreen } from '@/screens/health/HealthListScreen';
import { HorseListScreen } from '@/screens/horses/HorseListScreen';
import { TrainingListScreen } from '@/screens/training/TrainingListScreen';
import type { TabRoutes } from '@/types/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const tabBarPosition = useIsWideLayout() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} options={{ title: 'Dashboard' }} />
      <Tab.Screen name="Horses" component={HorseListScreen} options={{ title: 'My Horses' }} />
      <Tab.Screen name="Health" component={HealthListScreen} options={{ title: 'Health' }} />
      <Tab.Screen
        name="Appointments"
        component={AppointmentListScreen}
        options={{ title: 'Appointments' }}
      />
      <Tab.Screen name="Training" component={TrainingListScreen} options={{ title: 'Training' }} />
    </Tab.Navigator>
  );
}
