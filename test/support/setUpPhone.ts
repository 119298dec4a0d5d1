import { format } from 'node:util';

// Each library's own mock of its native half.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  // The library's own mock ignores `ScrollViewComponent`, which a checklist needs around it.
  KeyboardAwareScrollView: ({ ScrollViewComponent, ...props }) =>
    jest.requireActual('react').createElement(ScrollViewComponent, props),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.requireActual('react-native-reanimated').setUpTests();

// A warning fails the test that caused it.
let warnings: string[] = [];

beforeEach(() => {
  warnings = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
  }
});

afterEach(() => {
  if (warnings.length > 0) throw new Error([...new Set(warnings)].join('\n\n'));
});
