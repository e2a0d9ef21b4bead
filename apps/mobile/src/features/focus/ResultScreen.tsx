import { type SessionResult, unseenResult } from '@focus/core/focus/timer';
import type { ReactNode } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { perform } from '../../state/perform';
import { Button } from '../../ui/Button';
import { Card, Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Companion } from '../pet/Companion';
import { focusText } from './text';

export function ResultScreen({ result: { session } }: { result: SessionResult }): ReactNode {
  const t = useText(focusText);
  const figures = { minutes: session.actualMin, coins: session.coins, xp: session.xp };
  const dismiss = (): void => void perform(() => ({ slots: [unseenResult.set(null)] }));
  return (
    <Screen
      kind="full"
      footer={<Button label={useText(commonText).done} onPress={dismiss} testID="result-done" />}
    >
      <Column grow gap="xl" style={{ justifyContent: 'center' }}>
        <Column center>
          <Companion width={280} soundId={null} activity="celebrating" />
          <Text variant="title" level={1} center>
            {session.state === 'completed' ? t.finished : t.stopped}
          </Text>
        </Column>
        <Row>
          {(['minutes', 'coins', 'xp'] as const).map((name) => (
            <Card key={name} grow center gap="xs">
              <Text variant="title" testID={`result-${name}`}>
                {figures[name]}
              </Text>
              <Text variant="caption" tone="muted">
                {t[name]}
              </Text>
            </Card>
          ))}
        </Row>
      </Column>
    </Screen>
  );
}
