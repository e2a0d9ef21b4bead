import { Linking } from 'react-native';

export const RETURN_TO: 'app' | 'web' = 'app';

/** Opens a payment page in the system's browser, where the buyer can see its address. */
export async function openCheckout(url: string): Promise<void> {
  await Linking.openURL(url);
}
