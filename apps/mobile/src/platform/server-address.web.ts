/** The page's own server. */
export const DEFAULT_SERVER: string | null = '';
