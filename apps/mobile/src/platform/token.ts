import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'app.focustimerhabit.session';

export async function readToken(): Promise<string | null> {
  const stored = await getGenericPassword({ service }).catch((error: unknown) => {
    // Android's keystore can lose its key for good, and then only a new sign-in helps.
    if (Platform.OS === 'android') return null;
    throw error;
  });
  return stored ? stored.password : null;
}

export async function writeToken(token: string | null): Promise<void> {
  if (token === null) await resetGenericPassword({ service });
  else {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', token, { service, accessible });
  }
}
