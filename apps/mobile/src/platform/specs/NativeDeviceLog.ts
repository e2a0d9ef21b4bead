import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type SteadyReading = {
  /** Milliseconds since the phone started, sleep included. */
  elapsed: number;
  bootId: string;
};

/** The app's own native module. It only records; core decides. */
export interface Spec extends TurboModule {
  readClock(): SteadyReading;
  /** A JSON array of the `DeviceEvent`s numbered above `after`, oldest first. The log survives a kill. */
  readEvents(after: number): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDeviceLog');
