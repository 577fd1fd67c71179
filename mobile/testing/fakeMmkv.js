// Stands in for the native store. Unlike the library's own mock it outlives `jest.resetModules()`,
// as a file outlives the app, and it counts its traffic and can fill up or die in mid-sequence.
const device = (globalThis.fakeDevice ??= {});

device.reset = () =>
  Object.assign(device, { files: new Map(), reads: [], bytesWritten: 0, writesLeft: Infinity });
if (!device.files) device.reset();

function createMMKV({ id }) {
  const file = () => device.files.get(id) ?? device.files.set(id, new Map()).get(id);
  return {
    getAllKeys: () => [...file().keys()],
    contains: (key) => file().has(key),
    getString(key) {
      device.reads.push(`${id}:${key}`);
      return file().get(key);
    },
    set(key, value) {
      if (device.writesLeft-- <= 0) throw new Error(`Failed to set value for key "${key}"`);
      device.bytesWritten += key.length + value.length;
      file().set(key, value);
    },
    remove: (key) => file().delete(key),
    trim() {},
  };
}

module.exports = { createMMKV, deleteMMKV: (id) => device.files.delete(id), device };
