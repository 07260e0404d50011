import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
};

export type TabRoutes = {
  Dashboard: undefined;
  Horses: undefined;
  Health: undefined;
  Training: undefined;
};

/** `id` edits an existing row. The other parameters prefill a new one. */
export type EntryFormParams = { id?: string; horseId?: string };

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  HorseDetail: { id: string };
  HorseForm: { id?: string } | undefined;
  HealthRecordDetail: { id: string };
  HealthRecordForm: EntryFormParams | undefined;
  TrainingSessionDetail: { id: string };
  TrainingSessionForm: EntryFormParams | undefined;
  Settings: undefined;
  DisplayName: undefined;
};

export type EntryFormRoute = 'HealthRecordForm' | 'TrainingSessionForm';

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
