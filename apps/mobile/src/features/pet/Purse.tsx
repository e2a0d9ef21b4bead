import { coinsOf } from '@focus/core/wallet/wallet';
import type { ReactNode } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { useStore } from '../../state/store';
import { Coin } from '../../ui/Badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

export function Purse({ testID }: { testID: string }): ReactNode {
  const coins = useStore(coinsOf);
  return (
    <Row
      gap="xs"
      accessible
      role="group"
      aria-label={useText(commonText).coins(coins)}
      style={useStyles().purse}
    >
      <Coin />
      <Text variant="label" tone="gold" testID={testID}>
        {coins}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  purse: {
    paddingLeft: space.sm,
    paddingRight: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: radius.round,
    backgroundColor: colors.goldSoft,
  },
}));
