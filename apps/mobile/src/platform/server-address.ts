import server from '../../server.json';

/** Set in server.json before a build. Null leaves it to the user. */
export const DEFAULT_SERVER: string | null =
  server.address ?? (__DEV__ ? 'http://localhost:4747' : null);

export const CAN_CHOOSE_SERVER: boolean = true;
