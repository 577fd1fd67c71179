/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (app) => ({
  type: 'watch',
  name: 'WatchArrow',
  displayName: app.name,
  icon: '../../assets/icon.png',
  deploymentTarget: '10.0',
  frameworks: ['CoreLocation', 'SwiftUI', 'WatchConnectivity', 'WatchKit'],
  // app.config.ts has already taught Node to load TypeScript.
  colors: { $accent: require('../../lib/theme/tokens').palettes.dark.rustText },
});
