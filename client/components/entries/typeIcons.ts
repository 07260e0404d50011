import type { IconName } from '@/types/icons';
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
