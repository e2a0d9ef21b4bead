import type { Random } from '@focus/core/testing/random';
import {
  bed,
  type Curve,
  filter,
  mix,
  PERIOD,
  pitch,
  reverb,
  scatter,
  type Sound,
  type Stereo,
  tilt,
  tone,
  uniform,
  wander,
  white,
} from './synth';

/** A bubble rings at a pitch set by its size, dies faster the smaller it is, and rises as it surfaces. */
function bubble(random: Random, low: number, high: number, rise: number): Sound {
  const hertz = pitch(random, low, high);
  const damping = 0.043 * hertz + 0.0014 * hertz ** 1.5;
  const glide = rise * damping * random.next();
  return {
    seconds: 6 / damping,
    gain: random.next() ** 3 * (low / hertz) ** 0.4,
    pan: uniform(random, 0.1, 0.9),
    voice: tone(
      (t) => hertz * (1 + glide * t),
      (t) => Math.exp(-damping * t) * Math.min(1, t * 1500),
    ),
  };
}

/** A short burst of noise with some pitch to it: a drop on a leaf, or a spark. */
export function tap(random: Random, low: number, high: number, ms: number, q = 2): Sound {
  const noise = white(random);
  const decay = (ms / 1000) * uniform(random, 0.5, 1.5);
  return {
    seconds: decay * 7 + 0.004,
    gain: random.next() ** 3,
    pan: uniform(random, 0.05, 0.95),
    voice: filter('band', (t) => noise(t) * Math.exp(-t / decay), pitch(random, low, high), q),
  };
}

export function rain(random: Random): Stereo {
  const shower = wander(random, 0.2);
  const heaviness: Curve = (t) => 0.75 + 0.25 * shower(t);
  const hiss = bed(() => {
    const noise = filter('low', filter('high', tilt(white(random), 1100), 350), 8500);
    return (t) => noise(t) * heaviness(t);
  });
  const roof = bed(() => filter('band', tilt(white(random), 120), 190, 0.5));
  const patter = scatter(random, 700, () => tap(random, 1400, 7500, 0.8), heaviness);
  const leaves = scatter(random, 45, () => tap(random, 550, 2600, 2.5, 4), heaviness);
  const puddle = scatter(random, 5, () => bubble(random, 900, 2600, 0.25));
  return mix(
    [hiss, -26],
    [roof, -32],
    [patter, -28],
    [reverb(leaves, 0.5, 0.3), -32],
    [reverb(puddle, 0.7, 0.4), -43],
  );
}

export function stream(random: Random): Stereo {
  const [flow, eddies, gulps] = [wander(random, 0.3), wander(random, 7), wander(random, 3)];
  const rush = bed(() => {
    const noise = filter('band', tilt(white(random), 900), (t) => 900 + 400 * flow(t), 0.4);
    const ripple = wander(random, 9);
    return (t) => noise(t) * (0.7 + 0.3 * ripple(t));
  });
  const babble = scatter(
    random,
    420,
    () => bubble(random, 480, 2300, 0.16),
    (t) => 0.15 + 0.85 * eddies(t) ** 2,
  );
  const trickle = scatter(random, 900, () => bubble(random, 1900, 6500, 0.1));
  const gurgle = scatter(
    random,
    22,
    () => bubble(random, 220, 520, 0.2),
    (t) => gulps(t) ** 2,
  );
  return mix([rush, -31], [reverb(babble, 0.4, 0.2), -26], [trickle, -33], [gurgle, -35]);
}

/** Each wave's time of breaking, size and side. They come unevenly, as real ones do. */
const WAVES = [
  [5, 1, 0.4],
  [13.5, 0.75, 0.65],
  [20.5, 0.9, 0.35],
  [29.5, 1, 0.55],
  [37, 0.7, 0.3],
  [44.5, 0.85, 0.6],
] as const;

/** The sum of all waves, each rising for `rise` seconds to a peak `late` after it breaks, then falling away. */
function surge(ear: number, rise: number, late: number, fall: number): Curve {
  const values = Float32Array.from({ length: PERIOD * 100 + 1 }, (_, step) =>
    WAVES.reduce((sum, [breaksAt, size, side]) => {
      const since = ((step / 100 - breaksAt - late + 1.25 * PERIOD) % PERIOD) - PERIOD / 4;
      const shape =
        since < 0 ? Math.exp(-((since / rise) ** 2)) : 1 / Math.cosh((1.5 * since) / fall);
      return sum + shape * size * (0.5 + (ear === 0 ? 1 - side : side));
    }, 0),
  );
  return (t) => {
    const place = (t % PERIOD) * 100;
    const index = Math.floor(place);
    return values[index]! + (values[index + 1]! - values[index]!) * (place - index);
  };
}

export function ocean(random: Random): Stereo {
  const farSurf = bed(() => {
    const noise = filter('high', filter('low', tilt(white(random), 150), 900), 50);
    const heave = wander(random, 0.4);
    return (t) => noise(t) * (0.75 + 0.25 * heave(t));
  });
  const breakers = bed((ear) => {
    const [body, bright] = [surge(ear, 1.5, 0, 1.8), surge(ear, 0.7, 0.2, 2.2)];
    const source = filter('high', tilt(white(random), 420), 70);
    const noise = filter('low', source, (t) => 380 + 3000 * bright(t), 0.6);
    const churn = wander(random, 6);
    return (t) => noise(t) * body(t) * (0.8 + 0.2 * churn(t));
  });
  const wash = bed((ear) => {
    const spread = surge(1 - ear, 1.1, 1.5, 2.2);
    const noise = filter('band', tilt(white(random), 3000), (t) => 4300 - 1900 * spread(t), 0.5);
    return (t) => noise(t) * spread(t);
  });
  const foam = scatter(random, 1100, () => tap(random, 2500, 8500, 0.5), surge(0, 1, 2.4, 2));
  return mix([farSurf, -30], [breakers, -24], [wash, -32], [foam, -41]);
}
