import 'react-native-gesture-handler/jestSetup';

import * as mockModules from './fakeModules';

// The mocks that the libraries ship.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  ...jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
  ...mockModules.netInfo,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  // The shipped mock drops this view's style.
  BottomSheetView: 'BottomSheetView',
}));
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual<object>('react-native-keyboard-controller/jest'),
  ...mockModules.keyboard,
}));
jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));
// expo-router's test helper installs Reanimated's mock, which is incomplete. The library itself runs under Jest.
const mockReanimated = () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  ...mockModules.reanimated,
});
jest.mock('react-native-reanimated', () => mockReanimated());
jest.mock('react-native-reanimated/mock', () => mockReanimated());
// FlashList's shipped set-up refers to an export that it no longer has. These are its measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// The modules that read or change the FakeDevice.
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: mockModules.appState,
}));
jest.mock('expo-camera', () => mockModules.camera);
jest.mock('expo-contacts', () => mockModules.contacts);
jest.mock('expo-crypto', () => mockModules.crypto);
jest.mock('expo-file-system', () => mockModules.fileSystem);
jest.mock('expo-image-manipulator', () => mockModules.imageManipulator);
jest.mock('expo-image-picker', () => mockModules.imagePicker);
jest.mock('expo-local-authentication', () => mockModules.localAuthentication);
jest.mock('expo-localization', () => mockModules.localization);
jest.mock('expo-location', () => mockModules.location);
jest.mock('expo-notifications', () => mockModules.notifications);
jest.mock('expo-screen-capture', () => mockModules.screenCapture);
jest.mock('expo-secure-store', () => mockModules.secureStore);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
