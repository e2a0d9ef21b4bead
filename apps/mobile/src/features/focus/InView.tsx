import type { ReactNode } from 'react';
import { useOnScreen } from '../pet/on-screen';

/** Shows its children only while their screen can be seen, without the screen itself rendering again. */
export function InView({ children }: { children: ReactNode }): ReactNode {
  return useOnScreen() ? children : null;
}
