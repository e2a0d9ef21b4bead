import { chooseFocus, focusChoices } from '@focus/core/focus/choices';
import { SOUND_IDS, type SoundId } from '@focus/core/focus/sounds';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplets from 'lucide-react-native/icons/droplets';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Trees from 'lucide-react-native/icons/trees';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { type ReactNode, useEffect, useState } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { unlockSound } from '../../platform/sound';
import { perform } from '../../state/perform';
import { store } from '../../state/store';
import { Button } from '../../ui/Button';
import { type Glyph, Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { useOnScreen } from '../../ui/on-screen';
import { Sheet } from '../../ui/Sheet';
import { SliderField } from '../../ui/SliderField';
import { Banner } from '../../ui/states';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { type Preview, previewSound, useSoundStatus } from './ambience';
import { soundText } from './sound-text';

export const SOUND_GLYPHS: Record<SoundId | 'none', Glyph> = {
  none: VolumeOff,
  forest: Trees,
  ocean: Waves,
  rain: CloudRain,
  stream: Droplets,
  campfire: FlameKindling,
  night: MoonStar,
  brown: AudioWaveform,
};

/** Plays what is tapped, before a session or during one. */
export function SoundSheet({ onClose }: { onClose(): void }): ReactNode {
  const styles = useStyles();
  const t = useText(soundText);
  const failed = useSoundStatus() === 'failed';
  const [choice, setChoice] = useState<Preview>(() => {
    const { soundId, volume } = focusChoices.get(store.getState());
    return { soundId, volume };
  });
  const onScreen = useOnScreen();
  useEffect(() => () => previewSound(null), [onScreen]);

  function hear(next: Preview): void {
    unlockSound();
    setChoice(next);
    previewSound(next);
    // A dragged volume is stored once, on closing.
    if (next.soundId !== choice.soundId) void perform(chooseFocus(next));
  }
  const close = (): void => void perform(chooseFocus(choice)).then(onClose);
  const percent = Math.round(choice.volume * 100);

  return (
    <Sheet title={t.title} onClose={close}>
      <Text tone="muted">{t.tapToHear}</Text>
      <Row wrap role="radiogroup" aria-label={t.title} style={styles.grid}>
        {[null, ...SOUND_IDS].map((soundId) => {
          const chosen = soundId === choice.soundId;
          const name = soundId ?? 'none';
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={chosen}
              onPress={() => hear({ ...choice, soundId })}
              style={[styles.tile, chosen && styles.chosen]}
              testID={`sound-${name}`}
            >
              <Icon glyph={SOUND_GLYPHS[name]} size={28} tone={chosen ? 'onAccent' : 'accent'} />
              <Text variant="caption" tone={chosen ? 'onAccent' : 'ink'} center>
                {t.names[name]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {failed && <Banner tone="danger" text={t.failed} />}
      <SliderField
        label={t.volume}
        shown={`${percent}%`}
        value={percent}
        min={0}
        max={100}
        onChange={(value) => hear({ ...choice, volume: value / 100 })}
        testID="sound-volume"
      />
      <Button label={useText(commonText).done} onPress={close} testID="sound-done" />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: scale > 1.15 ? '40%' : '21%',
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent },
}));
