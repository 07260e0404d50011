import type { ProfileFields } from '@domain/profile';

// The numbers are from the ranges that Ofcom reserves for fiction.
export const DEMO_CONTACT_DETAILS: Partial<ProfileFields> = {
  phone: '+447700900123',
  address: '4 Orchard Lane, Little Marlow',
  yardName: 'Willow Farm Livery',
  yardAddress: 'Mill Road, Little Marlow',
  contacts: [
    { role: 'emergency', name: 'Jo Hartley', phone: '+447700900456' },
    { role: 'veterinarian', name: 'Oakfield Equine', phone: '+442079460958' },
    { role: 'farrier', name: 'Tom Reed', phone: '+447700900789' },
  ],
};
