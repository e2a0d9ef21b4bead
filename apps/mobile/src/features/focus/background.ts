import { registerOngoingNotice } from '../../platform/ongoing-notice';

export function registerFocusBackground(): void {
  registerOngoingNotice();
}
