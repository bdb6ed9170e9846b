/** Wraps `storage` so that each mutation stays in flight until the test settles it. */
export function createDeferredStorage(storage) {
  const inFlightWrites = [];

  function deferWrite(key, value, applyWrite) {
    return new Promise((resolve, reject) => {
      inFlightWrites.push({ key, value, applyWrite, resolve, reject });
    });
  }

  return {
    ...storage,
    inFlightWrites,
    set: (key, value) => deferWrite(key, value, () => storage.set(key, value)),
    remove: (key) => deferWrite(key, null, () => storage.remove(key)),
  };
}
