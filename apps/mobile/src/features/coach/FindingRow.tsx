import type { Advice, Offer } from '@focus/core/coach/advice';
import type { Finding } from '@focus/core/coach/schema';
import { startTrial } from '@focus/core/coach/trials';
import { claimOf, COACH_WORDING, evidenceOf } from '@focus/core/coach/wording';
import type { Language } from '@focus/core/settings/settings';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Timer from 'lucide-react-native/icons/timer';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { clockTime } from '../../i18n/dates';
import { useLanguage } from '../../i18n/text';
import { perform } from '../../state/perform';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { requestAccess } from '../reminders/access';
import { type Bar, EvidenceBars } from './EvidenceBars';
import { coachText } from './text';

const GLYPHS = {
  hours: Clock,
  weekdays: CalendarDays,
  length: Timer,
  habit: TrendingDown,
  deadline: Flag,
};

function barsOf(finding: Finding, language: Language): [Bar, Bar] {
  const [t, words] = [coachText[language], COACH_WORDING[language]];
  if (finding.topic === 'deadline') {
    const { given, needed } = finding;
    return [
      { label: t.given, tally: { done: given, of: needed }, value: t.minutes(given) },
      { label: t.needed, tally: { done: needed, of: needed }, value: t.minutes(needed) },
    ];
  }
  const pair = (high: string, low: string): [Bar, Bar] => [
    { label: high, tally: finding.high },
    { label: low, tally: finding.low },
  ];
  switch (finding.topic) {
    case 'hours':
      return pair(words.part[finding.part], t.otherTimes);
    case 'weekdays':
      return pair(words.days[finding.days], t.otherDays);
    case 'length':
      return pair(t.upTo(finding.minutes), t.longer);
    case 'habit':
      return pair(t.earlier, t.lately).reverse() as [Bar, Bar];
  }
}

export function offerLine(offer: Offer, lines: (typeof coachText.en)['offers']): string {
  if (offer.what === 'duration') return lines.duration(offer.minutes);
  return lines[offer.what === 'reminder' ? 'reminder' : 'dailyTask'](clockTime(offer.time));
}

export const useTaskTitle = (taskId: string | null): string | undefined =>
  useStore((state) => state.tasks.get(taskId ?? '')?.task.title);

export function FindingRow({ advice, canTry }: { advice: Advice; canTry: boolean }): ReactNode {
  const language = useLanguage();
  const t = coachText[language];
  const { finding, taskId, offer } = advice;
  const title = useTaskTitle(taskId);

  async function start(): Promise<void> {
    const { refused } = await perform(startTrial(advice, t.taskTitle));
    if (refused === 'write-failed' || refused === 'members-only') return;
    toast(refused ? t.notStarted : t.started);
    if (!refused && offer?.what !== 'duration') await requestAccess();
  }

  return (
    <Column gap="md" testID={`finding-${finding.topic}`}>
      <Row gap="md">
        <IconTile glyph={GLYPHS[finding.topic]} tone={taskId ? 'gold' : 'accent'} />
        <Column grow>
          <Text variant="label" level={3}>
            {claimOf(finding, language)}
          </Text>
          {title ? <Text variant="caption">{title}</Text> : null}
        </Column>
      </Row>
      <Text variant="caption" tone="muted">
        {evidenceOf(finding, language)}
      </Text>
      <EvidenceBars bars={barsOf(finding, language)} />
      {canTry && offer && (
        <Column gap="xs">
          <Button
            small
            kind="soft"
            glyph={FlaskConical}
            label={t.tryIt}
            aria-label={`${t.tryIt}: ${offerLine(offer, t.offers)}`}
            onPress={() => void start()}
            testID={`trial-start-${finding.topic}`}
          />
          <Text variant="caption" tone="muted" center>
            {offerLine(offer, t.offers)}
          </Text>
        </Column>
      )}
    </Column>
  );
}
