import { PET_NAME_MAX, textProblem, type TextProblem } from '../records/text';
import type { Language } from '../settings/settings';
import type { Command, Refusal } from '../store/command';
import { announcedLevel, stagedLevel } from './milestones';
import type { Species } from './species';

interface Adoption {
  language: Language;
  species: Species;
  name: string;
}

/** Ends onboarding: creates the pet and the settings together. */
export const adoptPet =
  ({ language, species, name }: Adoption): Command<Refusal<TextProblem>> =>
  (state, { now }) => {
    const problem = textProblem(name, PET_NAME_MAX);
    if (problem) return { refused: problem };
    if (state.pet) return {};
    return {
      put: [
        { ...state.settings, language },
        { kind: 'pet', id: 'pet', species, name: name.trim(), bornAt: now, wearing: [] },
      ],
      slots: [announcedLevel, stagedLevel].map((slot) => slot.set({ bornAt: now, level: 1 })),
    };
  };

export const renamePet =
  (name: string): Command<Refusal<TextProblem>> =>
  ({ pet }) => {
    const problem = textProblem(name, PET_NAME_MAX);
    if (problem) return { refused: problem };
    return pet && pet.name !== name.trim() ? { put: [{ ...pet, name: name.trim() }] } : {};
  };
