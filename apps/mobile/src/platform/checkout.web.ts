export const RETURN_TO: 'app' | 'web' = 'web';

// In the same tab: a window opened after a request has been awaited counts as a pop-up.
export async function openCheckout(url: string): Promise<void> {
  location.assign(url);
}
