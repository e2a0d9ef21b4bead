import type { ChatEvent, ChatFailure } from '@focus/core/ai/ai-client';
import type { ModelStatus } from '@focus/core/ai/request-schema';

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** Something that runs a model. */
export interface Engine {
  /** How many replies it writes at once. */
  concurrency: number;
  status(): ModelStatus;
  /** Resolves with the failure, if there was one that it can name. Stops soon after an abort. */
  generate(
    prompt: readonly PromptMessage[],
    onEvent: (event: ChatEvent) => void,
    signal: AbortSignal,
  ): Promise<ChatFailure | undefined>;
  close(): Promise<void>;
}

/** Tells the operator what the model is doing. Chat text must never be passed to it. */
export type Report = (line: string) => void;
