import { defineLargeSlot } from '../store/slot';
import type { ChatMessage } from './schema';

/** Never synced. A backup includes it. */
export const chatHistory = defineLargeSlot<readonly ChatMessage[]>('chat', []);
