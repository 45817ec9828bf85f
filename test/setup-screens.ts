/** Replaces the native side of third-party libraries, each with its own published mock if it has one. */
import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('zustand', () => jest.requireActual('./resettable-zustand'));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// FlashList 2.0.2's own setup file refers to an export that no longer exists. The viewport is tall
// enough to render 40 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The real BackHandler has no way to press the button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes/fake-back-handler').fakeBackHandler,
}));

configure({ asyncUtilTimeout: 3000 });

const consoleErrors: string[] = [];

beforeEach(() => {
  jest
    .spyOn(console, 'error')
    .mockImplementation((...data) => void consoleErrors.push(format(...data)));
});

afterEach(() => {
  jest.useRealTimers();
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join('\n\n')}`);
});
