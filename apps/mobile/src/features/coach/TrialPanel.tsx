import { daysBetween } from '@focus/core/calendar/day';
import { TRIAL_DAYS } from '@focus/core/coach/advice';
import type { Coaching } from '@focus/core/coach/coaching';
import { closeTrial } from '@focus/core/coach/trials';
import { COACH_WORDING } from '@focus/core/coach/wording';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useText } from '../../i18n/text';
import { perform } from '../../state/perform';
import { useToday } from '../../state/time';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { EvidenceBars } from './EvidenceBars';
import { offerLine, useTaskTitle } from './FindingRow';
import { coachText } from './text';

const keep = (): void => void perform(closeTrial('keep'));
const undo = (): void => void perform(closeTrial('undo'));

export function TrialPanel({ trial }: { trial: NonNullable<Coaching['trial']> }): ReactNode {
  const t = useText(coachText);
  const words = useText(COACH_WORDING);
  const styles = useStyles();
  const { record, result } = trial;
  const day = Math.min(TRIAL_DAYS, Math.max(1, daysBetween(record.startDate, useToday()) + 1));
  const stage = result ? t.trialOver : t.trialDay(day, TRIAL_DAYS);
  const setting = [useTaskTitle(record.taskId), offerLine(record.setting, t)].filter(Boolean);

  return (
    <Column gap="md" style={styles.panel} testID={result ? 'trial-result' : 'trial-running'}>
      <Row>
        <Badge glyph={FlaskConical} label={stage} />
      </Row>
      <Column>
        {result && <Text variant="label">{words.verdict[result.verdict]}</Text>}
        <Text variant={result ? 'caption' : 'label'}>{setting.join(' · ')}</Text>
      </Column>
      {result ? (
        <>
          <Text variant="caption" tone="muted">
            {words.trialEvidence(result.topic, result.during, result.before)}
          </Text>
          {result.verdict !== 'too-little' && (
            <EvidenceBars
              bars={[
                { label: t.trialWeek, tally: result.during },
                { label: t.earlier, tally: result.before },
              ]}
            />
          )}
          <Row wrap>
            <Button small kind="soft" label={t.keep} onPress={keep} testID="trial-keep" />
            <Button small kind="plain" label={t.undo} onPress={undo} testID="trial-undo" />
          </Row>
        </>
      ) : (
        <>
          <ProgressBar label={stage} value={day} max={TRIAL_DAYS} />
          <Button small kind="plain" label={t.endEarly} onPress={undo} testID="trial-undo" />
        </>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.accentSoft,
    backgroundColor: colors.card,
  },
}));
