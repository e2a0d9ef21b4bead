import type { Random } from '@focus/core/testing/random';
import {
  bed,
  filter,
  mix,
  PERIOD,
  place,
  reverb,
  scatter,
  SECONDS,
  silence,
  type Stereo,
  swell,
  tilt,
  tone,
  TURN,
  uniform,
  wander,
  white,
} from './synth';
import { tap } from './water';

/** One note of a call: when it starts, how long it is, and its pitch at the start, middle and end. */
type Note = readonly [at: number, seconds: number, from: number, middle: number, to: number];

interface Singer {
  song(random: Random): Note[];
  /** The shortest and longest wait between songs, in seconds. */
  every: readonly [number, number];
  gain: number;
  pan: number;
}

const repeated = (count: number, note: (i: number) => Note): Note[] =>
  Array.from({ length: count }, (_, i) => note(i));

function chorus(random: Random, singers: readonly Singer[]): Stereo {
  const layer = silence();
  for (const { song, every, gain, pan } of singers) {
    let at = uniform(random, 1, every[0]);
    for (; at < PERIOD - 1; at += uniform(random, ...every)) {
      const [loudness, key] = [gain * uniform(random, 0.6, 1), uniform(random, 0.98, 1.02)];
      for (const [start, seconds, from, middle, to] of song(random)) {
        const hertz = (t: number): number => {
          const x = t / seconds;
          const curve =
            from * (1 - x) * (1 - 2 * x) + 4 * middle * x * (1 - x) + to * x * (2 * x - 1);
          return key * curve * (1 + 0.006 * Math.sin(TURN * 42 * t));
        };
        const voice = tone(hertz, (t) => Math.sqrt(swell(seconds)(t)) ** 1.4, 0.06);
        place(layer, at + start, { seconds, gain: loudness * uniform(random, 0.7, 1), pan, voice });
      }
    }
  }
  return layer;
}

/** A blackbird's loose fluting. */
function fluting(random: Random): Note[] {
  let at = 0;
  return repeated(random.between(4, 7), () => {
    const [seconds, hertz] = [uniform(random, 0.09, 0.26), uniform(random, 1700, 2900)];
    const bend = (): number => hertz * uniform(random, 0.82, 1.22);
    const note = [at, seconds, bend(), hertz, bend()] as const;
    at += seconds + uniform(random, 0.02, 0.1);
    return note;
  });
}

const seesaw = (random: Random): Note[] =>
  repeated(2 * random.between(3, 4), (i) =>
    i % 2 ? [i * 0.18, 0.13, 3300, 3150, 3120] : [i * 0.18, 0.09, 4200, 4500, 4350],
  );

const fallingTrill = (random: Random): Note[] =>
  repeated(random.between(10, 15), (i) => [
    i * 0.085,
    0.055,
    5000 - i * 90,
    3900 - i * 70,
    3300 - i * 60,
  ]);

const chirps = (random: Random): Note[] =>
  repeated(random.between(1, 3), (i) => [i * 0.24, 0.08, 2900, 4100, 3500]);

const cuckoo = (): Note[] =>
  repeated(6, (i) =>
    i % 2 ? [(i - 1) * 0.6 + 0.34, 0.3, 545, 560, 540] : [i * 0.6, 0.16, 640, 700, 660],
  );

function breeze(random: Random, low: number, high: number): Stereo {
  const gust = wander(random, 0.25);
  return bed(() => {
    const noise = filter(
      'band',
      tilt(white(random), 400),
      (t) => low + (high - low) * gust(t),
      0.6,
    );
    return (t) => noise(t) * (0.65 + 0.35 * gust(t));
  });
}

export function forest(random: Random): Stereo {
  const gust = wander(random, 0.3);
  const leaves = bed(() => {
    const noise = filter('band', tilt(white(random), 1800), 2600, 0.45);
    const flutter = wander(random, 16);
    return (t) => noise(t) * (0.4 + 0.6 * gust(t)) * (0.7 + 0.3 * flutter(t));
  });
  const near = chorus(random, [
    { song: fluting, every: [4.5, 8], gain: 1, pan: 0.3 },
    { song: seesaw, every: [9, 14], gain: 0.45, pan: 0.8 },
    { song: fallingTrill, every: [10, 15], gain: 0.5, pan: 0.6 },
    { song: chirps, every: [3, 7], gain: 0.35, pan: 0.12 },
  ]);
  const far = chorus(random, [
    { song: fluting, every: [2.5, 5], gain: 0.7, pan: 0.85 },
    { song: fluting, every: [3, 6], gain: 0.5, pan: 0.1 },
    { song: fallingTrill, every: [4, 9], gain: 0.5, pan: 0.25 },
    { song: chirps, every: [1, 3], gain: 0.5, pan: 0.65 },
    { song: cuckoo, every: [22, 28], gain: 0.9, pan: 0.7 },
  ]);
  return mix(
    [breeze(random, 240, 520), -27],
    [leaves, -35],
    [reverb(near, 1.3, 0.35), -33],
    [reverb(far, 2, 1.2), -38],
  );
}

/** Each cricket keeps its own pitch and pace, and rests now and then. */
function crickets(random: Random, count: number, low: number, high: number): Stereo {
  const layer = silence();
  for (let cricket = 0; cricket < count; cricket++) {
    const [hertz, pace] = [uniform(random, low, high), uniform(random, 0.42, 0.8)];
    const [pulses, gain] = [random.between(3, 5), uniform(random, 0.4, 1)];
    const [pan, eagerness] = [(cricket + 0.5) / count, wander(random, 0.2)];
    for (let at = random.next(); at < SECONDS; at += pace * uniform(random, 0.95, 1.05)) {
      const level = gain * Math.min(1, Math.max(0, 2.5 * eagerness(at) - 0.4));
      for (let pulse = 0; pulse < pulses; pulse++) {
        const voice = tone((t) => hertz * (1.015 - 1.3 * t), swell(0.024), 0.02);
        const accent = pulse === 0 ? 0.6 : 1;
        place(layer, at + pulse * 0.034, { seconds: 0.024, gain: level * accent, pan, voice });
      }
    }
  }
  return layer;
}

const owl = (): Note[] => [
  [0, 0.5, 390, 425, 385],
  [1.3, 0.14, 380, 400, 385],
  [1.6, 0.75, 400, 420, 360],
];

function frogs(random: Random): Stereo {
  return scatter(random, 0.45, () => {
    const [seconds, hertz] = [uniform(random, 0.22, 0.34), uniform(random, 620, 900)];
    const rattle = (t: number): number => Math.sin(Math.PI * 26 * t) ** 8 * swell(seconds)(t);
    const voice = tone((t) => hertz * (1 + 0.4 * t), rattle, 0.5);
    return { seconds, gain: uniform(random, 0.4, 1), pan: random.pick([0.15, 0.8]), voice };
  });
}

export function night(random: Random): Stereo {
  const treeCrickets = bed((ear) => {
    const noise = filter('band', filter('band', white(random), 2500 + ear * 90, 18), 2550, 8);
    return (t) => noise(t) * (0.6 + 0.4 * Math.sin(TURN * 1.75 * t + ear));
  });
  const hoots = chorus(random, [{ song: owl, every: [21, 26], gain: 1, pan: 0.3 }]);
  return mix(
    [breeze(random, 150, 300), -26],
    [treeCrickets, -39],
    [reverb(crickets(random, 3, 3700, 4400), 0.8, 0.25), -35],
    [reverb(crickets(random, 9, 3300, 4900), 1.5, 1), -40],
    [reverb(frogs(random), 1.4, 0.7), -44],
    [reverb(hoots, 2.2, 0.8), -39],
  );
}

export function campfire(random: Random): Stereo {
  const [blaze, flicker, flurries] = [wander(random, 0.4), wander(random, 7), wander(random, 4)];
  const roar = bed(() => {
    const source = filter('high', tilt(white(random), 140), 55);
    const noise = filter('low', source, (t) => 260 + 380 * flicker(t) * blaze(t));
    return (t) => noise(t) * (0.6 + 0.15 * blaze(t) + 0.25 * flicker(t));
  });
  const hiss = bed(() => {
    const noise = filter('band', white(random), 3800, 0.6);
    const sap = wander(random, 2.5);
    return (t) => noise(t) * (0.3 + 0.7 * sap(t) ** 4);
  });
  const embers = scatter(random, 110, () => tap(random, 1800, 8000, 0.35, 1));
  const crackles = scatter(
    random,
    70,
    () => ({ ...tap(random, 900, 5000, 1.2, 1.2), pan: uniform(random, 0.3, 0.7) }),
    (t) => 0.08 + flurries(t) ** 4,
  );
  const pops = scatter(random, 1.6, () => tap(random, 350, 1400, 5, 3));
  return mix(
    [roar, -25],
    [hiss, -46],
    [embers, -39],
    [reverb(crackles, 0.35, 0.15), -34],
    [reverb(pops, 0.5, 0.25), -43],
  );
}

export function brown(random: Random): Stereo {
  const depth = bed(() => filter('high', tilt(white(random), 70), 35));
  // Small speakers cannot play the depth, so a soft upper layer breathes over it.
  const air = bed(() => {
    const breath = wander(random, 0.125);
    return filter('band', tilt(white(random), 300), (t) => 380 + 120 * breath(t), 0.5);
  });
  return mix([depth, -22], [air, -29]);
}

/** Three soft bells, rising through a major chord. */
export function chime(): Stereo {
  const layer = silence(4);
  const partials = [
    [1, 1, 1.7],
    [2, 0.25, 3],
    [2.76, 0.1, 5],
    [5.4, 0.03, 9],
  ] as const;
  [659.25, 830.61, 987.77].forEach((hertz, note) => {
    for (const [ratio, gain, decay] of partials) {
      const level = (t: number): number => Math.exp(-decay * t) * Math.min(1, t * 250, 3.3 - t);
      const voice = tone(() => hertz * ratio, level);
      place(layer, 0.02 + note * 0.22, { seconds: 3.3, gain, pan: 0.35 + note * 0.15, voice });
    }
  });
  return reverb(layer, 1.2, 0.2);
}
