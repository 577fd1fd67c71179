import { Directory, Paths, type File } from 'expo-file-system';

/** Where expo-image-picker and expo-image-manipulator leave their files. */
export const pickerFolder = () => new Directory(Paths.cache, 'ImagePicker');
export const manipulatorFolder = () => new Directory(Paths.cache, 'ImageManipulator');

export const sharedCodesFolder = () => new Directory(Paths.cache, 'SharedCodes');

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
