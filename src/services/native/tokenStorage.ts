import * as Keychain from 'react-native-keychain';
import type {TokenStorage} from '../tokenStorage';

const SESSION_SERVICE = 'changeover.session';
const REVOCATION_SERVICE = 'changeover.revocations';
const ACCOUNT = 'member';

async function loadSecret(service: string): Promise<string | null> {
  const credentials = await Keychain.getGenericPassword({service});
  return credentials ? credentials.password : null;
}

async function saveSecret(service: string, secret: string): Promise<void> {
  await Keychain.setGenericPassword(ACCOUNT, secret, {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export const nativeTokenStorage: TokenStorage = {
  loadToken: () => loadSecret(SESSION_SERVICE),
  saveToken: token => saveSecret(SESSION_SERVICE, token),
  async deleteToken() {
    await Keychain.resetGenericPassword({service: SESSION_SERVICE});
  },
  loadPendingRevocations: async () =>
    JSON.parse((await loadSecret(REVOCATION_SERVICE)) ?? '[]'),
  savePendingRevocations: tokens =>
    saveSecret(REVOCATION_SERVICE, JSON.stringify(tokens)),
};
