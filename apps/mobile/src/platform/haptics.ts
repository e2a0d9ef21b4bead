import { trigger } from 'react-native-haptic-feedback';

export function vibrate(kind: 'tick' | 'reward'): void {
  trigger(kind === 'tick' ? 'impactLight' : 'notificationSuccess');
}
