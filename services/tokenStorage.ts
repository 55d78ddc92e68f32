import * as SecureStore from 'expo-secure-store';

const KEY = 'kurinji.tokens';

export const tokenStorage = {
  // It rejects when Android's keystore has lost its key. Only a new sign-in recovers from that.
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY).catch(() => null),
  write: (value: string): Promise<void> =>
    SecureStore.setItemAsync(KEY, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
