import { replaceContact } from '@/lib/contacts';

const vet = { role: 'veterinarian', name: 'Ann', phone: '+442079460001' } as const;
const farrier = { role: 'farrier', name: 'Tom', phone: '+442079460002' } as const;

test('an edited contact keeps its index', () => {
  const renamed = { ...vet, name: 'Anne' };

  expect(replaceContact([vet, farrier], vet, renamed)).toEqual([renamed, farrier]);
});

test('a retried add does not duplicate the contact', () => {
  expect(replaceContact([vet, farrier], undefined, farrier)).toEqual([vet, farrier]);
});

test('a retried removal removes no other contact', () => {
  expect(replaceContact([farrier], vet, undefined)).toEqual([farrier]);
});
