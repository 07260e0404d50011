import type { AppointmentType } from '@domain/appointment';
import type { HealthType } from '@domain/healthRecord';

/** Who deals with each kind of health record. An appointment type is also a contact role. */
export const PROVIDER_BY_HEALTH_TYPE: Record<HealthType, AppointmentType> = {
  veterinary: 'veterinarian',
  farrier: 'farrier',
  dentist: 'dentist',
  saddleFit: 'saddleFitter',
  injury: 'veterinarian',
  illness: 'veterinarian',
  nutrition: 'nutritionist',
  rehabilitation: 'veterinarian',
  therapy: 'massageBodyWork',
  other: 'other',
};

/** A trainer's visit is logged as a training session instead. */
export const HEALTH_TYPE_BY_PROVIDER: Record<AppointmentType, HealthType | undefined> = {
  veterinarian: 'veterinary',
  farrier: 'farrier',
  dentist: 'dentist',
  massageBodyWork: 'therapy',
  nutritionist: 'nutrition',
  trainer: undefined,
  saddleFitter: 'saddleFit',
  other: 'other',
};
