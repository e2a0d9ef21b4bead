import type { ShellLook } from './shell';

export const FONT_FAMILY =
  '"Nunito Variable", "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei", system-ui, sans-serif';

export function dressShell({ dark, ground, accent, locale }: ShellLook): void {
  const root = document.documentElement;
  root.lang = locale;
  root.style.colorScheme = dark ? 'dark' : 'light';
  root.style.background = ground;
  root.style.setProperty('--accent', accent);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', ground);
}
