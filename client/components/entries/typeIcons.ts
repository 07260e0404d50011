import type { IconName } from '@/types/icons';
import type { AppointmentType } from '@domain/appointment';
import type { HealthType } from '@domain/healthRecord';
import type { TrainingType } from '@domain/trainingSession';

export const HEALTH_TYPE_ICONS: Record<HealthType, IconName> = {
  veterinary: 'plus-square',
  farrier: 'horseshoe',
  dentist: 'smile',
  saddleFit: 'sliders',
  injury: 'alert-triangle',
  illness: 'thermometer',
  nutrition: 'shopping-bag',
  rehabilitation: 'trending-up',
  therapy: 'sun',
  other: 'heart',
};

export const TRAINING_TYPE_ICONS: Record<TrainingType, IconName> = {
  flatWork: 'refresh-cw',
  jumping: 'chevrons-up',
  poles: 'menu',
  crossCountry: 'flag',
  hack: 'compass',
  groundWork: 'horseshoe',
  clinic: 'users',
  competitionPreparation: 'target',
  competition: 'award',
  other: 'activity',
};

export const APPOINTMENT_TYPE_ICONS: Record<AppointmentType, IconName> = {
  veterinarian: HEALTH_TYPE_ICONS.veterinary,
  farrier: HEALTH_TYPE_ICONS.farrier,
  dentist: HEALTH_TYPE_ICONS.dentist,
  massageBodyWork: HEALTH_TYPE_ICONS.therapy,
  nutritionist: HEALTH_TYPE_ICONS.nutrition,
  trainer: TRAINING_TYPE_ICONS.clinic,
  saddleFitter: HEALTH_TYPE_ICONS.saddleFit,
  other: 'calendar',
};
