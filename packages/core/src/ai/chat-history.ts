import { defineLargeSlot } from '../store/slot';

export interface ChatMessage {
  id: string;
  role: 'user' | 'pet';
  text: string;
  thinking?: string;
  at: number;
  status: 'sending' | 'done' | 'failed';
}

/** Never synced. A backup includes it. */
export const chatHistory = defineLargeSlot<readonly ChatMessage[]>('chat', []);
