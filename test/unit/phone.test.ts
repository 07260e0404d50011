import { formatPhone, parsePhone } from '@domain/phone';

test.each([
  ['020 7946 0958', 'GB', '+442079460958'],
  ['+44 (0)20-7946-0958', 'US', '+442079460958'],
  ['(+44) 20 7946 0958', 'US', '+442079460958'],
  ['0044 20 7946 0958', 'DE', '+442079460958'],
  ['(415) 555-0132', 'US', '+14155550132'],
  ['\u202a+1\u00a0415\u2011555\u20110132\u202c', 'GB', '+14155550132'],
] as const)('%j in %s parses to %s', (text, region, expected) => {
  expect(parsePhone(text, region)).toBe(expected);
});

test.each([
  ['too short', '12345'],
  ['not a number', 'ask at the yard'],
  ['foreign, without its country code', '(415) 555-0132'],
  ['followed by an extension that E.164 would drop', '020 7946 0958 x12'],
])('text that is %s does not parse', (_reason, text) => {
  expect(parsePhone(text, 'GB')).toBeUndefined();
});

test.each([
  ['GB', '020 7946 0958'],
  ['US', '+44 20 7946 0958'],
  [undefined, '+44 20 7946 0958'],
] as const)('a London number in region %s is shown as %s', (region, expected) => {
  expect(formatPhone('+442079460958', region)).toBe(expected);
});
