import { computePointSpacings } from '@/lib/ratingChart';

test('points on 1, 2 and 30 May have gaps of 1:28', () => {
  const points = ['2027-05-01', '2027-05-02', '2027-05-30'].map((date) => ({ date, rating: 5 }));

  expect(computePointSpacings(points, 290)).toEqual([10, 280, 0]);
});
