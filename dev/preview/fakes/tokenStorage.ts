import type {TokenStorage} from 'services/tokenStorage';

export const TOKEN_STORAGE_KEY = 'preview:keychain';

export const browserTokenStorage: TokenStorage = {
  loadToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
