import { describeSky, formatTemperature } from '../weather';

test.each([
  [21.4, 'C', '21°C'],
  [21.4, 'F', '71°F'],
  [-0.3, 'C', '0°C'],
  [-17.9, 'F', '0°F'],
  [-40, 'F', '-40°F'],
])('%d °C in %s reads %s', (tempC, unit, shown) => {
  expect(formatTemperature(tempC, unit)).toBe(shown);
});

test.each([
  [0, true, 'sun'],
  [0, false, 'moon'],
  [63, false, 'cloud-rain'],
  [42, true, 'temperature-half'],
])('WMO code %i, by day %s, shows %s', (code, isDay, icon) => {
  expect(describeSky(code, isDay).icon).toBe(icon);
});
