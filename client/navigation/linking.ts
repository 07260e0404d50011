import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { AppRoutes, AuthRoutes, OnboardingRoutes, StackRoute } from '@/types/routes';

const prefixes = ['trotwell://'];
// The server serves the web app under /app, so that no screen's URL collides with an API route.
const BASE_PATH = 'app';

export const authLinking: LinkingOptions<AuthRoutes> = {
  prefixes,
  config: {
    path: BASE_PATH,
    initialRouteName: 'SignIn',
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      ForgotPassword: 'forgot-password',
      ResetPassword: 'reset-password',
    },
  },
};

export const onboardingLinking: LinkingOptions<OnboardingRoutes> = {
  prefixes,
  config: {
    path: BASE_PATH,
    initialRouteName: 'AboutYou',
    screens: { AboutYou: 'welcome', Permission: 'welcome/reminders', FirstHorse: 'welcome/horse' },
  },
};

export const appLinking: LinkingOptions<AppRoutes> = {
  prefixes,
  config: {
    path: BASE_PATH,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: '',
          Horses: 'horses',
          Health: 'health',
          Appointments: 'appointments',
          Training: 'training',
        },
      },
      HorseForm: 'horses/form',
      HorseDetail: 'horses/:id',
      HealthRecordForm: 'health/form',
      HealthRecordDetail: 'health/:id',
      FollowUps: 'follow-ups',
      MoveFollowUp: 'follow-ups/:id/move',
      TrainingSessionForm: 'training/form',
      Progress: 'training/progress',
      TrainingSessionDetail: 'training/:id',
      AppointmentForm: 'appointments/form',
      AppointmentDetail: 'appointments/:id',
      Reminders: 'reminders',
      ReminderForm: 'reminders/form',
      ReminderDetail: 'reminders/:id',
      Settings: 'settings',
      ProfileForm: 'settings/profile',
      ContactDetails: 'settings/contacts',
      ContactForm: { path: 'settings/contacts/form', parse: { index: Number } },
      NotificationSettings: 'settings/notifications',
      ChangePassword: 'settings/password',
      DeleteAccount: 'settings/delete-account',
    },
  },
};

/** Returns the screen that `link` opens on top of the tabs, if any. */
export function resolveLink(link: string): StackRoute | undefined {
  return getStateFromPath(BASE_PATH + link, appLinking.config)?.routes[1];
}
