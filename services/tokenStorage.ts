import * as SecureStore from 'expo-secure-store';

const KEY = 'kurinji.tokens';

export const tokenStorage = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (value: string): Promise<void> =>
    SecureStore.setItemAsync(KEY, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
