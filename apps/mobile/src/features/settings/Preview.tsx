import { accentOf } from '@focus/core/settings/themes';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useText } from '../../i18n/text';
import { useStore } from '../../state/store';
import { useMember } from '../../state/time';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createTheme, type ThemeChoice, ThemeContext, useFontSize, useTheme } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { settingsText } from './text';

/** A sample task as it would look with these choices, before they are saved. */
export function Preview(choices: Partial<ThemeChoice>): ReactNode {
  const t = useText(settingsText);
  const settings = useStore((state) => state.settings);
  const accent = accentOf(settings, useMember());
  const fontSize = useFontSize(choices.fontSize ?? settings.fontSize);
  const theme = createTheme({ ...settings, accent, dark: useTheme().dark, ...choices, fontSize });
  return (
    <ThemeContext value={theme}>
      <Column
        role="group"
        aria-label={t.preview}
        gap="xs"
        style={{
          padding: space.lg,
          borderRadius: radius.md,
          backgroundColor: theme.colors.accentSoft,
        }}
      >
        <Row>
          <Icon glyph={CircleCheck} tone="accent" size={22} />
          <Text variant="label" tone="accent">
            {t.sampleTitle}
          </Text>
        </Row>
        <Text testID="preview-text">{t.sampleBody}</Text>
      </Column>
    </ThemeContext>
  );
}
