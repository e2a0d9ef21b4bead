import { summaryLines } from '@focus/core/ai/summary-lines';
import type { Question } from './questions';

export interface Score {
  rightLanguage: boolean;
  noInventedNumbers: boolean;
  shortEnough: boolean;
  /** Undefined where the question has no one right fact. */
  usesTheFact?: boolean;
}

const LONGEST = { words: 60, hanzi: 120 };

const SPELLED: Record<string, number> = {
  ...{ five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, twelve: 12, fifteen: 15 },
  ...{ twenty: 20, 'twenty-five': 25, thirty: 30, forty: 40, 'forty-five': 45, fifty: 50 },
  ...{ 五: 5, 六: 6, 七: 7, 八: 8, 九: 9, 十: 10, 十二: 12, 十五: 15 },
  ...{ 二十: 20, 二十五: 25, 三十: 30, 四十: 40, 四十五: 45, 五十: 50 },
};
const NUMBER = /\d+(\.\d+)?|[a-z]+(-five)?|[二三四五六七八九十]+(?=分钟|小时|天|次|点)/g;

/** Digits, and the usual spelled numbers from five up. A list's numbering and `:00` say nothing. */
function numbersIn(text: string): number[] {
  const plain = text.toLowerCase().replace(/^\s*\d[.、)]\s|:00/gm, ' ');
  return (plain.match(NUMBER) ?? [])
    .map((word) => SPELLED[word] ?? Number(word))
    .filter(Number.isFinite);
}

export function scoreAnswer({ request, expects }: Question, answer: string): Score {
  const { language, summary, message } = request;
  const hanzi = answer.match(/\p{Script=Han}/gu)?.length ?? 0;
  const words = answer.match(/[A-Za-z][A-Za-z'’]*/g)?.length ?? 0;
  const given = new Set(numbersIn([...summaryLines(summary, language), message].join('\n')));
  return {
    rightLanguage: answer !== '' && (language === 'en' ? hanzi === 0 : hanzi >= 4 * words),
    noInventedNumbers: answer !== '' && numbersIn(answer).every((number) => given.has(number)),
    shortEnough: answer !== '' && words / LONGEST.words + hanzi / LONGEST.hanzi <= 1,
    usesTheFact: expects?.test(answer),
  };
}
