import { toE164 } from '../phoneNumber';
import cases from './numbers.json';

const moreCases = [
  ['tel:+1-202-555-0143', '+12025550143', 'a pasted link'],
  ['202\u2011555\u20130143', '+12025550143', 'typographic dashes'],
  ['(+1) 202.555.0143', '+12025550143', 'a bracketed country code'],
  ['202 555 0143 (work)', '+12025550143', 'a note'],
  ['202 555 0143 x12', '+12025550143', 'a short extension'],
  ['+52 1 55 1234 5678', '+525512345678', 'an old Mexican mobile prefix'],
  ['202-555-0143 / 202-555-0199', null, 'two numbers'],
  ['+49 800 1234 TAXI', null, 'letters for digits'],
  ['#31#2025550143', null, 'a code that hides the caller'],
  ['2'.repeat(100000), null, 'far too long'],
].map(([text, e164, why]) => ({ text, e164, why, region: 'US' }));

test.each([...cases, ...moreCases])('$why', ({ text, region, e164 }) => {
  expect(toE164(text, region)).toBe(e164);
});
