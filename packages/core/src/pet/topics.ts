import { type Day, daysBetween, HOUR, MINUTE } from '../calendar/day';
import { dayAt, minuteOfDay, type Zone } from '../calendar/zone';
import { focusStreak, lastFocusDay } from '../focus/streak';
import type { State } from '../store/state';
import type { Mood } from './mood';

type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

/** What the pet may talk about unprompted. */
export type Topic =
  | Mood
  | TimeOfDay
  | 'newborn'
  | 'welcomeBack'
  | 'finished'
  | 'stopped'
  | 'streak'
  | 'streakWaiting'
  | 'question'
  | 'species';

const JUST_NOW = 15 * MINUTE;
const AWAY_DAYS = 3;
const STREAK_FROM = 3;

function timeOfDay(minute: number): TimeOfDay {
  if (minute < 5 * 60 || minute >= 23 * 60) return 'night';
  if (minute < 12 * 60) return 'morning';
  return minute < 18 * 60 ? 'afternoon' : 'evening';
}

/** What just happened, if it outranks small talk. */
function newsOf(state: State, now: number, lastDay: Day | null, today: Day): Topic | null {
  const [latest] = state.sessions
    .filter(
      ({ source, endedAt }) => source === 'timer' && endedAt <= now && now - endedAt < JUST_NOW,
    )
    .sort((a, b) => b.endedAt - a.endedAt);
  if (latest) return latest.state === 'completed' ? 'finished' : 'stopped';
  if (lastDay) return daysBetween(lastDay, today) >= AWAY_DAYS ? 'welcomeBack' : null;
  const age = now - (state.pet?.bornAt ?? now);
  if (age < HOUR) return 'newborn';
  return age >= AWAY_DAYS * 24 * HOUR ? 'welcomeBack' : null;
}

/** What suits this moment, best first. News and needs lead; small talk takes turns by the hour. */
export function topicsAt(state: State, mood: Mood, now: number, zone: Zone): Topic[] {
  const today = dayAt(now, zone, state.settings.dayStart);
  const lastDay = lastFocusDay(state.summaries, today);
  const time = timeOfDay(minuteOfDay(now, zone));
  const isWell = mood === 'happy' || mood === 'content';

  const urgent = [newsOf(state, now, lastDay, today), time === 'night' && time, !isWell && mood];
  const onStreak = focusStreak(state.summaries, today) >= STREAK_FROM;
  const smallTalk = [
    time !== 'night' && time,
    'question',
    'species',
    onStreak && (lastDay === today ? 'streak' : 'streakWaiting'),
    isWell && mood,
  ].filter(Boolean) as Topic[];
  const first = Math.floor(now / HOUR) % smallTalk.length;
  return [
    ...(urgent.filter(Boolean) as Topic[]),
    ...smallTalk.slice(first),
    ...smallTalk.slice(0, first),
  ];
}
