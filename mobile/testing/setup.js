jest.mock('react-native-mmkv', () => require('./fakeMmkv'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => {
  const { randomUUID, webcrypto } = require('node:crypto');
  return { randomUUID, getRandomValues: (array) => webcrypto.getRandomValues(array) };
});
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'FI' }] }));

beforeEach(() => {
  require('./fakeMmkv').device.reset();
  require('@/lib/storage/shelf').forgetCaches();
});
