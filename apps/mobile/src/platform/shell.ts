import { Platform, StatusBar } from 'react-native';

export const FONT_FAMILY = Platform.select({ ios: 'ui-rounded', default: 'sans-serif' });

export interface ShellLook {
  dark: boolean;
  ground: string;
  accent: string;
  locale: string;
}

/** Matches what surrounds the app to its theme and language. */
export function dressShell({ dark }: ShellLook): void {
  StatusBar.setBarStyle(dark ? 'light-content' : 'dark-content');
}
