import * as Keychain from 'react-native-keychain';

const service = 'ng.ulofix.app.session';

export const secureStore = {
  async getToken() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await Keychain.setGenericPassword('session', token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearToken() {
    await Keychain.resetGenericPassword({ service });
  },
};
