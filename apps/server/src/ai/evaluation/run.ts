import { cpus } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { LANGUAGES } from '@focus/core/settings/settings';
import { readSettings } from '../../settings';
import type { Engine } from '../engine';
import { DEFAULT_MODEL, openEngine } from '../open-engine';
import { writeReply } from '../reply';
import { type Question, QUESTIONS } from './questions';
import { type Score, scoreAnswer } from './score';

interface Result extends Score {
  language: string;
  finished: boolean;
  firstTokenMs: number;
}

const CHECKS = {
  finished: 'Finished',
  rightLanguage: 'Right language',
  noInventedNumbers: 'No invented numbers',
  shortEnough: 'Short enough',
  usesTheFact: 'Uses the right fact',
} as const;
const KEYS = Object.keys(CHECKS) as (keyof typeof CHECKS)[];

const report = (line: string): void => console.error(line);

async function ask(engine: Engine, question: Question): Promise<Result> {
  const { request } = question;
  const start = performance.now();
  let [answer, firstTokenMs] = ['', Infinity];
  const failure = await writeReply(
    { engine, report },
    request,
    ({ type, text }) => {
      firstTokenMs = Math.min(firstTokenMs, performance.now() - start);
      if (type === 'answer') answer += text;
    },
    new AbortController().signal,
  );
  const score = scoreAnswer(question, answer);
  const result = { ...score, language: request.language, finished: !failure, firstTokenMs };
  const missed = KEYS.filter((key) => result[key] === false).map((key) => CHECKS[key]);
  console.log(`\n> ${request.message}\n${answer.trim()}`);
  if (missed.length > 0) console.log(`  [missed: ${missed.join(', ')}]`, failure ?? '');
  return result;
}

function columnOf(results: Result[]): Record<string, string> {
  const times = results.map((result) => result.firstTokenMs).sort((a, b) => a - b);
  const seconds = (ms: number): string => (ms < Infinity ? `${(ms / 1000).toFixed(1)} s` : 'none');
  const passes = KEYS.map((key) => {
    const scored = results.filter((result) => result[key] !== undefined);
    return [CHECKS[key], `${scored.filter((result) => result[key]).length}/${scored.length}`];
  });
  return {
    ...Object.fromEntries(passes),
    'First token, median': seconds(times[times.length >> 1]!),
    'First token, slowest': seconds(times.at(-1)!),
  };
}

const engine = openEngine({ settings: readSettings(process.env), env: process.env }, report);
while (engine && ['loading', 'downloading'].includes(engine.status().state)) await sleep(200);
if (engine?.status().state !== 'ready') {
  report('There is no model to measure. Set AI_MODEL, or AI_BASE_URL.');
  process.exit(1);
}

const results: Result[] = [];
for (const question of QUESTIONS) results.push(await ask(engine, question));
await engine.close();

console.log(
  `\n${process.env.AI_MODEL ?? DEFAULT_MODEL}, on ${cpus().length} × ${cpus()[0]?.model}`,
);
console.table(
  Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      columnOf(results.filter((result) => result.language === language)),
    ]),
  ),
);
