// The signed-in user is stored apart from the query cache, which expires and evicts entries.
const USER_KEY = 'session:user';

export function readStoredUser(storage) {
  const text = storage.getString(USER_KEY);
  return text === undefined ? undefined : JSON.parse(text);
}

export function writeStoredUser(storage, user) {
  storage.setString(USER_KEY, JSON.stringify(user));
}

export function removeStoredUser(storage) {
  storage.removeKey(USER_KEY);
}
