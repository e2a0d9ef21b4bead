import type { Language } from '../settings/settings';

export interface ChatRequest {
  language: Language;
  summary: { weekMinutes: number; streakDays: number };
}

export interface ChatEvent {
  type: 'thinking' | 'answer';
  text: string;
}

export interface AiClient {
  chat(request: ChatRequest, onEvent: (event: ChatEvent) => void): Promise<void>;
}

const REPLIES: Record<Language, (summary: ChatRequest['summary']) => string> = {
  en: ({ weekMinutes }) => `We have focused for ${weekMinutes} min this week. One more round?`,
  zh: ({ weekMinutes }) => `这周我们一起专注了 ${weekMinutes} 分钟，再来一轮吗？`,
};

/** Answers from bundled text with the user's real numbers, and shows no thinking. */
export const localAiClient: AiClient = {
  async chat({ language, summary }, onEvent) {
    onEvent({ type: 'answer', text: REPLIES[language](summary) });
  },
};
