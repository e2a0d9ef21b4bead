import { foldLoop, SOUND_LOOP, type SoundId } from '@focus/core/focus/sounds';
import { FADE_MS, gainOf, type SoundLoop, type SoundStatus } from './sound-loop';

const FILES = import.meta.glob<string>('../../sounds/*.mp3', {
  query: '?url',
  import: 'default',
  eager: true,
});
const FADE_SECONDS = FADE_MS / 1000;
const BLOCKED_AFTER_MS = 1000;

let context: AudioContext | undefined;
/** A decoded loop is about 20 MB, so only the last is kept. */
let decoded: { id: SoundId; buffer: AudioBuffer } | undefined;

function audio(): AudioContext {
  if (!context) {
    context = new AudioContext({ latencyHint: 'playback' });
    for (const type of ['pointerup', 'keydown']) addEventListener(type, unlockSound, true);
  }
  return context;
}

export function unlockSound(): void {
  if ('AudioContext' in window && audio().state !== 'running') void audio().resume();
}

async function decode(name: SoundId | 'chime'): Promise<AudioBuffer> {
  const response = await fetch(FILES[`../../sounds/${name}.mp3`]!);
  return audio().decodeAudioData(await response.arrayBuffer());
}

async function loopOf(id: SoundId): Promise<AudioBuffer> {
  if (decoded?.id === id) return decoded.buffer;
  const file = await decode(id);
  const { numberOfChannels, sampleRate } = file;
  const length = SOUND_LOOP.periodSeconds * sampleRate;
  const buffer = new AudioBuffer({ numberOfChannels, sampleRate, length });
  for (let channel = 0; channel < numberOfChannels; channel++) {
    buffer.copyToChannel(foldLoop(file.getChannelData(channel), sampleRate), channel);
  }
  decoded = { id, buffer };
  return buffer;
}

/** Of several open tabs, one plays. Web Locks exist on HTTPS and localhost only. */
const inOneTab = (
  name: string,
  options: LockOptions,
  play: () => Promise<unknown>,
): Promise<unknown> => navigator.locks?.request(name, options, (lock) => lock && play()) ?? play();

export function startLoop(
  id: SoundId,
  volume: number,
  report: (status: SoundStatus) => void,
): SoundLoop {
  const stopping = new AbortController();
  const { signal } = stopping;
  let gain: GainNode | undefined;
  const glideTo = (value: number, seconds: number): unknown =>
    gain?.gain.setTargetAtTime(value, audio().currentTime, seconds / 5);

  async function run(): Promise<void> {
    const buffer = await loopOf(id);
    const waiting = setTimeout(() => signal.aborted || report('blocked'), BLOCKED_AFTER_MS);
    await audio().resume();
    clearTimeout(waiting);
    signal.throwIfAborted();
    report('playing');
    await inOneTab('focus-sound', { signal }, async () => {
      signal.throwIfAborted();
      const source = new AudioBufferSourceNode(audio(), { buffer, loop: true });
      gain = new GainNode(audio(), { gain: 0 });
      source.connect(gain).connect(audio().destination);
      source.start();
      glideTo(gainOf(volume), SOUND_LOOP.overlapSeconds);
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      glideTo(0, FADE_SECONDS);
      source.stop(audio().currentTime + FADE_SECONDS * 1.5);
    });
  }
  run().catch(() => signal.aborted || report('failed'));

  return {
    setVolume(next) {
      volume = next;
      glideTo(gainOf(volume), 0.1);
    },
    stop: () => stopping.abort(),
  };
}

export async function playChime(): Promise<void> {
  // A chime that had to wait for a tap would come at the wrong time.
  if (audio().state !== 'running') return;
  await inOneTab('focus-chime', { ifAvailable: true }, async () => {
    const source = new AudioBufferSourceNode(audio(), { buffer: await decode('chime') });
    source.connect(audio().destination);
    source.start();
    await new Promise((resolve) => (source.onended = resolve));
  });
}
