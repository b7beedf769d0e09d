import { initialsOf, nameWithoutNumber } from '../contact';

test.each([
  ['Ana Maria Silva', 'AS'],
  ['❤️Mum', 'M'],
  ['Raj (Work)', 'R'],
  ['王小明', '王'],
  ['555', ''],
])('the initials of %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test.each([
  ['+1 (202) 555-0143', 'Unnamed contact'],
  ['Plumber 202-555-0143', 'Plumber'],
  ['Flat 21', 'Flat 21'],
])('%s shows as %s before unlock', (name, shown) => {
  expect(nameWithoutNumber(name)).toBe(shown);
});
