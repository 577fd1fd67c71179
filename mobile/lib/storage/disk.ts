import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

const FORMAT_VERSION = 1;
const FORMAT_KEY = 'format';

export class DiskFullError extends Error {
  override name = 'DiskFullError';
}

/** Opens on first use and writes nothing unasked: before the first unlock it can read as empty. */
function createDisk(id: string) {
  let mmkv: MMKV | undefined;
  const open = () => (mmkv ??= createMMKV({ id }));

  return {
    keys: () => open().getAllKeys(),
    read: (key: string) => open().getString(key),
    write(key: string, text: string) {
      try {
        if (!open().contains(FORMAT_KEY)) open().set(FORMAT_KEY, String(FORMAT_VERSION));
        open().set(key, text);
      } catch (cause) {
        throw new DiskFullError('Storage is full', { cause });
      }
    },
    remove(key: string) {
      open().remove(key);
    },
    /** MMKV appends, so a replaced value stays in the file until it is rewritten. */
    compact: () => open().trim(),
    /** Deletes the file: `clearAll` can leave old bytes in it. */
    erase() {
      deleteMMKV(id);
      mmkv = undefined;
    },
  };
}

export const recordsDisk = createDisk('thataway.records');

/** Apart from the records, so that start-up never opens it. */
export const routesDisk = createDisk('thataway.routes');
