import type { DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { NativeModules } from 'react-native';

declare global {
  /** What the user chooses in Android's dialogs. Without it they cancel. */
  var pickedDate: Date | undefined;
}

type Answer = { action: string } & Partial<DateTimePickerEvent['nativeEvent']>;

for (const kind of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  const action = kind.endsWith('Date') ? 'dateSetAction' : 'timeSetAction';
  NativeModules[`RNC${kind}Picker`] = {
    open: async (): Promise<Answer> =>
      globalThis.pickedDate
        ? { action, timestamp: globalThis.pickedDate.getTime(), utcOffset: 0 }
        : { action: 'dismissedAction' },
    dismiss: async () => true,
  };
}
