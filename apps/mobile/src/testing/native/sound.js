// Fakes the native module only. `global.speaker` holds its players, which follow Jest's clock.
const { NativeModules } = require('react-native');

const speaker = {
  players: new Map(),
  /** Parts of file names that cannot be opened. */
  missing: [],
  category: null,
  playing: () => [...speaker.players.values()].filter((player) => player.startedAt !== null),
};
global.speaker = speaker;

NativeModules.RNSound = {
  addListener() {},
  removeListeners() {},
  getDirectories: () => ({ MainBundlePath: '/Apps/FocusTimerHabit.app' }),
  setCategory: (category) => void (speaker.category = category),
  async prepare(file, key, _options, done) {
    await null;
    if (speaker.missing.some((name) => file.includes(name))) return done({ code: -1 }, null);
    const duration = file.includes('chime') ? 4 : 50;
    speaker.players.set(key, { file, duration, volume: 1, startedAt: null });
    done(null, { duration });
  },
  setVolume: (key, volume) => void (speaker.players.get(key).volume = volume),
  play(key, done) {
    const player = speaker.players.get(key);
    player.startedAt = Date.now();
    player.ending = setTimeout(() => {
      player.startedAt = null;
      done(true);
    }, player.duration * 1000);
  },
  getCurrentTime(key, done) {
    const { startedAt } = speaker.players.get(key);
    done(startedAt === null ? 0 : (Date.now() - startedAt) / 1000, startedAt !== null);
  },
  release(key) {
    clearTimeout(speaker.players.get(key).ending);
    speaker.players.delete(key);
  },
};
