// The steady clock follows Jest's clock, except across `moveDate` and `reboot`.
jest.mock('../../platform/specs/NativeDeviceLog', () => {
  let [bootedAt, boots, count, events] = [Date.UTC(2020, 0), 1, 0, []];
  const readClock = () => ({ elapsed: Date.now() - bootedAt, bootId: `boot-${boots}` });
  const phone = {
    record: (kind) => void events.push({ n: ++count, kind, at: Date.now(), steady: readClock() }),
    moveDate(ms) {
      jest.setSystemTime(Date.now() + ms);
      bootedAt += ms;
      phone.record('clock');
    },
    reboot() {
      bootedAt = Date.now();
      boots++;
    },
    reset: () => void ([bootedAt, events] = [Date.UTC(2020, 0), []]),
  };
  const readEvents = (after) => JSON.stringify(events.filter((event) => event.n > after));
  return { __esModule: true, default: { readClock, readEvents }, phone };
});
