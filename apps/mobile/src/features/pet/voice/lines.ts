import { voiceOf } from '@focus/core/ai/voices';
import type { Action } from '@focus/core/pet/interactions';
import type { Species } from '@focus/core/pet/species';
import type { Topic } from '@focus/core/pet/topics';
import type { Language } from '@focus/core/settings/settings';

export type Cue = Topic | Action | 'levelUp' | 'evolved';

/** What is kept of a line, so that it changes with the language. `pick` wraps around. */
export interface LineKey {
  cue: Cue;
  pick: number;
}

/** A line may hold `{cry}` and `{snack}`, which differ by species, and `{days}`, the streak. */
export interface Voice {
  language: Language;
  lines: Record<Exclude<Cue, 'species'>, readonly string[]>;
  species: Record<Species, { snack: string; lines: readonly string[] }>;
}

/** No line is wider than this many Latin letters; a hanzi counts as two. The greeting keeps room for it. */
export const LINE_WIDTH = 64;

export function say(voice: Voice, { cue, pick }: LineKey, species: Species, days: number): string {
  const { snack, lines: own } = voice.species[species];
  const choices = cue === 'species' ? own : voice.lines[cue];
  return choices[pick % choices.length]!.replace('{cry}', voiceOf(species, voice.language).sound)
    .replace('{snack}', snack)
    .replace('{days}', String(days));
}
