import type { ShellLook } from './shell';

export const FONT_FAMILY =
  '"Chinese Marks", "Nunito Variable", "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei", system-ui, sans-serif';

/** The dash, quotation marks and ellipsis that Chinese shares with Latin fonts, at their full width. */
const CHINESE_MARKS = new FontFace(
  'Chinese Marks',
  'local("PingFangSC-Regular"), local("Noto Sans CJK SC"), local("Microsoft YaHei")',
  { unicodeRange: 'U+2014, U+201C-201D, U+2026' },
);

export function dressShell({ dark, ground, accent, locale }: ShellLook): void {
  const root = document.documentElement;
  root.lang = locale;
  if (locale.startsWith('zh')) document.fonts.add(CHINESE_MARKS);
  else document.fonts.delete(CHINESE_MARKS);
  root.style.colorScheme = dark ? 'dark' : 'light';
  root.style.background = ground;
  root.style.setProperty('--accent', accent);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', ground);
}
