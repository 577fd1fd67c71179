// Stands in for location, background tasks, notifications, haptics and the wake lock. Import it
// before the code under test. Like a real phone it outlives the app: see `kill`.
const { device } = require('./fakeMmkv');

const phone = (globalThis.fakePhone ??= {});

const forgetProcess = () =>
  Object.assign(phone, {
    watchers: new Set(),
    compasses: new Set(),
    tasks: new Map(),
    wakeLocks: new Set(),
    appStateListeners: new Set(),
    responseListeners: new Set(),
  });

function listen(listeners, listener) {
  const own = (event) => listener(event);
  listeners.add(own);
  return { remove: () => listeners.delete(own) };
}

/** An app whose disk has stopped taking writes in order to be killed is dead: it plays nothing. */
function feel(cue) {
  if (!phone.diesWithDisk || device.writesLeft >= 0) phone.felt.push(cue);
}

function wireReactNative() {
  const { AppState, Vibration } = require('react-native');
  Object.defineProperty(AppState, 'currentState', {
    get: () => phone.appState,
    configurable: true,
  });
  AppState.addEventListener = (_, listener) => listen(phone.appStateListeners, listener);
  Vibration.vibrate = (pattern) => feel({ by: 'vibration', pattern });
}

const toPosition = (fix) => ({
  timestamp: fix.t,
  coords: {
    latitude: fix.lat,
    longitude: fix.lon,
    accuracy: fix.accuracyM,
    speed: fix.speedMps ?? null,
    heading: fix.courseDeg ?? null,
  },
});

Object.assign(phone, {
  reset() {
    forgetProcess();
    Object.assign(phone, {
      appState: 'active',
      locationOn: true,
      locationStatus: 'granted',
      precise: true,
      /** What changes when the walker is asked for a permission. */
      answer: {},
      cachedFix: null,
      registrations: new Map(),
      notificationStatus: 'granted',
      channels: new Map(),
      mutedChannels: [],
      notificationSounds: true,
      notificationsFail: false,
      lastResponse: null,
      felt: [],
      diesWithDisk: false,
    });
    wireReactNative();
  },

  /** Ends the process. Files, permissions and task registrations remain. Needs fake timers. */
  kill() {
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    jest.resetModules();
    forgetProcess();
    wireReactNative();
  },

  setAppState(state) {
    phone.appState = state;
    for (const listener of [...phone.appStateListeners]) listener(state);
  },

  /** As the system does: to each watch while on screen, and to each registered task always. */
  async deliver(...fixes) {
    const locations = fixes.map(toPosition);
    if (phone.appState === 'active') {
      for (const at of locations) [...phone.watchers].forEach((watcher) => watcher(at));
    }
    for (const name of [...phone.registrations.keys()]) {
      await phone.tasks.get(name)?.({ data: { locations }, error: null });
    }
  },

  face: (reading) => phone.compasses.forEach((listener) => listener(reading)),

  /** Everything that is costing battery. */
  running: () => [
    ...[...phone.watchers].map(() => 'watch'),
    ...[...phone.compasses].map(() => 'compass'),
    ...[...phone.registrations].map(() => 'task'),
    ...[...phone.wakeLocks].map(() => 'wake lock'),
  ],
});

const isAndroid = () => require('react-native').Platform.OS === 'android';

function locationPermission() {
  const detail = isAndroid()
    ? { android: { accuracy: phone.precise ? 'fine' : 'coarse' } }
    : { ios: { accuracy: phone.precise ? 'full' : 'reduced' } };
  return { status: phone.locationStatus, granted: phone.locationStatus === 'granted', ...detail };
}

function requireLocationPermission() {
  if (phone.locationStatus !== 'granted') throw new Error('Location permission is required');
}

const mockLocation = {
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasServicesEnabledAsync: async () => phone.locationOn,
  getForegroundPermissionsAsync: async () => locationPermission(),
  async requestForegroundPermissionsAsync() {
    Object.assign(phone, phone.answer);
    return locationPermission();
  },
  enableNetworkProviderAsync: () => Promise.reject(new Error('The walker declined')),
  getLastKnownPositionAsync: async () => phone.cachedFix && toPosition(phone.cachedFix),
  async watchPositionAsync(_options, listener) {
    requireLocationPermission();
    return listen(phone.watchers, listener);
  },
  async watchHeadingAsync(listener) {
    requireLocationPermission();
    return listen(phone.compasses, listener);
  },
  async startLocationUpdatesAsync(name, options) {
    requireLocationPermission();
    if (isAndroid() && (phone.appState !== 'active' || !options.foregroundService)) {
      throw new Error('Only a foreground service, started on screen, is allowed');
    }
    phone.registrations.set(name, options);
  },
  hasStartedLocationUpdatesAsync: async (name) => phone.registrations.has(name),
  async stopLocationUpdatesAsync(name) {
    if (!phone.registrations.delete(name)) throw new Error('Task not found');
  },
};

const notificationPermission = () => ({
  status: phone.notificationStatus,
  granted: phone.notificationStatus === 'granted',
  ios: isAndroid() ? undefined : { allowsSound: phone.notificationSounds },
});

const mockNotifications = {
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  setNotificationHandler() {},
  getPermissionsAsync: async () => notificationPermission(),
  async requestPermissionsAsync() {
    Object.assign(phone, phone.answer);
    return notificationPermission();
  },
  async setNotificationChannelAsync(id, channel) {
    if (!isAndroid()) return null;
    phone.channels.set(id, channel);
    return phone.mutedChannels.includes(id) ? { ...channel, importance: 2 } : channel;
  },
  async scheduleNotificationAsync(request) {
    if (phone.notificationsFail) throw new Error('Failed to schedule');
    feel({ by: 'notification', ...request });
  },
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => listen(phone.responseListeners, listener),
};

async function haptic(style) {
  if (phone.appState === 'active') feel({ by: 'haptic', style });
}

const mockHaptics = {
  ImpactFeedbackStyle: { Heavy: 'heavy' },
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: haptic,
  notificationAsync: haptic,
};

const mockTaskManager = { defineTask: (name, task) => phone.tasks.set(name, task) };

const mockKeepAwake = {
  activateKeepAwakeAsync: async (tag) => void phone.wakeLocks.add(tag),
  deactivateKeepAwake: async (tag) => void phone.wakeLocks.delete(tag),
};

jest.mock('expo-location', () => mockLocation);
jest.mock('expo-notifications', () => mockNotifications);
jest.mock('expo-haptics', () => mockHaptics);
jest.mock('expo-task-manager', () => mockTaskManager);
jest.mock('expo-keep-awake', () => mockKeepAwake);

phone.reset();
beforeEach(phone.reset);

module.exports = { phone };
