import { runningSession, unseenResult } from '@focus/core/focus/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONCEALED } from '../../platform/shell';
import { useStore } from '../../state/store';
import { deferred } from '../../ui/deferred';

const SessionScreen = deferred(async () => (await import('./SessionScreen')).SessionScreen);
const ResultScreen = deferred(async () => (await import('./ResultScreen')).ResultScreen);

/** Covers the whole navigator while a session runs or its result is unseen, so no link leads out of it. */
export function FocusGate({ children }: { children: ReactNode }): ReactNode {
  const running = useStore(runningSession.get);
  const result = useStore(unseenResult.get);
  const cover = running ? (
    <SessionScreen running={running} />
  ) : (
    result && <ResultScreen result={result} />
  );
  return (
    <>
      <View aria-hidden={cover !== null} style={[{ flex: 1 }, cover && CONCEALED]}>
        {children}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}
