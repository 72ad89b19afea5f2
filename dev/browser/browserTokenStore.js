const TOKEN_KEY = 'dev/sessionToken';

/** Stands in for expo-secure-store, which has no browser implementation. */
export const browserTokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
