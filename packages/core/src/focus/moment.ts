export interface SteadyReading {
  /** Milliseconds since the phone started, sleep included. */
  elapsed: number;
  bootId: string;
}
