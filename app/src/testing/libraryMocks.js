import {device as mockDevice, listen as mockListen} from './device';

jest.mock('../services/serverAddress', () => ({
  serverAddress: () => mockDevice.serverAddress,
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-haptic-feedback', () => {
  const haptics = {trigger: jest.fn()};
  return {__esModule: true, default: haptics, ...haptics};
});

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    listener({isConnected: mockDevice.connected});
    return mockListen('network', listener).remove;
  },
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  async getGenericPassword() {
    if (mockDevice.keychainFails) {
      throw new Error('Could not decrypt');
    }
    return mockDevice.token ? {password: mockDevice.token} : false;
  },
  setGenericPassword: async (_, token) => (mockDevice.token = token),
  resetGenericPassword: async () => (mockDevice.token = null),
}));

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({languageTag: mockDevice.language}),
}));

jest.mock('react-native-permissions', () => ({
  RESULTS: require('react-native-permissions/mock').RESULTS,
  checkNotifications: async () => ({status: mockDevice.notificationPermission}),
  async requestNotifications() {
    mockDevice.notificationPermission = mockDevice.permissionAnswer;
    return {status: mockDevice.notificationPermission};
  },
  openSettings: async () => mockDevice.openedLinks.push('app-settings:'),
}));

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: text => (mockDevice.clipboard = text),
}));

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: async () =>
    mockDevice.pickedPhoto
      ? {assets: [mockDevice.pickedPhoto]}
      : {didCancel: true},
}));

// Nothing is laid out here, so a list would never grow past its first batch.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const List = jest.requireActual(
    'react-native/Libraries/Lists/FlatList',
  ).default;
  return {
    __esModule: true,
    default: props => <List {...props} initialNumToRender={50} />,
  };
});
