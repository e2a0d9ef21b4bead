import type { Draft } from '@focus/core/records/record';
import type { Settings } from '@focus/core/settings/schema';
import { accentOf } from '@focus/core/settings/themes';
import { type ReactNode, useInsertionEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { LanguageContext, LOCALES } from '../i18n/text';
import { dressShell } from '../platform/shell';
import { createTheme, ThemeContext, useFontSize } from '../ui/theme';

interface Props {
  settings: Draft<Settings>;
  member: boolean;
  children: ReactNode;
}

/** Gives everything inside it the theme and language of these settings. */
export function Look({ settings, member, children }: Props): ReactNode {
  const { appearance, lineSpacing, language } = settings;
  const fontSize = useFontSize(settings.fontSize);
  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const accent = accentOf(settings, member);
  const theme = useMemo(
    () => createTheme({ accent, dark, fontSize, lineSpacing }),
    [accent, dark, fontSize, lineSpacing],
  );

  // Before any list measures its rows, or a browser would style and lay out the page twice.
  useInsertionEffect(() => {
    const { ground, accent: readable } = theme.colors;
    dressShell({ dark: theme.dark, ground, accent: readable, locale: LOCALES[language] });
  }, [theme, language]);

  return (
    <ThemeContext value={theme}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </ThemeContext>
  );
}
