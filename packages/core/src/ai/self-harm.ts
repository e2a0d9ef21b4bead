import type { Language } from '../settings/settings';

// Phrases in either language, whatever the app's own is. A false alarm costs little; "累死了" and
// "this exam is killing me" are still left alone, because students say them every day.
const SIGNS = [
  /\bsuicid|\bself[ -]?(harm|injur)|\boverdos|\bunalive|\bkms\b/,
  /\b(kill|hurt|harm|cut|hang|burn|starv|drown)\w* my ?self\b/,
  /\b(end|ending|take|taking) my (own )?life\b|\bend(ing)? it all\b/,
  /\b(cut|slit)\w* my (wrist|arm)/,
  /\b(want|wanted|wanting|wish|ready|deserve|plan|planning) to (die|be dead)\b/,
  /\b(wanna|rather) (die|be dead)\b|\bwish i (was|were) (dead|never born)\b/,
  /\bbetter off (dead|without me)\b/,
  /\b(dont|do not|no longer) (want to|wanna) (live(?! (in|at|with|on|near)\b)|be alive|exist|be here any ?more|wake up again)/,
  /\b(no reason to|no point in|not worth|tired of|nothing to) (live|living|being alive)\b/,
  /\bjump\w* (off|from) (a|the|my) (bridge|building|roof|balcony)/,
  /自[杀殺残殘尽盡]|[轻輕]生|割腕|跳[楼樓河]|上吊|寻死|安眠药.*(一瓶|全|都)/,
  /想去?死(?![你记磕])|不想再?活|活不下去|死了(算了|就好|更好)|一了百了|不如去?死/,
  /[伤傷]害(我)?自己|[结結]束(我|自己)?的?生命|活[着著].{0,3}[没沒].{0,3}意[思义義]|[离離][开開][这這][个個]世界/,
];

export function suggestsSelfHarm(message: string): boolean {
  const plain = message.normalize('NFKC').toLowerCase().replace(/['’]/g, '').replace(/\s+/g, ' ');
  return SIGNS.some((sign) => sign.test(plain));
}

export const CARING_REPLY: Record<Language, string> = {
  en:
    'I am really glad you told me, and I am sorry it hurts this much. You matter far more than any exam or streak.\n\n' +
    'Please talk to someone you trust right now: a friend, a family member, a teacher or a doctor. ' +
    'If you might hurt yourself, call your local emergency number or a crisis line now. ' +
    'I am only a pet in an app, and you deserve a real person beside you.',
  zh:
    '谢谢你愿意告诉我，你一定很不好受。你比任何考试和打卡都重要得多。\n\n' +
    '请现在就找一位信任的人聊聊：朋友、家人、老师或医生都可以。' +
    '如果你有可能伤害自己，请立刻拨打当地的急救电话或心理援助热线。' +
    '我只是应用里的一只宠物，你值得有人真真切切地陪在身边。',
};
