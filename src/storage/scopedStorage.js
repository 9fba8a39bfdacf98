/**
 * Returns a view of the platform's storage in which every key starts with `scope`.
 * After `destroy`, writes are ignored, so a throttled write cannot restore deleted data.
 */
export function createScopedStorage(storage, scope) {
  const prefix = `${scope}:`;
  let isDestroyed = false;

  function getString(key) {
    return storage.getString(prefix + key);
  }

  function setString(key, value) {
    if (!isDestroyed) {
      storage.setString(prefix + key, value);
    }
  }

  function getJson(key) {
    const text = getString(key);
    return text === undefined ? undefined : JSON.parse(text);
  }

  function destroy() {
    isDestroyed = true;
    const scopedKeys = storage.listKeys().filter(key => key.startsWith(prefix));
    scopedKeys.forEach(key => storage.removeKey(key));
  }

  return {
    getString,
    setString,
    getJson,
    setJson: (key, value) => setString(key, JSON.stringify(value)),
    removeKey: key => storage.removeKey(prefix + key),
    destroy,
  };
}
