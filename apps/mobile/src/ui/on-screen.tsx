import { createContext, type ReactNode, use } from 'react';

const OnScreenContext = createContext(true);

/** False in a screen that is behind another or under a session, and in what is scrolled away. */
export const useOnScreen = (): boolean => use(OnScreenContext);

/** Its children are on screen while `when` holds and it is on screen itself. */
export function OnScreen({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  return <OnScreenContext value={useOnScreen() && when}>{children}</OnScreenContext>;
}
