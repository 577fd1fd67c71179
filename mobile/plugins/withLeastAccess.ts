import {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** expo-notifications always asks for remote push. Every notification here is local. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** expo-task-manager always asks for `fetch`. Our two tasks use `location` and `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    const modes = plist.modResults.UIBackgroundModes as string[];
    plist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plist;
  });

/** expo-image-picker refuses the camera without this on Android 9 and older, and only there. */
const withStorageForOldCameras: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    const storage = {
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== storage['android:name'],
    );
    manifest['uses-permission'] = [...others, { $: storage }];
    return android;
  });

/** Takes back what libraries ask for and the app never uses. */
const withLeastAccess: ConfigPlugin = (config) =>
  withPlugins(config, [withoutRemotePush, withoutBackgroundFetch, withStorageForOldCameras]);

export default withLeastAccess;
