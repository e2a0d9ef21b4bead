import { focusChoices } from '@focus/core/focus/choices';
import type { SoundId } from '@focus/core/focus/sounds';
import { runningSession } from '@focus/core/focus/timer';
import { create } from 'zustand';
import { startLoop } from '../../platform/sound';
import type { SoundLoop, SoundStatus } from '../../platform/sound-loop';
import { currentText } from '../../state/language';
import { store } from '../../state/store';
import { toast } from '../../ui/toast';
import { soundText } from './sound-text';

/** Null while nothing is meant to play, or it is still loading. */
export const useSoundStatus = create<SoundStatus | null>(() => null);

/** What the sound sheet is trying, ahead of the stored choice. */
export interface Preview {
  soundId: SoundId | null;
  volume: number;
}

let preview: Preview | null = null;
let current: (Preview & { loop: SoundLoop }) | null = null;

function report(status: SoundStatus): void {
  useSoundStatus.setState(status, true);
  if (status === 'failed' && !preview) toast(currentText(soundText).failed);
}

/** Plays what should be heard now, once. */
export function syncAmbience(): void {
  const state = store.getState();
  const focusing = runningSession.get(state)?.watch.paused === false;
  const { soundId, volume } = preview ?? focusChoices.get(state);
  const wanted = focusing || preview ? soundId : null;

  if (current && current.soundId === wanted) {
    if (current.volume !== volume) current.loop.setVolume((current.volume = volume));
  } else if (current || wanted) {
    current?.loop.stop();
    useSoundStatus.setState(null, true);
    current = wanted && { soundId: wanted, volume, loop: startLoop(wanted, volume, report) };
  }
}

/** Null ends the preview. A sound that failed is tried again. */
export function previewSound(next: Preview | null): void {
  preview = next;
  if (next && useSoundStatus.getState() === 'failed') {
    current?.loop.stop();
    current = null;
  }
  syncAmbience();
}
