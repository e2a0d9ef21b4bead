import { chooseFocus, focusChoices } from '@focus/core/focus/choices';
import {
  canExtend,
  extendSession,
  EXTENSION_MINUTES,
  giveUp,
  setPaused,
  stopSession,
} from '@focus/core/focus/commands';
import { GIVE_UP_EFFECT } from '@focus/core/focus/give-ups';
import type { RunningSession } from '@focus/core/focus/timer';
import Check from 'lucide-react-native/icons/check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useText } from '../../i18n/text';
import { readDevice } from '../../platform/device-log';
import { perform } from '../../state/perform';
import { store, useStore } from '../../state/store';
import { confirm, dismissConfirm } from '../../ui/confirm';
import { type Glyph, Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { toast } from '../../ui/toast';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { useGiveUpsLeft } from './Allowance';
import { sessionText } from './session-text';
import { focusText } from './text';

interface ControlProps extends Omit<TouchableProps, 'children'> {
  glyph: Glyph;
  label: string;
  main?: boolean;
}

function Control({ glyph, label, main, ...rest }: ControlProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={styles.control} {...rest}>
      <View style={[styles.disc, main && styles.mainDisc]}>
        <Icon glyph={glyph} size={main ? 28 : 22} tone={main ? 'onAccent' : 'ink'} />
      </View>
      <Text variant="caption" tone="muted" center>
        {label}
      </Text>
    </Touchable>
  );
}

/** `held` is a locked session short of its planned end. */
export function SessionControls({
  running,
  held,
}: {
  running: RunningSession;
  held: boolean;
}): ReactNode {
  const styles = useStyles();
  const t = useText(sessionText);
  const setup = useText(focusText);
  const hideDigits = useStore((state) => focusChoices.get(state).hideDigits);
  const left = useGiveUpsLeft();
  const { mode, locked, watch } = running;

  // The question about giving up must not outlive what it asks about.
  useEffect(() => (held ? dismissConfirm : undefined), [held]);

  async function askToGiveUp(): Promise<void> {
    const sure = await confirm({
      title: t.giveUpTitle,
      body: t.giveUpBody(store.getState().pet?.name ?? '', -GIVE_UP_EFFECT.happiness, left),
      action: t.giveUp,
      cancel: t.keepGoing,
      danger: true,
    });
    if (sure && (await perform(giveUp(readDevice))).refused === 'no-give-ups') toast(t.noGiveUps);
  }

  async function stop(): Promise<void> {
    const { refused } = await perform(stopSession(readDevice));
    if (refused === 'needs-real-length') toast(t.realTitle);
  }

  const heldHint = left === 0 ? t.noGiveUps : setup.giveUpsLeft(left);
  const hint = mode === 'countdown' ? t.paysFrom : t.openPaysFrom;
  return (
    <Column center gap="md">
      <Row center style={styles.row}>
        {held ? (
          <Control
            glyph={Flag}
            label={t.giveUp}
            disabled={left === 0}
            onPress={() => void askToGiveUp()}
            testID="focus-give-up"
          />
        ) : (
          <Control
            glyph={mode === 'countdown' ? Square : Check}
            label={mode === 'countdown' ? t.stop : t.finish}
            main={locked}
            onPress={() => void stop()}
            testID="focus-stop"
          />
        )}
        {!locked && (
          <Control
            main
            glyph={watch.paused ? Play : Pause}
            label={watch.paused ? t.resume : t.pause}
            onPress={() => void perform(setPaused(readDevice, !watch.paused))}
            testID="focus-pause"
          />
        )}
        {mode === 'countdown' && (
          <Control
            glyph={ClockPlus}
            label={t.extend(EXTENSION_MINUTES)}
            disabled={!canExtend(running)}
            onPress={() => void perform(extendSession(readDevice))}
            testID="focus-extend"
          />
        )}
        {mode === 'free' && (
          <Control
            glyph={hideDigits ? Eye : EyeOff}
            label={hideDigits ? t.show : t.hide}
            onPress={() => void perform(chooseFocus({ hideDigits: !hideDigits }))}
            testID="focus-toggle-digits"
          />
        )}
      </Row>
      <Text variant="caption" tone="muted" center>
        {held ? heldHint : hint}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { alignItems: 'flex-start' },
  control: { width: 90, alignItems: 'center', gap: space.xs },
  disc: {
    width: 56,
    height: 56,
    marginVertical: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  mainDisc: { width: 72, height: 72, marginVertical: 0, backgroundColor: colors.accent },
}));
