import type {TokenStorage} from 'services/tokenStorage';

export const TOKEN_STORAGE_KEY = 'preview:keychain';
const REVOCATION_STORAGE_KEY = 'preview:keychain-revocations';

export const browserTokenStorage: TokenStorage = {
  loadToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
  loadPendingRevocations: async () =>
    JSON.parse(localStorage.getItem(REVOCATION_STORAGE_KEY) ?? '[]'),
  savePendingRevocations: async tokens =>
    localStorage.setItem(REVOCATION_STORAGE_KEY, JSON.stringify(tokens)),
};
