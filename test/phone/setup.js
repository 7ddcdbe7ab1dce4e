const { phone, resetPhone, removePhone } = require('./phone');

// Only what needs a phone is replaced. blob-util and netinfo keep their own JavaScript.
jest.mock('react-native-blob-util/utils/nativeModule', () => require('./fakes/blobUtil'));
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () =>
  require('./fakes/netinfo'),
);
jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/asyncStorage'));
jest.mock('@react-native-ml-kit/text-recognition', () => require('./fakes/textRecognition'));
jest.mock('expo-background-task', () => require('./fakes/backgroundTask'));
jest.mock('expo-task-manager', () => require('./fakes/backgroundTask'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => require('./fakes/documentPicker'));
jest.mock('expo-gl', () => require('./fakes/gl'));
jest.mock('expo-image-manipulator', () => require('./fakes/imageManipulator'));
jest.mock('react-native-date-picker', () => require('./fakes/datePicker'));
jest.mock('react-native-device-info', () => require('./fakes/deviceInfo'));
jest.mock('react-native-image-crop-picker', () => require('./fakes/imagePicker'));
jest.mock('react-native-keychain', () => require('./fakes/keychain'));
jest.mock('react-native-snackbar', () => require('./fakes/snackbar'));
jest.mock('react-native-vision-camera', () => require('./fakes/visionCamera'));
jest.mock('react-native/Libraries/AppState/AppState', () => require('./fakes/appState'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React takes a stack trace for each element until this count is high, at a tenth of a test's time.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

beforeEach(() => {
  resetPhone();
  const { Linking, Share } = require('react-native');
  Linking.openSettings.mockReset().mockResolvedValue();
  Share.share = async ({ message }) => {
    phone.shared.push(message);
    return { action: 'sharedAction' };
  };
});
afterAll(removePhone);
