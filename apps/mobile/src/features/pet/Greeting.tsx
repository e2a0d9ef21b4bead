import type { ReactNode } from 'react';
import { defineText, useText } from '../../i18n/text';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { PetFigure } from './PetFigure';

const greetingText = defineText(
  { hello: 'I saved you a warm spot. What shall we start with?' },
  { hello: '位置给你暖好啦，今天先做哪一件？' },
);

/** The pet and its line, at the top of Tasks. */
export function Greeting(): ReactNode {
  return (
    <Row>
      <PetFigure size={96} />
      <Card grow>
        <Text testID="pet-line">{useText(greetingText).hello}</Text>
      </Card>
    </Row>
  );
}
