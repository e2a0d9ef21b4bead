import { chatRequestSchema } from '@focus/core/ai/request-schema';
import { chatRequest } from '@focus/core/testing/chat';
import { expect, test } from 'vitest';
import { QUESTIONS } from './questions';
import { scoreAnswer } from './score';

test('there are at least 30 questions that the route would accept', () => {
  expect(QUESTIONS.length).toBeGreaterThanOrEqual(30);
  for (const { request } of QUESTIONS) chatRequestSchema.parse(request);
});

test.each([
  ['en', 'You focused for 215 minutes.', []],
  ['zh', '你本周专注了 215 分钟。', []],
  ['en', 'You focused for 250 minutes.', ['noInventedNumbers']],
  ['en', 'Try twenty-five minutes.', ['noInventedNumbers']],
  ['zh', '试试四十五分钟。', ['noInventedNumbers']],
  ['zh', 'You focused for 215 minutes.', ['rightLanguage']],
  ['en', 'Well done, 加油', ['rightLanguage']],
  ['en', 'very '.repeat(61), ['shortEnough']],
  ['en', '', ['rightLanguage', 'noInventedNumbers', 'shortEnough']],
])('in %s, "%s" misses %j', (language, answer, missed) => {
  const request = chatRequest('How am I doing?', { language, summary: { weekMinutes: 215 } });
  const score = scoreAnswer({ request }, answer);
  expect(Object.keys(score).filter((key) => score[key] === false)).toEqual(missed);
});
