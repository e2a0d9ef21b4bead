import { efficiencyOf } from '@focus/core/stats/efficiency';
import { expect, test } from 'vitest';
import { suggestionFor } from './suggestion';

const [WEDNESDAY, SUNDAY] = ['2027-03-17', '2027-03-21'];

test.each([
  [[0, 0, 0, 0, 0], WEDNESDAY, /your score appears/],
  [[0, 0, 1, 1, 25], WEDNESDAY, /No task has come due/],
  [[1, 4, 9, 9, 500], WEDNESDAY, /^3 tasks due this week are not done/],
  [[2, 2, 0, 0, 0], WEDNESDAY, /No session yet/],
  [[2, 2, 1, 2, 500], WEDNESDAY, /^1 session ended early/],
  [[2, 2, 4, 4, 200], WEDNESDAY, /^6 h 40 min more.* about 1 h 20 min a day/],
  [[2, 2, 4, 4, 200], SUNDAY, /one more session/],
  [[2, 2, 9, 9, 600], SUNDAY, /Full marks/],
])(
  'the parts %j on %s get the suggestion %s',
  ([done, due, completed, started, minutes], day, words) => {
    const efficiency = efficiencyOf({
      tasks: { value: done, outOf: due },
      sessions: { value: completed, outOf: started },
      minutes: { value: minutes, outOf: 600 },
    });
    expect(suggestionFor(efficiency, day, 'en')).toMatch(words);
  },
);
