import type { LeaderboardEntry } from '@focus/core/leaderboard/schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dateText } from '../../i18n/dates';
import { useText } from '../../i18n/text';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { leaderboardText } from './text';

/** Gold, silver and bronze, each readable under `MEDAL_INK` in both appearances. */
const MEDALS = ['#f4b63f', '#cdd2da', '#e3a876'];
const MEDAL_INK = '#3a2a0c';

interface Props {
  entry: LeaderboardEntry;
  /** The leader's minutes. */
  most: number;
  /** Left out for the user's own row. */
  onPress?(): void;
}

export function EntryRow({ entry, most, onPress }: Props): ReactNode {
  const t = useText(leaderboardText);
  const styles = useStyles();
  const { rank, displayName, minutes } = entry;
  const time = useText(dateText).duration(minutes);
  const name = onPress ? displayName : `${displayName} · ${t.you}`;
  const medal = MEDALS[rank - 1];
  const content = (
    <>
      <View style={[styles.rank, medal ? { backgroundColor: medal } : null]}>
        <Text variant="label" tone="muted" style={medal ? styles.onMedal : null}>
          {rank}
        </Text>
      </View>
      <Column grow gap="xs">
        <Row spread wrap style={styles.words}>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone={onPress ? 'muted' : 'accent'}>
            {time}
          </Text>
        </Row>
        <View
          style={[
            styles.bar,
            !onPress && styles.ownBar,
            { width: `${Math.max(3, (minutes / most) * 100)}%` },
          ]}
        />
      </Column>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} testID="leaderboard-row">
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.row, styles.own]} testID="leaderboard-row">
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.xs,
    padding: space.md,
    borderRadius: radius.lg - space.xs,
  },
  own: { backgroundColor: colors.accentSoft },
  rank: {
    minWidth: type.label.fontSize * 2.1,
    minHeight: type.label.fontSize * 2.1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  onMedal: { color: MEDAL_INK },
  words: { rowGap: 0 },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.line },
  ownBar: { backgroundColor: colors.accent },
}));
