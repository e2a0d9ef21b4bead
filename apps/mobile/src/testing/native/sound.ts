// Fakes the native module only. `global.speaker` holds its players, which follow Jest's clock.
import { NativeModules } from 'react-native';
import type { Spec } from 'react-native-sound/src/NativeSoundIOS';

interface Player {
  file: string;
  duration: number;
  volume: number;
  startedAt: number | null;
  ending?: ReturnType<typeof setTimeout>;
}

const players = new Map<number, Player>();
const speaker = {
  players,
  /** Parts of file names that cannot be opened. */
  missing: [] as string[],
  /** Every player then ends as it starts, which is how Android reports an error. */
  broken: false,
  category: null as string | null,
  playing: () => [...players.values()].filter((player) => player.startedAt !== null),
};
Object.assign(globalThis, { speaker });

// The library's types leave out some of what its native code passes to a callback.
type Callback = (...results: unknown[]) => void;

const native: Partial<Spec> = {
  addListener() {},
  removeListeners() {},
  getDirectories: () => ({
    MainBundlePath: '/Apps/FocusTimerHabit.app',
    NSDocumentDirectory: '/documents',
    NSLibraryDirectory: '/library',
    NSCachesDirectory: '/cache',
  }),
  setCategory: (category) => void (speaker.category = category),
  async prepare(file, key, _options, done: Callback) {
    await null;
    if (speaker.missing.some((name) => file.includes(name))) return done({ code: -1 }, null);
    const duration = file.includes('chime') ? 4 : 50;
    players.set(key, { file, duration, volume: 1, startedAt: null });
    done(null, { duration });
  },
  setVolume: (key, volume) => void (players.get(key)!.volume = volume),
  play(key, done) {
    const player = players.get(key)!;
    function end(): void {
      player.startedAt = null;
      done(true);
    }
    player.startedAt = Date.now();
    player.ending = setTimeout(end, speaker.broken ? 10 : player.duration * 1000);
  },
  getCurrentTime(key, done) {
    const { startedAt } = players.get(key)!;
    (done as Callback)(
      startedAt === null ? 0 : (Date.now() - startedAt) / 1000,
      startedAt !== null,
    );
  },
  release(key) {
    clearTimeout(players.get(key)!.ending);
    players.delete(key);
  },
};
NativeModules.RNSound = native;
