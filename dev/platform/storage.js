export const TOKEN_KEY = 'preview.token';
const STORAGE_PREFIX = 'preview.storage.';

export const secureStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const storage = {
  getString: key => localStorage.getItem(STORAGE_PREFIX + key) ?? undefined,
  setString: (key, value) => localStorage.setItem(STORAGE_PREFIX + key, value),
  removeKey: key => localStorage.removeItem(STORAGE_PREFIX + key),
  listKeys: () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(STORAGE_PREFIX))
      .map(key => key.slice(STORAGE_PREFIX.length)),
};
