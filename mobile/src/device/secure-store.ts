import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// The default can't be read while the phone is locked, and travels in backups.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** For phones alone. Names may hold letters, digits, dots, dashes and underscores. */
export async function readSecret(name: string): Promise<string | undefined> {
  return (await getItemAsync(name, OPTIONS)) ?? undefined;
}

export function writeSecret(name: string, value: string | undefined): Promise<void> {
  return value === undefined ? deleteItemAsync(name, OPTIONS) : setItemAsync(name, value, OPTIONS);
}
