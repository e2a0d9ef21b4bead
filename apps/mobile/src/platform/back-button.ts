import { BackHandler } from 'react-native';

/** Takes Android's back button from the navigator until the returned function is called. */
export function takeBackButton(onPress: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}

/** What the back button does on an app's first screen. */
export const leaveApp = (): void => BackHandler.exitApp();
