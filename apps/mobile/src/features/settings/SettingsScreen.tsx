import { changeSettings, LANGUAGES } from '@focus/core/settings/settings';
import type { ReactNode } from 'react';
import { defineText, LANGUAGE_NAMES, useLanguage, useText } from '../../i18n/text';
import { perform } from '../../state/perform';
import { Segmented } from '../../ui/choices';
import { Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';

const settingsText = defineText(
  { title: 'Settings', language: 'Language' },
  { title: '设置', language: '语言' },
);

export function SettingsScreen(): ReactNode {
  const t = useText(settingsText);
  return (
    <Screen title={t.title}>
      <Section title={t.language}>
        <Segmented
          label={t.language}
          value={useLanguage()}
          onChange={(language) => void perform(changeSettings({ language }))}
          options={LANGUAGES.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value],
            testID: `language-${value}`,
          }))}
        />
      </Section>
    </Screen>
  );
}
