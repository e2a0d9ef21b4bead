import { startLoop } from './sound';

test('a player that breaks is reported, and not started again without end', async () => {
  jest.useFakeTimers();
  global.speaker.broken = true;
  const report = jest.fn();
  const loop = startLoop('rain', 1, report);
  await jest.advanceTimersByTimeAsync(500);
  expect(report.mock.calls).toEqual([['playing'], ['failed']]);
  expect(global.speaker.playing()).toEqual([]);
  loop.stop();
  await jest.advanceTimersByTimeAsync(1000);
});
