import { createMMKV } from 'react-native-mmkv';

const mmkv = createMMKV({ id: 'ulofix' });

export const storage = {
  getString: key => mmkv.getString(key),
  setString: (key, value) => mmkv.set(key, value),
  removeKey: key => mmkv.remove(key),
  listKeys: () => mmkv.getAllKeys(),
};
