const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Settings are inlined into cached modules, and Metro's own cache key leaves them out.
config.cacheVersion = JSON.stringify([
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
]);

// Xcode, Gradle and `expo export` all bundle through here, so no release slips past the check.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryPoints, options, ...rest) => {
  if (!options.dev && options.platform !== 'web') requireServerAddress();
  return getTransformOptions(entryPoints, options, ...rest);
};

function requireServerAddress() {
  if (/^https?:\/\/\S+$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) return;
  throw new Error(
    "A release build for a phone needs your server's address. Set EXPO_PUBLIC_API_URL, " +
      'for example to https://thataway.example.org, in the environment or in mobile/.env.local.',
  );
}

module.exports = config;
