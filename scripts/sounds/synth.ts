import { SOUND_LOOP } from '@focus/core/focus/sounds';
import type { Random } from '@focus/core/testing/random';

export const RATE = 44_100;
export const PERIOD = SOUND_LOOP.periodSeconds;
export const SECONDS = PERIOD + SOUND_LOOP.overlapSeconds;
export const TURN = 2 * Math.PI;

export type Stereo = [left: Float32Array, right: Float32Array];
/** A value over time in seconds. */
export type Curve = (t: number) => number;
/** Gives the next sample, so it is called once for each time, in order. */
export type Voice = (t: number) => number;

export const silence = (seconds = SECONDS): Stereo => [
  new Float32Array(seconds * RATE),
  new Float32Array(seconds * RATE),
];

export const fromDb = (db: number): number => 10 ** (db / 20);

export const uniform = (random: Random, low: number, high: number): number =>
  low + (high - low) * random.next();

/** Even in pitch rather than in hertz. */
export const pitch = (random: Random, low: number, high: number): number =>
  low * (high / low) ** random.next();

export const white =
  (random: Random): Voice =>
  () =>
    random.next() * 2 - 1;

/** A state-variable filter, which stays stable while its frequency moves. */
export function filter(
  kind: 'low' | 'band' | 'high',
  input: Voice,
  hertz: number | Curve,
  q = 0.7,
): Voice {
  let [a, b, g, count] = [0, 0, 0, 0];
  return (t) => {
    if (count++ % 32 === 0) {
      g = Math.tan((Math.PI * (typeof hertz === 'number' ? hertz : hertz(t))) / RATE);
    }
    const high = (input(t) - (1 / q + g) * a - b) / (1 + g / q + g * g);
    const band = g * high + a;
    const low = g * band + b;
    a = g * high + band;
    b = g * band + low;
    if (kind === 'low') return low;
    return kind === 'band' ? band / q : high;
  };
}

/** Falls by 6 dB an octave above `hertz`. */
export function tilt(input: Voice, hertz: number): Voice {
  const share = 1 - Math.exp((-TURN * hertz) / RATE);
  let held = 0;
  return (t) => (held += share * (input(t) - held));
}

/** Wanders smoothly between 0 and 1, turning about `perSecond` times a second, and repeats with the loop. */
export function wander(random: Random, perSecond: number): Curve {
  const points = Array.from({ length: Math.round(PERIOD * perSecond) }, () => random.next());
  return (t) => {
    const place = (t / PERIOD) * points.length;
    const index = Math.floor(place);
    const from = points[index % points.length]!;
    const to = points[(index + 1) % points.length]!;
    return from + ((to - from) * (1 - Math.cos(Math.PI * (place - index)))) / 2;
  };
}

/** A continuous layer. Each ear gets a voice of its own, which makes it wide. */
export function bed(voiceFor: (ear: number) => Voice): Stereo {
  const layer = silence();
  layer.forEach((samples, ear) => {
    const voice = voiceFor(ear);
    for (let i = 0; i < samples.length; i++) samples[i] = voice(i / RATE);
  });
  return layer;
}

export interface Sound {
  seconds: number;
  gain: number;
  /** From 0, left, to 1, right. */
  pan: number;
  voice: Voice;
}

export function place([left, right]: Stereo, at: number, sound: Sound): void {
  const start = Math.round(at * RATE);
  const length = Math.min(Math.round(sound.seconds * RATE), left.length - start);
  const toLeft = sound.gain * Math.cos((sound.pan * Math.PI) / 2);
  const toRight = sound.gain * Math.sin((sound.pan * Math.PI) / 2);
  for (let i = 0; i < length; i++) {
    const sample = sound.voice(i / RATE);
    left[start + i]! += sample * toLeft;
    right[start + i]! += sample * toRight;
  }
}

/** A layer of sounds at random times. `density` thins them out, from 0 to 1. */
export function scatter(
  random: Random,
  perSecond: number,
  make: () => Sound,
  density: Curve = () => 1,
): Stereo {
  const layer = silence();
  for (let at = 0; at < SECONDS; at -= Math.log(1 - random.next()) / perSecond) {
    if (random.next() < density(at)) place(layer, at, make());
  }
  return layer;
}

/** A sine whose pitch and level follow curves, with a little of its octave. */
export function tone(hertz: Curve, level: Curve, octave = 0): Voice {
  let phase = 0;
  return (t) => {
    phase += (TURN * hertz(t)) / RATE;
    return level(t) * (Math.sin(phase) + octave * Math.sin(2 * phase));
  };
}

/** Rises and falls once over `seconds`. */
export const swell =
  (seconds: number): Curve =>
  (t) =>
    t < seconds ? Math.sin((Math.PI * t) / seconds) ** 2 : 0;

/** Adds the echo of an open place: damped combs, then all-passes to blur them. */
export function reverb(layer: Stereo, seconds: number, wet: number): Stereo {
  const mono = layer[0].map((sample, i) => (sample + layer[1][i]!) / 2);
  return layer.map((dry, ear) => {
    const echo = new Float32Array(dry.length);
    for (const ms of [43, 53, 61, 71, 83, 97]) {
      const line = new Float32Array(Math.round(((ms + ear * 2.3) * RATE) / 1000));
      const feedback = fromDb((-60 * ms) / 1000 / seconds);
      for (let i = 0, damped = 0; i < dry.length; i++) {
        const delayed = line[i % line.length]!;
        damped += 0.7 * (delayed - damped);
        line[i % line.length] = mono[i]! + damped * feedback;
        echo[i]! += delayed / 3;
      }
    }
    for (const length of [601, 337, 151, 59]) {
      const line = new Float32Array(length + ear * 12);
      for (let i = 0; i < dry.length; i++) {
        const delayed = line[i % line.length]!;
        const fed = echo[i]! + 0.6 * delayed;
        line[i % line.length] = fed;
        echo[i] = delayed - 0.6 * fed;
      }
    }
    return dry.map((sample, i) => sample + wet * echo[i]!);
  }) as Stereo;
}

/** Sums the layers, each brought to its own mean level in decibels. */
export function mix(...layers: [layer: Stereo, db: number][]): Stereo {
  const sum = silence();
  for (const [layer, db] of layers) {
    const energy = layer.reduce((a, samples) => samples.reduce((b, x) => b + x * x, a), 0);
    const gain = fromDb(db) / Math.sqrt(energy / (2 * layer[0].length));
    layer.forEach((samples, ear) => samples.forEach((x, i) => (sum[ear]![i]! += x * gain)));
  }
  return sum;
}
