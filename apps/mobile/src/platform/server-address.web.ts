/** The page's own server. */
export const DEFAULT_SERVER: string | null = '';

export const CAN_CHOOSE_SERVER: boolean = false;
