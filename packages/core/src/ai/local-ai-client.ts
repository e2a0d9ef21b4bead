import type { CheckIn } from '../coach/check-in';
import { partAt } from '../coach/periods';
import type { Topic } from '../coach/schema';
import type { AiClient } from './ai-client';
import { BUILT_IN_REPLIES } from './built-in-replies';
import type { ChatRequest } from './request-schema';
import { CARING_REPLY, suggestsSelfHarm } from './self-harm';
import { findingLine, minutesLine, streakLine, trialLine } from './summary-lines';
import { voiceOf } from './voices';

type Asked = Pick<ChatRequest, 'language' | 'pet' | 'summary'>;
type Answer = (asked: Asked) => string[];

const text = ({ language }: Asked): (typeof BUILT_IN_REPLIES)['en'] => BUILT_IN_REPLIES[language];

const about =
  (topic: Topic): Answer =>
  (asked) => {
    const finding = asked.summary.findings.find((each) => each.topic === topic);
    const { next, nothing } = text(asked);
    return finding ? [findingLine(finding, asked.language), next[topic]] : [nothing[topic]];
  };

const progress: Answer = (asked) => {
  const { summary, language } = asked;
  const idle = summary.weekMinutes === 0 && summary.lastWeekMinutes === 0;
  return [
    idle ? text(asked).freshWeek : minutesLine(summary, language),
    ...(summary.streakDays > 0 ? [streakLine(summary, language)] : []),
  ];
};

const advice: Answer = (asked) => {
  const { findings, checkIn } = asked.summary;
  return [
    ...(findings[0]
      ? about(findings[0].topic)(asked)
      : [...progress(asked), text(asked).stillLearning]),
    ...(checkIn ? [text(asked).energy[checkIn.energy]] : []),
  ];
};

/** The first that matches answers. */
const ANSWERS: [RegExp, Answer][] = [
  [
    /\btrial|\bexperiment|尝试|实验(?![报室课])/,
    (a) => [trialLine(a.summary, a.language) ?? text(a).noTrial],
  ],
  [/\b(tired|sleepy|exhausted)|(^|[^积])累(?![计积])|困(?!难)|疲/, (a) => [text(a).energy.low]],
  [/\b(stress|anxi|worr|nervous|overwhelm)|压力|焦虑|紧张/, (a) => [text(a).mood.stressed]],
  [
    /\b(sad|down|lonely|unhappy)\b|难过|低落|伤心|孤独|心情不好|不开心|好烦|考砸/,
    (a) => [text(a).mood.down],
  ],
  [/\bdistract|\bphone|\bconcentrat|分心|走神|手机/, (a) => [text(a).distracted]],
  [/\b(remember|memori|forget)|记不住|背(?!景)|忘/, (a) => [text(a).remember]],
  [/\b(procrastinat|motivat|lazy)|拖延|不想学|动力|学不[进下]/, (a) => [text(a).start]],
  [/\b(deadline|goal)|截止|目标/, about('deadline')],
  [/\bhabit|习惯/, about('habit')],
  [/\bwhich days?\b|\bweekday|哪天|周几|星期几/, about('weekdays')],
  [/\bwhen\b|\b(best|what) time|什么时候|几点|时段|什么时间/, about('hours')],
  [/\b(week|today|streak|progress)|\bdoing\b|这周|本周|今天|连续|进度|怎么样/, progress],
  [/\bhow long|\blength|多久|多长|时长/, about('length')],
  [/\bstart|开始/, (a) => [text(a).start]],
  [/\b(advice|advise|tips?|numbers|improve|should)\b|建议|数据|提高|怎么办/, advice],
  [/\bthank|谢/, (a) => [text(a).thanks]],
  [
    /\b(hi|hello|hey|who are you)\b|你好|[早晚]上好|早安|在吗|你是谁|嗨/,
    (a) => [text(a).hello(a.pet.name)],
  ],
];

/** A model answers these by itself, so they are no hint to one. */
const SMALL_TALK: typeof ANSWERS = [
  [/\bgood ?night|晚安|睡觉了|去睡了/, (a) => [text(a).goodNight]],
  [
    /\bi (just )?(finished|did it|passed)|[做写学看刷]完[了啦]|完成[了啦]|考过了/,
    (a) => [text(a).wellDone],
  ],
  [/\b(coins?|xp|level up)\b|金币|经验|升级|长大/, (a) => [text(a).coins]],
  [/\b(you like|love you|your favou?rite)|你(最)?喜欢|喜欢你|爱你|可爱/, (a) => [text(a).fond]],
  [/\b(exams?|finals|midterms?)\b|考试|考研|[中高]考|期末|四六级|备考/, (a) => [text(a).exam]],
];

export const inVoice = (
  { pet, language }: { pet: Pick<Asked['pet'], 'species'>; language: Asked['language'] },
  sentences: string[],
): string =>
  [voiceOf(pet.species, language).sound, ...sentences].join(BUILT_IN_REPLIES[language].space);

const firstOf = (answers: typeof ANSWERS, request: ChatRequest): string[] | undefined =>
  answers.find(([sign]) => sign.test(request.message.toLowerCase()))?.[1](request);

/** What the bundled text has to say on the message's subject, if it knows the subject. */
export const sentencesOn = (request: ChatRequest): string[] | undefined =>
  firstOf(ANSWERS, request);

function replyTo(request: ChatRequest): string {
  if (suggestsSelfHarm(request.message)) return CARING_REPLY[request.language];
  const known = sentencesOn(request) ?? firstOf(SMALL_TALK, request);
  return inVoice(request, known ?? [text(request).other, ...advice(request)]);
}

/** What the pet says once it has heard how the user feels. */
export function replyToCheckIn(asked: Asked, { energy, mood }: CheckIn): string {
  const t = text(asked);
  const now = partAt(asked.summary.hour * 60);
  const isBestTime = asked.summary.findings.some((f) => f.topic === 'hours' && f.part === now);
  return inVoice(asked, [t.mood[mood], t.energy[energy], ...(isBestTime ? [t.goodTimeNow] : [])]);
}

/** Answers from bundled text with the user's real numbers, and shows no thinking. */
export const localAiClient: AiClient = {
  async chat(request, onEvent, signal) {
    if (signal.aborted) return { failure: 'stopped' };
    onEvent({ type: 'answer', text: replyTo(request) });
    return { builtIn: true };
  },
};
