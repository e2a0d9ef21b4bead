import { petStatus } from '@focus/core/pet/status';
import type { Store } from '@focus/core/store/store';
import { bestStreak, currentStreak } from '@focus/core/tasks/streak';
import { focusStreak } from '@focus/core/focus/streak';
import { coinsOf } from '@focus/core/wallet/wallet';

/** The time at which every release's fixtures are saved and opened. */
export const SAVED_AT = '2027-01-05 21:00';
export const DISPLAY_NAME = '团子 Mochi';

/** What a user would see of their data. It must come out the same in every later release. */
export const portraitOf = (store: Store): Promise<object> =>
  store.query(async (state, { now, today, history }) => {
    const counts: Record<string, number> = {};
    for (const page of Object.keys(state.catalog.pages)) {
      for (const { kind, deleted } of await history.page(page)) {
        if (!deleted) counts[kind] = (counts[kind] ?? 0) + 1;
      }
    }
    const habits = [...state.tasks.values()]
      .filter(({ task }) => task.type === 'habit')
      .map((entry) => [entry.task.title, [currentStreak(entry, today), bestStreak(entry, today)]]);
    const { attributes, xp } = petStatus(state, now);
    return {
      counts,
      coins: coinsOf(state),
      streak: focusStreak(state.summaries, today),
      pet: { name: state.pet?.name, wearing: state.pet?.wearing, attributes, xp },
      language: state.settings.language,
      habits: Object.fromEntries(habits),
    };
  });
