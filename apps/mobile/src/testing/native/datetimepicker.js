// Android's dialogs. A test sets `global.pickedDate` to what the user chooses; without it they cancel.
const { NativeModules } = require('react-native');

for (const kind of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  const action = kind.endsWith('Date') ? 'dateSetAction' : 'timeSetAction';
  NativeModules[`RNC${kind}Picker`] = {
    open: async () =>
      global.pickedDate
        ? { action, timestamp: global.pickedDate.getTime(), utcOffset: 0 }
        : { action: 'dismissedAction' },
    dismiss: async () => true,
  };
}
