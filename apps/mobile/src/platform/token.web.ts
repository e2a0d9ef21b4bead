const KEY = 'focus-timer-habit.session';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export async function writeToken(token: string | null): Promise<void> {
  if (token === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, token);
}
