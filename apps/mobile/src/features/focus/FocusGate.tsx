import { isCovered } from '@focus/core/focus/timer';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Coverable } from '../../platform/Coverable';
import { useStore } from '../../state/store';
import { deferred } from '../../ui/deferred';
import { OnScreen } from '../../ui/on-screen';

const FocusCover = deferred(async () => (await import('./FocusCover')).FocusCover);

/** Covers the whole navigator during a session, its unseen result and a break, so no link leads out. */
export function FocusGate({ children }: { children: ReactNode }): ReactNode {
  const covered = useStore(isCovered);
  // A field under the cover would keep its keyboard up.
  useEffect(() => {
    if (covered) Keyboard.dismiss();
  }, [covered]);
  return (
    <>
      <Coverable covered={covered} style={{ flex: 1 }}>
        <OnScreen when={!covered}>{children}</OnScreen>
      </Coverable>
      {covered && (
        <View style={StyleSheet.absoluteFill}>
          <FocusCover />
        </View>
      )}
    </>
  );
}
