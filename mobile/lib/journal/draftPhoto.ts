import {
  discardPickedPhoto,
  type PhotoSource,
  pickPhoto,
  recoverPickedPhoto,
} from '@/lib/photos/pickPhoto';
import { keepPhoto } from '@/lib/photos/photoStore';

import { changeDraft, drafts, readDraft } from './drafts';

async function attach(tripId: string, pickedUri: string): Promise<void> {
  try {
    changeDraft(tripId, { photoUri: await keepPhoto(pickedUri) });
  } finally {
    await discardPickedPhoto(pickedUri);
  }
}

/** Answers how the picking went. Throws `DiskFullError`. */
export async function addPhoto(tripId: string, source: PhotoSource) {
  // Android may kill the app behind the picker. A stored draft leads back here from Home.
  drafts.writeOrRemember(tripId, readDraft(tripId));
  const picked = await pickPhoto(source);
  changeDraft(tripId, {});
  if (picked.status === 'picked') await attach(tripId, picked.uri);
  return picked.status;
}

/** Takes up a photo that was picked just before such a kill. */
export async function recoverPhoto(tripId: string): Promise<void> {
  const pickedUri = drafts.read(tripId) && (await recoverPickedPhoto());
  if (pickedUri) await attach(tripId, pickedUri);
}
