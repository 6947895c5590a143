jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-linking', () => ({ createURL: () => 'wealth://' }));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: jest.fn(async () => 0),
}));

// Drawing is tested in the browser.
jest.mock('../../src/components/charts/Drawing', () => ({ Drawing: () => null }));

// The fake server's port is known only once it has started.
jest.mock('../../src/constants/server', () => ({ SERVER_URL: '' }));

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ...jest.requireActual('../../../node_modules/react-native-keychain/src/enums'),
    items,
    setGenericPassword: async (_user, password, options) =>
      items.set(options.service, { password, options }),
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    hasGenericPassword: async ({ service }) => items.has(service),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

jest.requireActual('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// Hermes lacks these, so code that a phone would crash on fails here too.
for (const name of ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat']) {
  Reflect.deleteProperty(Intl, name);
}

jest.mock('@react-native-community/datetimepicker', () => () => null);

// The fake server streams no quotes, so the socket never opens.
globalThis.WebSocket = Object.assign(
  jest.fn(() => ({ readyState: 0, send: jest.fn(), close: jest.fn() })),
  { OPEN: 1 },
);
