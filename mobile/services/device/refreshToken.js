import * as SecureStore from 'expo-secure-store';

const KEY = 'curbloop.refreshToken';

// Shift tracking renews its token while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const refreshToken = {
  requestHeaders: {},
  read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined,
  save: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  forget: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
