import type { HabitChoice } from '@focus/core/import/plan';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useText } from '../../i18n/text';
import { Icon } from '../../ui/Icon';
import { Card, Section } from '../../ui/layout';
import { ListRow } from '../../ui/rows';
import { Banner } from '../../ui/states';
import { Text } from '../../ui/Text';
import { importText } from './text';

interface Props {
  habits: readonly HabitChoice[];
  room: number;
  active: readonly string[];
  onChange(active: string[]): void;
}

/** The most recently done. Any other can be brought back from the archive later. */
const LISTED = 50;

export function HabitPicker({ habits, room, active, onChange }: Props): ReactNode {
  const t = useText(importText);
  if (room === 0) return <Banner text={t.noRoom} testID="import-no-room" />;
  const full = active.length >= room;
  return (
    <Section
      title={t.keepActive}
      aside={<Text variant="label" tone="accent">{`${active.length} / ${room}`}</Text>}
    >
      <Card flush>
        {habits.slice(0, LISTED).map(({ id, title, doneDays }) => {
          const chosen = active.includes(id);
          return (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={chosen}
              title={title}
              detail={t.daysDone(doneDays)}
              disabled={full && !chosen}
              end={
                <Icon
                  glyph={chosen ? CircleCheck : Circle}
                  size={24}
                  tone={chosen ? 'accent' : 'outline'}
                />
              }
              onPress={() =>
                onChange(chosen ? active.filter((each) => each !== id) : [...active, id])
              }
              testID="import-habit"
            />
          );
        })}
      </Card>
      <Text variant="caption" tone="muted">
        {t.othersArchived}
      </Text>
    </Section>
  );
}
