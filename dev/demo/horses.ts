import { getYear, type Day } from '@domain/days';
import type { HorseFields } from '@domain/horse';

export const HORSE_IDS = {
  juniper: '0a000000-0000-4000-8000-000000000001',
  bramble: '0a000000-0000-4000-8000-000000000002',
  copper: '0a000000-0000-4000-8000-000000000003',
};

export function buildDemoHorses(today: Day): (HorseFields & { id: string })[] {
  const year = getYear(today);
  return [
    {
      id: HORSE_IDS.juniper,
      name: 'Juniper',
      birthYear: year - 9,
      breed: 'Irish Sport Horse',
      gender: 'mare',
      trainer: 'Maya Ellison',
    },
    {
      id: HORSE_IDS.bramble,
      name: 'Bramble',
      birthYear: year - 17,
      breed: 'Connemara',
      gender: 'gelding',
      trainer: null,
    },
    {
      id: HORSE_IDS.copper,
      name: 'Copper',
      birthYear: year - 5,
      breed: 'Dutch Warmblood',
      gender: 'gelding',
      trainer: 'Maya Ellison',
    },
  ];
}
