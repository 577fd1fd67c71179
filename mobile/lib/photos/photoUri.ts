import { randomId } from '@/lib/random/random';

export const PHOTOS_FOLDER = 'photos';

/** Relative to app storage, because iOS moves that folder on every update. */
export const newPhotoUri = (): string => `${PHOTOS_FOLDER}/${randomId()}.jpg`;
