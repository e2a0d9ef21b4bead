// Makes apps/mobile/sounds from seeds, with ffmpeg on the PATH: `npx tsx scripts/sounds/make.ts [NAME…]`.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { SOUND_IDS, SOUND_LOOP } from '@focus/core/focus/sounds';
import { createRandom } from '@focus/core/testing/random';
import { brown, campfire, chime, forest, night } from './land';
import { fromDb, RATE, SECONDS, type Stereo } from './synth';
import { ocean, rain, stream } from './water';

const SCENES = { forest, ocean, rain, stream, campfire, night, brown };
const FOLDER = path.join(import.meta.dirname, '../../apps/mobile/sounds');
const LOOP_LUFS = -23;
const CHIME_LUFS = -21;
/** Peaks bend towards this, so that no crackle startles. */
const CEILING = 0.6;

function ffmpeg([left, right]: Stereo, ...options: string[]): string {
  const frames = new Float32Array(left.length * 2).map((_, i) => (i % 2 ? right : left)[i >> 1]!);
  const source = ['-f', 'f32le', '-ar', String(RATE), '-ac', '2', '-i', '-'];
  const { status, stderr, error } = spawnSync('ffmpeg', ['-y', '-nostats', ...source, ...options], {
    input: Buffer.from(frames.buffer),
  });
  if (status !== 0) throw error ?? new Error(String(stderr));
  return String(stderr);
}

const shaped = (sound: Stereo, shape: (sample: number, t: number) => number): Stereo =>
  sound.map((samples) => samples.map((sample, i) => shape(sample, i / RATE))) as Stereo;

function levelled(sound: Stereo, lufs: number): Stereo {
  const report = ffmpeg(sound, '-af', 'ebur128=framelog=verbose', '-f', 'null', '-');
  const gain = fromDb(lufs - Number(/I:\s+(\S+) LUFS/.exec(report)![1]));
  return shaped(sound, (sample) => CEILING * Math.tanh((sample * gain) / CEILING));
}

const faded = (sound: Stereo): Stereo =>
  shaped(sound, (sample, t) => {
    const share = Math.min(1, Math.min(t, SECONDS - t) / SOUND_LOOP.overlapSeconds);
    return sample * Math.sin((share * Math.PI) / 2);
  });

function save(name: string, make: () => Stereo): void {
  const asked = process.argv.slice(2);
  if (asked.length > 0 && !asked.includes(name)) return;
  const format = ['-c:a', 'libmp3lame', '-b:a', '112k', '-bitexact', '-id3v2_version', '0'];
  ffmpeg(make(), ...format, path.join(FOLDER, `${name}.mp3`));
  console.log(`Made ${name}.mp3`);
}

SOUND_IDS.forEach((id, index) =>
  save(id, () => faded(levelled(SCENES[id](createRandom(index + 1)), LOOP_LUFS))),
);
save('chime', () => levelled(chime(), CHIME_LUFS));
