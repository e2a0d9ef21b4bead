import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../i18n/common';
import { useText } from '../i18n/text';
import { Motion } from '../platform/Motion';
import { RISE } from './animations';
import { IconButton } from './Button';
import { FormScroll } from './FormScroll';
import { Row } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { makeStyles } from './theme';
import { CONTENT_WIDTH, radius, space } from './tokens';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  testID?: string;
}

/** Open while it is rendered. */
export function Sheet({ title, onClose, children, testID }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.scrim, { paddingTop: top + space.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Motion animation={RISE} style={styles.sheet}>
          <FormScroll
            testID={testID}

            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
          >
            <Row spread>
              <Text variant="heading" level={2}>
                {title}
              </Text>
              <IconButton
                glyph={X}
                label={useText(commonText).close}
                onPress={onClose}
                style={styles.close}
                testID="sheet-close"
              />
            </Row>
            {children}
          </FormScroll>
        </Motion>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg + space.xs,
    borderTopRightRadius: radius.lg + space.xs,
    backgroundColor: colors.ground,
    boxShadow: dark ? `0 0 0 1px ${colors.line}` : undefined,
  },
  content: { gap: space.md, paddingTop: space.md, paddingHorizontal: space.xl - space.xs },
  close: { marginRight: -space.sm },
}));
