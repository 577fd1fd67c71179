export type Mapbox = typeof import('@rnmapbox/maps');

const accessToken = () => process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null;

export const hasMapTiles = (): boolean => accessToken() !== null;

/** Loads the library only when there is a token: Android's crashes on most calls without one. */
export async function openMapbox(): Promise<Mapbox> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const mapbox: Mapbox = require('@rnmapbox/maps');
  // On Android, turning telemetry off builds a map view, which needs the token first.
  await mapbox.setAccessToken(accessToken());
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}

/** Cached tiles show where the walker has been. */
export async function eraseMapTiles(): Promise<void> {
  if (hasMapTiles()) await (await openMapbox()).clearData();
}
