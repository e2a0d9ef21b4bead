export const DEFAULT_SERVER: string | null = __DEV__ ? 'http://localhost:4747' : null;
