import type { ReactNode } from 'react';

export function PetChatScreen(): ReactNode {
  return null;
}
