import { isWebAddress, siteName } from '../webAddress';

test.each([
  'file:///data/secret',
  'intent://scan#Intent;end',
  'content://contacts',
  'data:text/html,x',
  'https://',
  ' https://a.example',
])('%s is not a web address', address => {
  expect(isWebAddress(address)).toBe(false);
});

test.each([
  ['https://www.Courier.example/a?b', 'courier.example'],
  ['http://courier.example:8080', 'courier.example'],
  ['https://bank.example@trick.example/', 'trick.example'],
])('%s is on %s', (address, site) => {
  expect(siteName(address)).toBe(site);
});
