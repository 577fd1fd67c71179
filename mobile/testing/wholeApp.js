// Mounts the real routes over the fake phone and a fake server. Import it first.
const { api, ok } = require('./fakeApi');
const { phone } = require('./fakePhone');

jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('@rnmapbox/maps', () => ({}));

const { act, renderRouter } = require('expo-router/testing-library');

// The router's test library swaps in Reanimated's mock, which leaves this out.
require('react-native-reanimated').useReducedMotion = () => false;

// With a cold cache, the first test compiles the whole app.
jest.setTimeout(180_000);

const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openApp(initialUrl = '/') {
  const app = renderRouter(`${__dirname}/../app`, { initialUrl });
  await wait(0);
  return app;
}

module.exports = { phone, api, ok, openApp, wait };
