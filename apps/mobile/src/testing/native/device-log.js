// The steady clock follows Jest's clock, except across `moveDate` and `reboot`.
jest.mock('../../platform/specs/NativeDeviceLog', () => {
  let [bootedAt, boots, events] = [Date.UTC(2020, 0), 1, []];
  const readClock = () => ({ elapsed: Date.now() - bootedAt, bootId: `boot-${boots}` });
  const phone = {
    record: (kind) => void events.push({ kind, at: Date.now(), ...readClock() }),
    moveDate(ms) {
      jest.setSystemTime(Date.now() + ms);
      bootedAt += ms;
    },
    reboot() {
      bootedAt = Date.now();
      boots++;
    },
    reset: () => void ([bootedAt, events] = [Date.UTC(2020, 0), []]),
  };
  return {
    __esModule: true,
    default: { readClock, readEvents: () => JSON.stringify(events) },
    phone,
  };
});
