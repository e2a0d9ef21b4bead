import type { Measure } from './measures';

export const GROUPS = ['focus', 'streaks', 'habits', 'pet', 'challenges'] as const;
export type Group = (typeof GROUPS)[number];

/** Each unlocks when its measure reaches its goal. Ids are stored, so they never change. */
const GOALS = {
  focus: {
    'first-session': ['sessions', 1],
    'sessions-25': ['sessions', 25],
    'sessions-250': ['sessions', 250],
    'hours-10': ['hours', 10],
    'hours-100': ['hours', 100],
    'hours-1000': ['hours', 1000],
    'long-50': ['longestSession', 50],
    'long-120': ['longestSession', 120],
    'locked-1': ['lockedSessions', 1],
    'locked-20': ['lockedSessions', 20],
    'early-5': ['earlySessions', 5],
    'evening-5': ['eveningSessions', 5],
  },
  streaks: {
    'streak-3': ['focusStreak', 3],
    'streak-7': ['focusStreak', 7],
    'streak-14': ['focusStreak', 14],
    'streak-30': ['focusStreak', 30],
    'streak-100': ['focusStreak', 100],
    'streak-365': ['focusStreak', 365],
  },
  habits: {
    'habit-ticks-3': ['habitTicks', 3],
    'habit-ticks-50': ['habitTicks', 50],
    'habit-ticks-500': ['habitTicks', 500],
    'habit-streak-7': ['habitStreak', 7],
    'habit-streak-30': ['habitStreak', 30],
    'goal-1': ['goals', 1],
  },
  pet: {
    'care-1': ['interactions', 1],
    'care-100': ['interactions', 100],
    'care-every-way': ['actions', 10],
    'level-5': ['level', 5],
    'level-15': ['level', 15],
    'intelligence-100': ['intelligence', 100],
    'loyalty-100': ['loyalty', 100],
    'wardrobe-1': ['purchases', 1],
    'wardrobe-10': ['purchases', 10],
  },
  challenges: {
    'challenge-joined': ['challengesJoined', 1],
    'challenge-7': ['longestChallenge', 7],
    'challenge-21': ['longestChallenge', 21],
    'challenge-66': ['longestChallenge', 66],
    'challenges-3': ['challengesCompleted', 3],
    'challenges-10': ['challengesCompleted', 10],
  },
} satisfies Record<Group, Record<string, [Measure, number]>>;

export type AchievementId = { [G in Group]: keyof (typeof GOALS)[G] }[Group];

export interface Achievement {
  id: AchievementId;
  group: Group;
  measure: Measure;
  goal: number;
}

export const ACHIEVEMENTS: readonly Achievement[] = GROUPS.flatMap((group) =>
  Object.entries<[Measure, number]>(GOALS[group]).map(([id, [measure, goal]]) => ({
    id: id as AchievementId,
    group,
    measure,
    goal,
  })),
);
