import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-04T09:41:00Z') });
});

afterEach(() => {
  jest.clearAllTimers();
});
