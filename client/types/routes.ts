import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
};

export type OnboardingRoutes = {
  AboutYou: undefined;
  Permission: undefined;
  FirstHorse: undefined;
};

export type TabRoutes = {
  Dashboard: undefined;
  Horses: undefined;
  Health: undefined;
  Appointments: undefined;
  Training: undefined;
};

/** `id` edits an existing row. The other parameters prefill a new one. */
type EntryFormParams = { id?: string; horseId?: string };
type LogFormParams = EntryFormParams & { draftId?: string; appointmentId?: string };

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  HorseDetail: { id: string };
  HorseForm: { id?: string } | undefined;
  HealthRecordDetail: { id: string };
  HealthRecordForm: (LogFormParams & { recheckOfId?: string }) | undefined;
  FollowUps: { horseId?: string } | undefined;
  MoveFollowUp: { id: string };
  TrainingSessionDetail: { id: string };
  TrainingSessionForm: (LogFormParams & { repeatOfId?: string }) | undefined;
  Progress: { horseId?: string } | undefined;
  AppointmentDetail: { id: string };
  AppointmentForm: (EntryFormParams & { followUpId?: string }) | undefined;
  Reminders: undefined;
  ReminderDetail: { id: string };
  ReminderForm: EntryFormParams | undefined;
  Settings: undefined;
  ContactDetails: undefined;
  ProfileForm: undefined;
  ContactForm: { index?: number } | undefined;
  NotificationSettings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export interface StackRoute {
  name: string;
  params?: object;
}

export type OnboardingScreenProps = NativeStackScreenProps<OnboardingRoutes>;

export type EntryFormRoute =
  'HealthRecordForm' | 'TrainingSessionForm' | 'AppointmentForm' | 'ReminderForm';

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
