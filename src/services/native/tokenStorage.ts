import * as Keychain from 'react-native-keychain';
import type {TokenStorage} from '../tokenStorage';

const SERVICE = 'changeover.session';
const ACCOUNT = 'member';

export const nativeTokenStorage: TokenStorage = {
  async loadToken() {
    const credentials = await Keychain.getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },
  async saveToken(token) {
    await Keychain.setGenericPassword(ACCOUNT, token, {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteToken() {
    await Keychain.resetGenericPassword({service: SERVICE});
  },
};
