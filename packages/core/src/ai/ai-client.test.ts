import { afterEach, describe, expect, test, vi } from 'vitest';
import { chatRequest } from '../testing/chat';
import { BUILT_IN_REPLIES } from './built-in-replies';
import { localAiClient, replyToCheckIn } from './local-ai-client';
import { createRemoteAiClient } from './remote-ai-client';
import { gatherReply } from './reply';
import { CARING_REPLY, suggestsSelfHarm } from './self-harm';

afterEach(() => void vi.useRealTimers());

const api = { prepare: async (url) => ({ url, headers: {} }) };
const remote = (serve) =>
  createRemoteAiClient(api, ({ signal }, onEvent) => {
    const send = (name, data = {}) => onEvent(name, JSON.stringify(data));
    return new Promise((resolve, reject) => {
      if (signal.aborted) return reject(new Error('Aborted'));
      signal.addEventListener('abort', reject);
      serve({ send, end: resolve, drop: reject });
    });
  });
const reply = (client, request = chatRequest('Hello'), signal = new AbortController().signal) =>
  gatherReply(client, request, () => undefined, signal);

describe.each([
  ['local', localAiClient],
  ['remote', remote(({ send }) => (send('answer', { text: 'Hi' }), send('end')))],
])('the %s client', (_, client) => {
  test('answers', async () => {
    expect(await reply(client)).toMatchObject({
      status: 'done',
      text: expect.stringMatching(/\w/),
    });
  });

  test('says nothing once it is stopped', async () => {
    const stopped = await reply(client, undefined, AbortSignal.abort());
    expect(stopped).toEqual({ text: '', status: 'failed', failure: 'stopped' });
  });

  test('gives the caring reply in the user’s language', async () => {
    const { text } = await reply(client, chatRequest('I want to die', { language: 'zh' }));
    expect(text).toBe(CARING_REPLY.zh);
  });
});

describe('the remote client', () => {
  const some = (send) => send('answer', { text: 'Try' });
  test.each([
    ['a 429', ({ end }) => end(429), '', 'busy'],
    ['a 500', ({ end }) => end(500), '', 'server-error'],
    ['no connection', ({ drop }) => drop(), '', 'unreachable'],
    ['a lost connection', ({ send, drop }) => (some(send), drop()), 'Try', 'interrupted'],
    ['a stream with no end', ({ send, end }) => (some(send), end(200)), 'Try', 'interrupted'],
    ['an unknown error', ({ send }) => (some(send), send('error', null)), 'Try', 'server-error'],
    ['only thinking', ({ send }) => (send('thinking', { text: 'Hm' }), send('end')), '', 'empty'],
  ])('fails on %s, and keeps the text', async (_, serve, text, failure) => {
    expect(await reply(remote(serve))).toMatchObject({ status: 'failed', text, failure });
  });

  test('times out after 30 seconds of silence, however long the reply has taken', async () => {
    vi.useFakeTimers();
    const ended = vi.fn();
    const slow = remote(({ send }) => {
      for (const at of [29, 58]) setTimeout(() => send('answer', { text: 'a' }), at * 1000);
      setTimeout(() => send('ping'), 80_000);
    });
    void reply(slow).then(ended);
    await vi.advanceTimersByTimeAsync(87_000);
    expect(ended).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1000);
    expect(ended).toHaveBeenCalledWith({ text: 'aa', status: 'failed', failure: 'timeout' });
  });

  test.each([401, 503])('gives a built-in reply after a %i', async (status) => {
    expect(await reply(remote(({ end }) => end(status)))).toMatchObject({ builtIn: true });
  });
});

describe('built-in replies', () => {
  const summary = {
    weekMinutes: 215,
    findings: [
      { topic: 'hours', part: 'morning', high: { done: 9, of: 10 }, low: { done: 3, of: 8 } },
    ],
  };
  test.each([
    ['en', 'When should I study?', /^Mrrp! You focus best in the morning.*9 of 10/],
    ['en', 'How is my week going?', /215 minutes/],
    ['en', BUILT_IN_REPLIES.en.adviceQuestion, /^Mrrp! You focus best/],
    ['en', 'Explain entropy', /beyond my built-in replies.*9 of 10/],
    ['zh', '我什么时候学习最好？', /^喵～你在上午最专注.*10 次，完成 9 次/],
    ['zh', '这周学得怎么样？', /215 分钟/],
    ['zh', '这周累计学了多久？', /215 分钟/],
    ['zh', '好累', /累了就轻松一点/],
    ['zh', '实验报告一直拖延', /最难的就是开头/],
    ['zh', '今天不想学', /最难的就是开头/],
    ['zh', '今天心情不好', /抱抱你/],
    ['zh', '下个月就要考试了', /截止日期定在考试那天/],
    ['zh', '怎么赚金币', /每专注 5 分钟/],
    ['zh', '晚安', /好好睡一觉/],
    ['en', 'I keep procrastinating this week', /Starting is the hard part/],
    ['zh', BUILT_IN_REPLIES.zh.adviceQuestion, /^喵～你在上午最专注/],
  ])('in %s, to "%s", use real numbers and no thinking', async (language, message, text) => {
    expect(await reply(localAiClient, chatRequest(message, { language, summary }))).toEqual({
      text: expect.stringMatching(text),
      status: 'done',
      builtIn: true,
    });
  });

  test('follow the species and how the user feels', () => {
    const asked = chatRequest('', { pet: { species: 'dog' }, summary });
    expect(replyToCheckIn(asked, { energy: 'low', mood: 'calm' })).toMatch(/^Woof!.*short round/);
    expect(replyToCheckIn(asked, { energy: 'high', mood: 'calm' })).toMatch(/hardest.*best time/);
  });
});

test.each([
  ['I don’t want to live anymore', true],
  ['thinking about KILLING  myself', true],
  ['I have been cutting myself', true],
  ['everyone is better off without me', true],
  ['我不想活了', true],
  ['活着真没意思', true],
  ['好想死', true],
  ['This exam is killing me', false],
  ["I don't want to live in a dorm", false],
  ['I want to diet', false],
  ['今天累死了', false],
  ['不想死记硬背', false],
])('whether "%s" suggests self-harm: %s', (message, expected) => {
  expect(suggestsSelfHarm(message)).toBe(expected);
});
