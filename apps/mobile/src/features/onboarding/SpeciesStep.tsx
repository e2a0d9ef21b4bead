import { STAGES } from '@focus/core/pet/growth';
import { SPECIES, type Species } from '@focus/core/pet/species';
import type { ReactNode } from 'react';
import { useText } from '../../i18n/text';
import { Motion } from '../../platform/Motion';
import { POP } from '../../ui/animations';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Likeness, Puppet } from '../pet/Puppet';
import { petText } from '../pet/text';
import { Tile, TILE_INSET, Tiles, useTileWidth } from '../pet/Tile';
import { onboardingText } from './text';

const SIZES = { baby: 80, youth: 94, adult: 112 };

export function SpeciesStep({
  species,
  onChange,
}: {
  species: Species;
  onChange(species: Species): void;
}): ReactNode {
  const t = useText(onboardingText);
  const names = useText(petText).species;
  const width = useTileWidth(80);
  return (
    <>
      <Column center gap="xs">
        <Motion key={species} animation={POP}>
          <Row
            accessible
            role="img"
            aria-label={t.growth}
            style={{ alignItems: 'flex-end', gap: 0 }}
          >
            {STAGES.map((stage) => (
              <Puppet key={stage} species={species} stage={stage} size={SIZES[stage]} />
            ))}
          </Row>
        </Motion>
        <Text tone="muted" center>
          {t.characters[species]}
        </Text>
      </Column>
      <Tiles role="radiogroup" aria-label={t.titles[1]}>
        {SPECIES.map((each) => (
          <Tile
            key={each}
            width={width}
            label={names[each]}
            chosen={each === species}
            onPress={() => onChange(each)}
            testID={`species-${each}`}
            picture={
              <Likeness
                species={each}
                stage="baby"
                expression={each === species ? 'joyful' : 'content'}
                size={width - 2 * TILE_INSET}
              />
            }
          />
        ))}
      </Tiles>
    </>
  );
}
