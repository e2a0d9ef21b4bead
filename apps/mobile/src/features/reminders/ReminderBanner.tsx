import { hasReminders } from '@focus/core/reminders/plan';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useEffect } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { openNotificationSettings } from '../../platform/notifications';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Banner } from '../../ui/states';
import { refreshAccess, requestAccess, useAccess } from './access';
import { replan, useReplanFailed } from './replan';
import { remindersText } from './text';

interface Trouble {
  text: string;
  remedy?: { label: string; run(): Promise<void> };
}

function useTrouble(): Trouble | undefined {
  const t = useText(remindersText);
  const { retry } = useText(commonText);
  const { permission, exact } = useAccess();
  const needed = useStore(hasReminders);
  const failed = useReplanFailed();
  const open = openNotificationSettings;
  switch (permission) {
    case 'unsupported':
      return { text: t.unsupported };
    case 'denied':
      if (!open) return { text: t.deniedInBrowser };
      return { text: t.denied, remedy: { label: t.openSettings, run: () => open('permission') } };
    case 'unasked':
      return needed
        ? { text: t.unasked, remedy: { label: t.allow, run: requestAccess } }
        : undefined;
    case 'granted':
      if (failed) return { text: t.failed, remedy: { label: retry, run: () => replan(true) } };
      if (exact || !open) return undefined;
      return { text: t.inexact, remedy: { label: t.openSettings, run: () => open('exact') } };
  }
}

/** Says why reminders will not arrive, or not on time, and what to do about it. */
export function ReminderBanner(): ReactNode {
  const trouble = useTrouble();
  useEffect(() => void refreshAccess(), []);
  if (!trouble) return null;
  const { text, remedy } = trouble;
  return (
    <Banner glyph={BellOff} text={text} testID="reminder-banner">
      {remedy && (
        <Button
          small
          kind="quiet"
          label={remedy.label}
          onPress={() => void remedy.run()}
          testID="reminder-remedy"
        />
      )}
    </Banner>
  );
}
