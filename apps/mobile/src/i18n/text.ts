import type { Language } from '@focus/core/settings/settings';
import { createContext, use } from 'react';

export type Texts<T> = Readonly<Record<Language, T>>;

/**
 * One subject's text. A line with values is a function, so a missing line or value fails the type check.
 * Each subject's text loads with the screens that import it.
 */
export const defineText = <T>(en: T, zh: NoInfer<T>): Texts<T> => ({ en, zh });

export const LanguageContext = createContext<Language>('en');

export const useLanguage = (): Language => use(LanguageContext);

export const useText = <T>(texts: Texts<T>): T => texts[useLanguage()];

export const LOCALES: Texts<string> = { en: 'en-US', zh: 'zh-CN' };

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Texts<string> = { en: 'English', zh: '简体中文' };

export const deviceLanguage = (): Language =>
  Intl.DateTimeFormat().resolvedOptions().locale.startsWith('zh') ? 'zh' : 'en';

/** English counting: `counted(2, 'day')` is "2 days". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export const signed = (change: number): string => (change < 0 ? `−${-change}` : `+${change}`);
