jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
// expo-router/testing-library replaces Reanimated with this mock module, which validates no styles or worklets.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('./strict-reanimated'));

const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

beforeEach(() => {
  consoleError.mockClear();
  consoleWarn.mockClear();
});

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn).not.toHaveBeenCalled();
});
