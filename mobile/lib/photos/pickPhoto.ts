import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { discardPickedPhoto, reencode } from './pickedFile';

export { discardPickedPhoto };

export type PhotoSource = 'camera' | 'library';

/** A picked `uri` is temporary: hand it to `keepPhoto` to save it, then to `discardPickedPhoto`. */
export type PhotoPick =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' | 'unreadable' };

/** The library needs no permission: the system's own picker hands over the one chosen photo. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoPick> {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const uri = await cleanCopy(await launch({ mediaTypes: 'images' }));
    return uri === null ? { status: 'cancelled' } : { status: 'picked', uri };
  } catch {
    return { status: 'unreadable' };
  }
}

/** The photo that was being picked when Android killed the app to make room for the camera. */
export async function recoverPickedPhoto(): Promise<string | null> {
  try {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? await cleanCopy(result) : null;
  } catch {
    return null;
  }
}

async function cleanCopy({ assets }: ImagePickerResult): Promise<string | null> {
  const original = assets?.[0];
  if (!original) return null;
  try {
    return await reencode(original.uri);
  } finally {
    discardPickedPhoto(original.uri);
  }
}
