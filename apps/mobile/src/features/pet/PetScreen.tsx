import { ATTRIBUTES } from '@focus/core/pet/attributes';
import { xpForLevel } from '@focus/core/pet/growth';
import { type Action, ACTIONS, interact, INTERACTIONS } from '@focus/core/pet/interactions';
import { petStatus } from '@focus/core/pet/status';
import { coinsOf } from '@focus/core/wallet/wallet';
import type { ReactNode } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { haptic, perform } from '../../state/perform';
import { useStore } from '../../state/store';
import { useNow } from '../../state/time';
import { Badge, Coin } from '../../ui/Badge';
import { Column, Card, Row, Section } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { PetFigure } from './PetFigure';
import { petText } from './text';

const HALF = { flexBasis: '45%', flexGrow: 1 } as const;

export function PetScreen(): ReactNode {
  const t = useText(petText);
  const common = useText(commonText);
  const state = useStore((all) => all);
  const { attributes, level, stage, xp } = petStatus(state, useNow());

  async function care(action: Action): Promise<void> {
    const outcome = await perform(interact(action));
    if (outcome.refused === 'not-enough-coins') toast(t.shortage(outcome.missing));
    if (!outcome.refused) haptic('reward');
  }

  return (
    <Screen
      kind="tab"
      title={state.pet?.name}
      actions={
        <Row gap="xs" accessible role="group" aria-label={common.coins(coinsOf(state))}>
          <Coin />
          <Text variant="label" testID="wallet-coins">
            {coinsOf(state)}
          </Text>
        </Row>
      }
    >
      <Column center gap="sm">
        <PetFigure size={180} />
        <Badge label={`${t.stages[stage]} · ${t.level(level)}`} />
        <Text variant="caption" tone="muted">
          {t.toNextLevel(xpForLevel(level + 1) - xp)}
        </Text>
      </Column>
      <Card>
        <Row wrap gap="md">
          {ATTRIBUTES.map((attribute) => (
            <Column key={attribute} gap="xs" style={HALF}>
              <Text variant="caption">{t.attributes[attribute]}</Text>
              <ProgressBar
                label={t.attributes[attribute]}
                value={attributes[attribute]}
                testID={`pet-${attribute}`}
              />
            </Column>
          ))}
        </Row>
      </Card>
      <Section title={t.care}>
        <Row wrap>
          {ACTIONS.map((action) => (
            <Touchable
              key={action}
              style={HALF}
              testID={`pet-action-${action}`}
              aria-label={`${t.actions[action]}, ${common.coins(INTERACTIONS[action].cost)}`}
              onPress={() => void care(action)}
            >
              <Card>
                <Row gap="xs">
                  <Column grow>
                    <Text variant="label">{t.actions[action]}</Text>
                  </Column>
                  <Coin size={16} />
                  <Text variant="caption">{INTERACTIONS[action].cost}</Text>
                </Row>
              </Card>
            </Touchable>
          ))}
        </Row>
      </Section>
    </Screen>
  );
}
