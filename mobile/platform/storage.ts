import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage, TokenStorage } from '@/services/interfaces/device';

const TOKEN_KEY = 'credentials';
// The default hides the token from a background task while the phone is locked.
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  write: (text) => SecureStore.setItemAsync(TOKEN_KEY, text, TOKEN_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};

export const storage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    // Android rejects an empty list of keys.
    if (keys.length === 0) return [];
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
