import { damageNotice } from '@focus/core/store/damage';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../i18n/common';
import { useText } from '../i18n/text';
import { perform } from '../state/perform';
import { useStore } from '../state/store';
import { Button } from '../ui/Button';
import { Banner } from '../ui/states';
import { CONTENT_WIDTH, space } from '../ui/tokens';

export function DamageNotice(): ReactNode {
  const t = useText(commonText);
  const { top } = useSafeAreaInsets();
  if (!useStore(damageNotice.get)) return null;
  return (
    <View
      style={{
        position: 'absolute',
        top,
        alignSelf: 'center',
        width: '100%',
        maxWidth: CONTENT_WIDTH,
        padding: space.lg,
      }}
    >
      <Banner tone="danger" text={t.damaged} testID="damage-notice">
        <Button
          small
          kind="plain"
          label={t.close}
          onPress={() => void perform(() => ({ slots: [damageNotice.set(false)] }))}
        />
      </Banner>
    </View>
  );
}
