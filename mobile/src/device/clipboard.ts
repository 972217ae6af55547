import { RefusedError } from '@godwit/core/records';
import { setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text)))
    throw new RefusedError({ code: 'clipboard', message: 'Godwit isn’t allowed to copy here.' });
}
