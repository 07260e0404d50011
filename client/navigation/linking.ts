import type { LinkingOptions } from '@react-navigation/native';
import type { AppRoutes, AuthRoutes, OnboardingRoutes } from '@/types/routes';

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
        screens: { Dashboard: '', Horses: 'horses', Health: 'health', Training: 'training' },
      },
      HorseForm: 'horses/form',
      HorseDetail: 'horses/:id',
      HealthRecordForm: 'health/form',
      HealthRecordDetail: 'health/:id',
      TrainingSessionForm: 'training/form',
      TrainingSessionDetail: 'training/:id',
      Settings: 'settings',
      ProfileForm: 'settings/profile',
      ContactDetails: 'settings/contacts',
      ContactForm: { path: 'settings/contacts/form', parse: { index: Number } },
      ChangePassword: 'settings/password',
      DeleteAccount: 'settings/delete-account',
    },
  },
};
