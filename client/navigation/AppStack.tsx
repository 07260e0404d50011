import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AppointmentDetailScreen } from '@/screens/appointments/AppointmentDetailScreen';
import { AppointmentFormScreen } from '@/screens/appointments/AppointmentFormScreen';
import { FollowUpsScreen } from '@/screens/followUps/FollowUpsScreen';
import { MoveFollowUpScreen } from '@/screens/followUps/MoveFollowUpScreen';
import { HealthRecordDetailScreen } from '@/screens/health/HealthRecordDetailScreen';
import { HealthRecordFormScreen } from '@/screens/health/HealthRecordFormScreen';
import { HorseDetailScreen } from '@/screens/horses/HorseDetailScreen';
import { HorseFormScreen } from '@/screens/horses/HorseFormScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { ReminderDetailScreen } from '@/screens/reminders/ReminderDetailScreen';
import { ReminderFormScreen } from '@/screens/reminders/ReminderFormScreen';
import { ReminderListScreen } from '@/screens/reminders/ReminderListScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { ContactDetailsScreen } from '@/screens/settings/ContactDetailsScreen';
import { ContactFormScreen } from '@/screens/settings/ContactFormScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { NotificationSettingsScreen } from '@/screens/settings/NotificationSettingsScreen';
import { ProfileFormScreen } from '@/screens/settings/ProfileFormScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SessionDetailScreen } from '@/screens/training/SessionDetailScreen';
import { SessionFormScreen } from '@/screens/training/SessionFormScreen';
import type { AppRoutes } from '@/types/routes';
import { STACK_PRESENTATION } from './stackPresentation';
import { TabNavigator } from './TabNavigator';

const { Navigator, Screen } = createNativeStackNavigator<AppRoutes>();

const screenOptions: NativeStackNavigationOptions = {
  presentation: STACK_PRESENTATION,
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  // The iOS back menu pops several screens natively, past the unsaved-changes guard.
  headerBackButtonMenuEnabled: false,
  // From iOS 26 a swipe anywhere goes back, which conflicts with dragging the rating slider.
  fullScreenGestureEnabled: false,
};

function buildFormOptions(
  createTitle: string,
  editTitle: string,
): (props: { route: { params?: { id?: string } } }) => NativeStackNavigationOptions {
  return ({ route }) => ({ title: route.params?.id ? editTitle : createTitle });
}

export function AppStack(): ReactElement {
  return (
    <Navigator screenOptions={screenOptions}>
      <Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false, title: 'Home' }}
      />
      <Screen name="HorseDetail" component={HorseDetailScreen} options={{ title: 'Horse' }} />
      <Screen
        name="HorseForm"
        component={HorseFormScreen}
        options={buildFormOptions('Add Horse', 'Edit Horse')}
      />
      <Screen
        name="HealthRecordDetail"
        component={HealthRecordDetailScreen}
        options={{ title: 'Health Record' }}
      />
      <Screen
        name="HealthRecordForm"
        component={HealthRecordFormScreen}
        options={buildFormOptions('Log Health', 'Edit Record')}
      />
      <Screen
        name="TrainingSessionDetail"
        component={SessionDetailScreen}
        options={{ title: 'Session' }}
      />
      <Screen
        name="TrainingSessionForm"
        component={SessionFormScreen}
        options={buildFormOptions('Log Training', 'Edit Session')}
      />
      <Screen name="Progress" component={ProgressScreen} options={{ title: 'Progress' }} />
      <Screen
        name="AppointmentDetail"
        component={AppointmentDetailScreen}
        options={{ title: 'Appointment' }}
      />
      <Screen
        name="AppointmentForm"
        component={AppointmentFormScreen}
        options={buildFormOptions('Add Appointment', 'Edit Appointment')}
      />
      <Screen
        name="Reminders"
        component={ReminderListScreen}
        options={{ title: 'Recurring Reminders' }}
      />
      <Screen
        name="ReminderDetail"
        component={ReminderDetailScreen}
        options={{ title: 'Reminder' }}
      />
      <Screen
        name="ReminderForm"
        component={ReminderFormScreen}
        options={buildFormOptions('Add Reminder', 'Edit Reminder')}
      />
      <Screen name="FollowUps" component={FollowUpsScreen} options={{ title: 'Follow-ups' }} />
      <Screen name="MoveFollowUp" component={MoveFollowUpScreen} options={{ title: 'Move Date' }} />
      <Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
      <Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
        options={{ title: 'Notifications' }}
      />
      <Screen
        name="ProfileForm"
        component={ProfileFormScreen}
        options={{ title: 'You and Your Yard' }}
      />
      <Screen
        name="ContactDetails"
        component={ContactDetailsScreen}
        options={{ title: 'Contact Details' }}
      />
      <Screen
        name="ContactForm"
        component={ContactFormScreen}
        options={{ title: 'Person to Call' }}
      />
      <Screen
        name="ChangePassword"
        component={ChangePasswordScreen}
        options={{ title: 'Change Password' }}
      />
      <Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: 'Delete Account' }}
      />
    </Navigator>
  );
}
